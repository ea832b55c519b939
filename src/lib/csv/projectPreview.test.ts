import { runInSlices } from '@/lib/slicedTask';
import {
  buildCsv,
  formatter,
  listRejections,
  readPreview,
  readProject,
} from '@dev/testing/csvFiles';

import type { Cells } from './columns';
import { describeProjectAssumptions } from './csvMessages';
import { changePriceUnit } from './projectPreview';

const STATED: Cells = {
  displayUnit: 'm',
  projectPrice: '20',
  projectBuffer: '10',
  areaBasis: 'net',
};

async function readAssumptions(rows: Cells[]) {
  return describeProjectAssumptions(await readProject(buildCsv(rows)), formatter);
}

describe('project values', () => {
  test('come from the first row that has them', async () => {
    const text = buildCsv([
      { unit: '', price: '', buffer: '' },
      { unit: 'yd', price: '7', buffer: '5' },
    ]);
    expect((await readProject(text)).project).toMatchObject({
      displayUnit: 'yd',
      priceUnit: 'yd',
      pricePerUnit: '7',
      bufferPct: '5',
      areaBasis: 'net',
    });
  });

  test('never come from a rejected row', async () => {
    const text = buildCsv([{ width_mm: '', price: '99', currency: 'EUR' }, {}]);
    const { projects } = await readPreview(text);
    expect(projects[0].project).toMatchObject({ pricePerUnit: '20', currency: 'USD' });
  });

  test.each([
    ['€4', 'EUR'],
    ['$4', 'CAD'],
    ['4', 'CAD'],
  ])('without a currency code, read %s as %s when the default is CAD', async (price, expected) => {
    const text = buildCsv([{ price, currency: '' }]);
    expect((await readProject(text, { defaultCurrency: 'CAD' })).project.currency).toBe(expected);
  });

  test.each([
    ['currency', 'USD', 'EUR'],
    ['displayUnit', 'm', 'yd'],
    ['areaBasis', 'net', 'gross'],
    ['loadFactor', '0', '25'],
  ])('reject a later row with another %s', async (column, first, second) => {
    const preview = await readPreview(buildCsv([{ [column]: first }, { [column]: second }]));
    expect(preview.rejectedRows).toMatchObject([{ rowNumber: 3, problem: { column } }]);
    expect(listRejections(preview)[0]).toContain(
      `is ${second}, but this project's earlier rows have ${first}.`,
    );
  });
});

describe('overrides', () => {
  test.each<[string, Cells, string | null]>([
    ['an equal price inherits', { price: '20.00' }, null],
    ['an empty price inherits', { price: '', hasPriceOverride: 'true' }, null],
    ['a price of 0 is an override', { price: '0' }, '0'],
    ['a flagged equal price is an override', { hasPriceOverride: 'TRUE' }, '20'],
    ['a translated flag counts', { hasPriceOverride: 'WAHR' }, '20'],
    ['an edited price outranks its flag', { price: '25', hasPriceOverride: 'False' }, '25'],
  ])('%s', async (_name, cells, expected) => {
    const { rooms } = await readProject(buildCsv([{ ...STATED, ...cells }]));
    expect(rooms[0].priceOverride).toBe(expected);
  });

  test('a buffer that differs is an override', async () => {
    const { rooms } = await readProject(buildCsv([{}, { buffer: '0' }]));
    expect(rooms.map((room) => room.bufferOverride)).toEqual([null, '0']);
  });
});

describe('assumptions', () => {
  test('are absent when the file states every value', async () => {
    expect(await readAssumptions([STATED])).toEqual([]);
  });

  test('cover each value that a twelve-column file leaves open', async () => {
    expect(await readAssumptions([{}, { price: '25' }])).toEqual([
      'Prices are per sq m, the unit of its first row.',
      'The project price is $20.00, the first one listed.',
      'The project buffer is 10%, the first one listed.',
      'No area basis is given, so costs use net area.',
      "1 room keeps its own price, which differs from the project's.",
    ]);
  });

  test('report a project price that was edited in only some rows', async () => {
    expect(await readAssumptions([STATED, { ...STATED, projectPrice: '30' }])).toEqual([
      'Its rows give different project prices. The first, $20.00, is used.',
    ]);
  });

  test('report meters typed into the millimeter columns', async () => {
    expect(await readAssumptions([{ ...STATED, length_mm: '3.5', width_mm: '4' }])).toEqual([
      expect.stringContaining('1 room is very small.'),
    ]);
  });
});

describe('price unit', () => {
  const MIXED_ROWS = [{ unit: 'm' }, { unit: 'ftin', price: '2' }];

  test('is offered as a choice when rows mix units', async () => {
    expect((await readProject(buildCsv(MIXED_ROWS))).priceUnitOptions).toEqual(['ftin', 'm']);
  });

  test('is settled by the displayUnit column', async () => {
    const text = buildCsv(MIXED_ROWS.map((row) => ({ ...row, displayUnit: 'm' })));
    expect((await readProject(text)).priceUnitOptions).toEqual([]);
  });

  test('applies to the project, its overrides and its cost when changed', async () => {
    const original = await readProject(buildCsv(MIXED_ROWS));
    const { project, rooms, estimate } = await runInSlices(changePriceUnit(original, 'ftin'));
    expect(project).toMatchObject({ displayUnit: 'ftin', priceUnit: 'ftin', pricePerUnit: '20' });
    expect(rooms[1]).toMatchObject({ priceOverride: '2', priceOverrideUnit: 'ftin' });
    expect(estimate.cost.toFixed()).toBe('3125.84');
  });
});
