import { screen } from '@testing-library/react-native';

import type { ProjectContents } from '@/types/project.types';
import type { MemoryDevice } from '@dev/adapters/memoryAdapters';
import { buildProject } from '@dev/testing/builders';
import { buildCsv, buildFile } from '@dev/testing/csvFiles';
import {
  advanceTime,
  pressButton,
  renderApp,
  restartApp,
  selectOption,
} from '@dev/testing/renderApp';

const MANY_PROJECT_ROWS = Array.from({ length: 500 }, (_, index) => ({ project: `Unit ${index}` }));
const TWO_PROJECTS = buildCsv([
  { project: 'Flat', room: 'Hall' },
  { project: 'Cabin', room: 'Loft', price: '15' },
  { project: 'Cabin', room: 'Sauna', price: '15' },
]);

async function chooseFile(
  pickedFile: MemoryDevice['pickedFile'],
  projects: ProjectContents[] = [],
) {
  const device = await renderApp({ projects });
  device.pickedFile = pickedFile;
  await pressButton('Import');
  await pressButton('Choose file');
  return device;
}

function countStoredKeys(device: MemoryDevice, prefix: string) {
  return [...device.storage.values.keys()].filter((key) => key.startsWith(prefix)).length;
}

/** Delays the next write until the returned function is called. */
function suspendNextWrite({ storage }: MemoryDevice) {
  const { setItems } = storage;
  let resumeWrite = () => {};
  jest.spyOn(storage, 'setItems').mockImplementationOnce(async (entries) => {
    await new Promise<void>((resolve) => (resumeWrite = resolve));
    await setItems(entries);
  });
  return async () => {
    resumeWrite();
    await advanceTime();
  };
}

