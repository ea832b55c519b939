import { readFileSync } from 'node:fs';

import { calculateFigures } from '@/lib/estimate/figures';
import { buildProject, buildRectangleRoom } from '@dev/testing/builders';
import { readPreview } from '@dev/testing/csvFiles';

import { exportCsv } from './csvExport';
import { createCsvFileName } from './fileName';

async function exportRows(...projects: ReturnType<typeof buildProject>[]) {
  return (await exportCsv(projects, [])).split('\r\n').slice(1, -1);
}

test('writes a byte order mark, the header and a CRLF-terminated row per room', async () => {
  const contents = buildProject(
    { name: 'Flat', displayUnit: 'ftin', pricePerUnit: '4', bufferPct: '10' },
    [buildRectangleRoom(3048, 3048, { label: 'Den', inputUnit: 'ftin', priceOverride: '5' })],
  );
  expect(await exportCsv([contents], [])).toBe(
    '\ufeffproject,room,spaceType,unit,shape,length_mm,width_mm,vertices,walls,price,buffer,' +
      'currency,displayUnit,projectPrice,projectBuffer,areaBasis,loadFactor,hasPriceOverride,' +
      'hasBufferOverride,netArea,grossArea,quantity,cost\r\n' +
      'Flat,Den,,ftin,rect,3048,3048,[],[],5,10,USD,ftin,4,10,net,0,true,false,' +
      '100.00,100.00,110.00,550.00\r\n',
  );
});

test('writes a project with no rooms as one row with empty room columns', async () => {
  expect(await exportRows(buildProject({ name: 'Flat' }))).toEqual([
    'Flat,,,,,,,,,,,USD,m,0,0,net,0,,,,,,',
  ]);
});

test('gives projects with the same name distinct names', async () => {
  const rows = await exportRows(...['A', 'A', 'A (2)'].map((name) => buildProject({ name })));
  expect(rows.map((row) => row.split(',')[0])).toEqual(['A', 'A (3)', 'A (2)']);
});

test.each([
  ['=A1', "'=A1"],
  ['+1 floor', "'+1 floor"],
  ['-1 floor', "'-1 floor"],
  ['@home', "'@home"],
  ["'90s", "''90s"],
  ['007', "'007"],
  ['3-4', "'3-4"],
  ['1.10', "'1.10"],
  ['101', '101'],
  ['a;=A1', '"a;=A1"'],
])('writes the name %s as %s', async (name, expected) => {
  const [row] = await exportRows(buildProject({ name }));
  expect(row.split(',')[0]).toBe(expected);
});

test.each([
  ['Wohnung Süd 🏠', 'Wohnung Süd 🏠.csv'],
  ['../Unit #4: A/B?', 'Unit 4 A B.csv'],
  ['Flat [A]', 'Flat A.csv'],
  ['Aux', 'Aux_.csv'],
  ['???', 'Project.csv'],
])('names the file of %s %s', (name, expected) => {
  expect(createCsvFileName(name, 'Project')).toBe(expected);
});

test('imports a file exported by version 1.0 with its known totals', async () => {
  const text = readFileSync('dev/testing/export-1.0.csv', 'utf8');
  const { projects, rejectedRows } = await readPreview(text);
  const totals = projects.map(({ project, rooms, estimate }) => {
    const { basisArea, cost } = calculateFigures(project, estimate);
    return [project.name, rooms.length, basisArea, cost];
  });
  expect(rejectedRows).toEqual([]);
  expect(totals).toEqual([
    ['Maple Street', 2, '250.00', '697.03'],
    ['Büro', 2, '49.20', '1476.00'],
    ['Lake cabin', 0, '0.00', '0'],
  ]);
});
