import { buildCsv, listRejections, readPreview, readProject } from '@dev/testing/csvFiles';

import { describeFileAssumption } from './csvMessages';

describe('number spellings', () => {
  test.each([
    ['4.25', '4.25'],
    ['4,25', '4.25'],
    ['4.2500', '4.25'],
    ['.5', '0.5'],
    ['0,125', '0.125'],
    ['+4', '4'],
    ['４．２５', '4.25'],
    ['1,250.50', '1250.5'],
    ['1.250,50', '1250.5'],
    ['1\u202f250,50', '1250.5'],
    ["1'250.50", '1250.5'],
    ['1,25,000', '125000'],
    ['1.250.000', '1250000'],
    ['4E-05', '0.00004'],
    ['4,50E-05', '0.000045'],
    ['$4.25', '4.25'],
    ['4.25 USD', '4.25'],
    ["'4.25", '4.25'],
    ['="4.25"', '4.25'],
  ])('reads the price %s as %s', async (price, expected) => {
    expect((await readProject(buildCsv([{ price }]))).project.pricePerUnit).toBe(expected);
  });

  test('reads a symbol that ends in a full stop', async () => {
    const { project } = await readProject(buildCsv([{ price: 'Rs.450', currency: 'INR' }]));
    expect(project.pricePerUnit).toBe('450');
  });

  test('reads a buffer with a percent sign', async () => {
    expect((await readProject(buildCsv([{ buffer: '12.5 %' }]))).project.bufferPct).toBe('12.5');
  });

  test.each([
    '12abc',
    '4 5',
    '1,2,3',
    '04. Mai',
    '4/5',
    '5k',
    '10²',
    '10%',
    '(4.25)',
    '#REF!',
    '1e999',
  ])('rejects the price %s', async (price) => {
    expect(listRejections(await readPreview(buildCsv([{ price }])))).toEqual([
      `2 price: Price “${price}” isn't a plain number.`,
    ]);
  });
});

describe('a separator before exactly three digits', () => {
  test.each([
    ['3.048', ',', '20', 3.048],
    ['3.048', '\t', '20', 3.048],
    ['3.048', ';', '20.5', 3.048],
    ['3.048', ';', '20,5', 3048],
    ['3.048', ',', '20,5', 3048],
    ['3,048', ';', '20,5', 3.048],
    ['3,048', ',', '20.5', 3048],
  ])('reads %s, with delimiter %j and a later %s, as %d', async (cell, delimiter, price, mm) => {
    const { rooms } = await readProject(buildCsv([{ length_mm: cell }, { price }], delimiter));
    expect(rooms[0].lengthMm).toBe(mm);
  });

  test.each([
    ['3.048', ';'],
    ['3,048', ';'],
    ['3,048', ','],
    ['3,048', '\t'],
  ])('rejects %s with delimiter %j and no other evidence', async (cell, delimiter) => {
    expect(listRejections(await readPreview(buildCsv([{ length_mm: cell }], delimiter)))).toEqual([
      expect.stringContaining(`2 length_mm: Length “${cell}” is ambiguous. Write 3048`),
    ]);
  });

  test('is rejected in a file that uses both decimal separators', async () => {
    const text = buildCsv([{ price: '20.5' }, { price: '20,5' }, { length_mm: '3.048' }]);
    expect((await readPreview(text)).rejectedRows).toMatchObject([
      { rowNumber: 4, problem: { code: 'ambiguousNumber' } },
    ]);
  });

  test('is reported when other numbers decided it', async () => {
    const preview = await readPreview(buildCsv([{ length_mm: '3.048', price: '20,5' }], ';'));
    expect(preview.assumptions.map(describeFileAssumption)).toEqual([
      'This file uses decimal commas, so “3.048” is read as 3048.',
    ]);
  });
});