describe('choosing a file', () => {
  test('explains the file and its columns first', async () => {
    await renderApp({ path: '/import' });
    expect(screen.getByText('Add projects from a CSV file')).toBeOnTheScreen();
    expect(screen.getByText('length_mm')).toBeOnTheScreen();
  });

  test.each([
    ['a cancelled picker', null, 'Cancelled. Nothing was imported.'],
    ['denied access', new Error('denied'), "Couldn't open the file"],
    [
      'a failed read',
      { ...buildFile(''), readBytes: () => Promise.reject(new Error('denied')) },
      "Couldn't open the file",
    ],
    ['an empty file', buildFile(''), 'This file is empty'],
    ['no header', buildFile('a,b\n1,2'), /names its columns: project, room, spaceType/],
    ['another encoding', buildFile(Uint8Array.of(0x4b, 0xfc, 0x63)), /This file isn't UTF-8/],
    ['a large file', { ...buildFile(''), sizeBytes: 21_000_000 }, 'This file is too large'],
    ['no valid rows', buildFile(buildCsv([{ width_mm: '' }])), 'No rows can be imported'],
  ])('explains %s and offers no import', async (_name, pickedFile, expected) => {
    await chooseFile(pickedFile);
    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
  });

  test('reads another file after a refusal', async () => {
    const device = await chooseFile(buildFile(''));
    device.pickedFile = buildFile(TWO_PROJECTS);
    await pressButton('Choose another file');
    expect(screen.getByRole('button', { name: /^Cabin/ })).toBeOnTheScreen();
  });

  test('keeps the preview when choosing another file is cancelled', async () => {
    const device = await chooseFile(buildFile(TWO_PROJECTS));
    device.pickedFile = null;
    await pressButton('Other file');
    expect(screen.getByRole('button', { name: /^Cabin/ })).toBeOnTheScreen();
  });

  test('discards a file whose reading was cancelled', async () => {
    const file = buildFile(TWO_PROJECTS);
    const readBytes = () =>
      new Promise((resolve) => setTimeout(resolve, 5000)).then(file.readBytes);
    await chooseFile({ ...file, readBytes });
    expect(screen.getByRole('progressbar', { name: 'Reading the file' })).toBeOnTheScreen();
    await pressButton('Cancel');
    await advanceTime(5000);
    expect(screen.getByText('Cancelled. Nothing was imported.')).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  test('shows totals and stores nothing', async () => {
    const device = await chooseFile(buildFile(TWO_PROJECTS));
    expect(screen.getByText('$396.00')).toBeOnTheScreen();
    expect(screen.getByText('2 rooms · 24.00 sq m')).toBeOnTheScreen();
    expect(device.storage.writtenKeys).toEqual([]);
  });

  test('expands a project to its rooms', async () => {
    await chooseFile(buildFile(TWO_PROJECTS));
    await pressButton(/^Cabin/);
    expect(screen.getByText('Sauna')).toBeOnTheScreen();
    expect(screen.queryByText('Hall')).toBeNull();
  });

  test('lists a skipped row with its number and reason', async () => {
    await chooseFile(buildFile(buildCsv([{}, { room: 'Pantry', width_mm: '' }])));
    expect(screen.getByText('Row 3')).toBeOnTheScreen();
    expect(screen.getByText('Width is empty.')).toBeOnTheScreen();
  });

  test('lists the assumptions', async () => {
    await chooseFile(buildFile(buildCsv([{}])));
    expect(
      screen.getByText('The project price is $20.00, the first one listed.'),
    ).toBeOnTheScreen();
  });

  test('moves the skipped rows above many projects when their count is tapped', async () => {
    await chooseFile(buildFile(buildCsv([...MANY_PROJECT_ROWS, { width_mm: '' }])));
    await pressButton('1 row skipped');
    expect(screen.getByText('Row 502')).toBeOnTheScreen();
  });

  test('renders only the first of many projects', async () => {
    await chooseFile(buildFile(buildCsv(MANY_PROJECT_ROWS)));
    expect(screen.getAllByText(/^Unit \d+$/).length).toBeLessThan(30);
  });
});

describe('saving', () => {
  test('saves the price unit that the user chose', async () => {
    await chooseFile(buildFile(buildCsv([{ unit: 'm' }, { unit: 'ftin', price: '2' }])));
    await selectOption('sq ft');
    await pressButton('Import 1 project');
    await pressButton('Open project');
    expect(screen.getByTestId('total-headline')).toHaveTextContent('$3,125.84');
  });

  test('adds a project beside one with the same name', async () => {
    await chooseFile(buildFile(TWO_PROJECTS), [buildProject({ name: 'Flat' })]);
    await pressButton('Import 2 projects');
    await pressButton('Go to my projects');
    expect(screen.getByText('Flat')).toBeOnTheScreen();
    expect(screen.getByText('Flat (2)')).toBeOnTheScreen();
  });

  test('stores a new space type', async () => {
    const device = await chooseFile(buildFile(buildCsv([{ spaceType: 'Mosaic' }])));
    await pressButton('Import 1 project');
    await restartApp(device, '/space-types');
    expect(screen.getByText('Mosaic')).toBeOnTheScreen();
  });

  test('reports the result after the user has left the screen', async () => {
    const resumeWrite = suspendNextWrite(await chooseFile(buildFile(TWO_PROJECTS)));
    await pressButton('Import 2 projects');
    await pressButton('Back');
    await resumeWrite();
    expect(screen.getByText('2 projects added')).toBeOnTheScreen();
  });
});

describe('a write that fails inside the second project', () => {
  async function chooseFileOnFullDevice() {
    const device = await chooseFile(buildFile(TWO_PROJECTS));
    device.storage.remainingWriteCount = 3;
    return device;
  }

  test('leaves no half project', async () => {
    const device = await chooseFileOnFullDevice();
    await pressButton('Import 2 projects');
    expect(screen.getByText(/^1 of 2 projects was added/)).toBeOnTheScreen();
    await restartApp(device);
    expect(screen.getByText('Flat')).toBeOnTheScreen();
    expect(screen.queryByText('Cabin')).toBeNull();
  });

  test('adds no duplicate on a retry', async () => {
    const device = await chooseFileOnFullDevice();
    await pressButton('Import 2 projects');
    device.storage.remainingWriteCount = Infinity;
    await pressButton('Try again');
    expect(screen.getByText('2 projects added')).toBeOnTheScreen();
    expect([countStoredKeys(device, 'project:'), countStoredKeys(device, 'room:')]).toEqual([2, 3]);
  });

  test('is reported after the user has left the screen', async () => {
    const resumeWrite = suspendNextWrite(await chooseFileOnFullDevice());
    await pressButton('Import 2 projects');
    await pressButton('Back');
    await resumeWrite();
    expect(screen.getByText("Couldn't finish the import")).toBeOnTheScreen();
  });
});
