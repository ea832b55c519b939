import { createBuiltInSpaceTypes } from '@/lib/settings/builtInSpaceTypes';
import {
  buildCsv,
  HEADER,
  IMPORT_CONTEXT,
  previewFile,
  readPreview,
  readProject,
} from '@dev/testing/csvFiles';

import { previewCsv } from './csvImport';
import { describeFileAssumption, describeFileProblem } from './csvMessages';

async function readProjectNames(names: string[], existingProjectNames: string[]) {
  const text = buildCsv(names.map((project) => ({ project })));
  const { projects } = await readPreview(text, { existingProjectNames });
  return projects.map(({ project }) => project.name);
}

describe('refused files', () => {
  test.each([
    ['no bytes', '', 'There is nothing in this file.'],
    ['only empty cells', '\ufeff,,\r\n', 'There is nothing in this file.'],
    ['only a header', `${HEADER}\n`, 'a header, but no rooms'],
    ['no header', 'Flat,Hall,3000,4000\n', 'columns: project, room, spaceType, unit, shape,'],
    ['a missing column', HEADER.replace('width_mm', 'width'), 'is missing width_mm.'],
    ['a duplicate column', `${HEADER},Price`, 'more than one column named price.'],
    ['Windows-1252 text', Buffer.from(buildCsv([{ room: 'Küche' }]), 'latin1'), "isn't UTF-8"],
    ['UTF-16 text', Buffer.from(`\ufeff${buildCsv([{}])}`, 'utf16le'), "isn't UTF-8"],
    ['a cut-off last character', Buffer.from(`${HEADER}\nü`).subarray(0, -1), "isn't UTF-8"],
  ])('names the cause for %s', async (_name, content, expected) => {
    const { problem } = await previewFile(content);
    expect(problem && describeFileProblem(problem).message).toContain(expected);
  });

  test('refuses a file above 20 MB without reading it', async () => {
    const readBytes = jest.fn();
    const { problem } = await previewCsv({ sizeBytes: 20_971_521, readBytes }, IMPORT_CONTEXT);
    expect(problem).toEqual({ code: 'tooLarge' });
    expect(readBytes).not.toHaveBeenCalled();
  });
});

describe('projects', () => {
  test('groups interleaved rows by name and keeps their order', async () => {
    const { projects } = await readPreview(
      buildCsv([
        { project: 'B', room: 'One' },
        { project: 'A', room: 'Two' },
        { project: 'B', room: 'Three' },
      ]),
    );
    expect(projects).toMatchObject([
      { project: { name: 'B' }, rooms: [{ label: 'One' }, { label: 'Three' }] },
      { project: { name: 'A' }, rooms: [{ label: 'Two' }] },
    ]);
  });

  test('groups names that differ only in invisible characters', async () => {
    expect(await readProjectNames(['A B', 'A\u00a0B', 'A B\u0000'], [])).toEqual(['A B']);
  });

  test('links each room to its project, in order', async () => {
    const { project, rooms } = await readProject(buildCsv([{}, {}]));
    expect(project.roomOrder).toEqual([rooms[0].id, rooms[1].id]);
    expect(rooms.map((room) => room.projectId)).toEqual([project.id, project.id]);
  });

  test('suffixes a name that already exists', async () => {
    expect(await readProjectNames(['A'], ['A', 'A (2)'])).toEqual(['A (3)']);
  });

  test('skips a suffix that another project in the file has', async () => {
    expect(await readProjectNames(['A', 'A (2)'], ['A'])).toEqual(['A (3)', 'A (2)']);
  });

  test('keeps names distinct when the suffix shortens them', async () => {
    const stem = 'x'.repeat(56);
    const names = [`${stem}east`, `${stem}west`];
    expect(await readProjectNames(names, names)).toEqual([`${stem} (2)`, `${stem} (3)`]);
  });

  test('decodes characters that span two chunks of bytes', async () => {
    const label = '🏠'.repeat(20);
    const { rooms } = await readProject(buildCsv(Array(1000).fill({ room: label })));
    expect(new Set(rooms.map((room) => room.label))).toEqual(new Set([label]));
  });

  test('names the standard columns that the file lacks', async () => {
    const text = buildCsv([{}]).replace('price', 'rate');
    expect((await readPreview(text)).assumptions.map(describeFileAssumption)).toEqual([
      'Not in this file, so read as empty: price.',
    ]);
  });
});

describe('space types', () => {
  test('matches a known name in any case', async () => {
    const spaceTypes = createBuiltInSpaceTypes();
    const preview = await readPreview(buildCsv([{ spaceType: 'KITCHEN' }]), { spaceTypes });
    expect(preview.projects[0].rooms[0].spaceTypeId).toBe('00000000-0000-4000-8000-000000000002');
    expect(preview.newSpaceTypes).toEqual([]);
  });

  test('creates an unknown name once', async () => {
    const preview = await readPreview(buildCsv([{ spaceType: 'Sauna' }, { spaceType: 'sauna' }]));
    expect(preview.newSpaceTypes).toMatchObject([
      { id: preview.projects[0].rooms[1].spaceTypeId, name: 'Sauna', builtIn: false },
    ]);
  });

  test('creates none for a rejected row', async () => {
    const preview = await readPreview(buildCsv([{ spaceType: 'Sauna', buffer: '101' }]));
    expect(preview.newSpaceTypes).toEqual([]);
  });
});
