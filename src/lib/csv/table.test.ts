import { buildCsv, HEADER, listRejections, readPreview, readProject } from '@dev/testing/csvFiles';

const HALL = 'Flat,Hall,,m,rect,3000,4000,[],[],20,10,USD';
const DEN = 'Flat,"Den, 12"" tile",,m,rect,2000,2500,[],[],20,10,USD';
const ROWS = [{}, { room: 'Den, 12" tile', length_mm: '2000', width_mm: '2500' }];

const joinLines = (...lines: string[]) => `${lines.join('\n')}\n`;

async function readLabels(text: string) {
  const { projects } = await readPreview(text);
  return projects.flatMap(({ rooms }) => rooms.map(({ label }) => label));
}

describe('file layouts', () => {
  test.each([
    ['semicolons', buildCsv(ROWS, ';')],
    ['tabs', buildCsv(ROWS, '\t')],
    ['a sep= line', `sep=|\r\n${buildCsv(ROWS, '|')}`],
    ['a byte order mark', `\ufeff${buildCsv(ROWS)}`],
    ['CR line endings', [HEADER, HALL, DEN].join('\r')],
    ['mixed line endings', `${HEADER}\r\n${HALL}\n${DEN}\r`],
    ['title rows', joinLines('Site visit; March', 'Project,Flat,Currency,USD', HEADER, HALL, DEN)],
    ['a title with an unclosed quote', joinLines('"Site visit', HEADER, HALL, DEN)],
    ['empty rows', joinLines('', HEADER, ',,,', HALL, ' ', DEN, '')],
    ['an upper-case header', joinLines(HEADER.toUpperCase(), HALL, DEN)],
    ['a respelled header', joinLines(HEADER.replace('length_mm', 'Length (mm)'), HALL, DEN)],
    ['an unknown column', joinLines(`note,${HEADER}`, `damp,${HALL}`, `,${DEN}`)],
    ['a multi-line note', joinLines(`note,${HEADER}`, `"damp,\nuneven",${HALL}`, `,${DEN}`)],
    ['trailing delimiters', joinLines(HEADER, `${HALL},,`, `${DEN},`)],
    ['omitted trailing cells', joinLines(HEADER, HALL, DEN.replace(',[],[],20,10,USD', ''))],
    [
      'spaces around quoted values',
      joinLines(HEADER, HALL, ' Flat , "Den, 12"" tile" , , m , rect , 2000 , 2500 ,,, 20 ,10,USD'),
    ],
    [
      'a second header in another order',
      joinLines(HEADER, HALL, 'width_mm,length_mm,room,project', '2500,2000,"Den, 12"" tile",Flat'),
    ],
  ])('reads a file with %s', async (_layout, text) => {
    expect((await readProject(text)).rooms).toMatchObject([
      { label: 'Hall', lengthMm: 3000, widthMm: 4000, priceOverride: null },
      { label: 'Den, 12" tile', lengthMm: 2000, widthMm: 2500, priceOverride: null },
    ]);
  });
});

describe('row numbers', () => {
  const INVALID = 'Flat,Pantry,,m,rect,3000,,[],[],20,10,USD';

  test.each([
    ['counts title and empty rows', joinLines('Title', '', HEADER, '', INVALID), 5],
    ['does not count a sep= line', joinLines('sep=,', HEADER, INVALID), 2],
    ['counts a multi-line cell once', joinLines(`${HEADER},note`, `${HALL},"a\nb"`, INVALID), 3],
  ])('%s', async (_name, text, rowNumber) => {
    expect((await readPreview(text)).rejectedRows).toMatchObject([{ rowNumber, label: 'Pantry' }]);
  });
});

describe('damaged rows', () => {
  const UNCLOSED = HALL.replace('Hall', '"Porch');

  test('rejects only the line with an unclosed quote', async () => {
    const text = joinLines(HEADER, UNCLOSED, HALL, DEN);
    expect((await readPreview(text)).rejectedRows).toMatchObject([
      { rowNumber: 2, problem: { code: 'unbalancedQuote' } },
    ]);
    expect(await readLabels(text)).toEqual(['Hall', 'Den, 12" tile']);
  });

  test('keeps the rows between two stray quotes', async () => {
    const text = joinLines(
      `${HEADER},note`,
      `${HALL},"check`,
      `${HALL.replace('Hall', 'Study')},`,
      `${HALL.replace('Hall', 'Bath')},tile 12"`,
    );
    expect(await readLabels(text)).toEqual(['Study', 'Bath']);
  });

  test('rejects a row that an unquoted decimal comma shifted', async () => {
    const preview = await readPreview(joinLines(HEADER, HALL.replace(',20,', ',34,5,')));
    expect(listRejections(preview)).toEqual([
      expect.stringContaining('2: This row has more cells'),
    ]);
  });

  test('rejects a shifted row whose last cell was empty', async () => {
    const text = joinLines('project,room,length_mm,width_mm,price,buffer', 'A,B,3000,4000,34,5,');
    expect((await readPreview(text)).rejectedRows[0].problem.code).toBe('extraCells');
  });

  test('rejects a last row that was cut off', async () => {
    const text = `${HEADER}\n${HALL}\n${HALL.slice(0, -'0,USD'.length)}`;
    expect((await readPreview(text)).rejectedRows).toMatchObject([
      { rowNumber: 3, problem: { code: 'truncatedRow' } },
    ]);
  });

  test('rejects an oversized row and reads the next', async () => {
    const text = joinLines(HEADER, 'x'.repeat(200_001), HALL);
    expect((await readPreview(text)).rejectedRows[0].problem.code).toBe('rowTooLong');
    expect(await readLabels(text)).toEqual(['Hall']);
  });

  test('does not turn a totals row into a project', async () => {
    const preview = await readPreview(joinLines(HEADER, HALL, 'Total,,,,,,,,,20,,'));
    expect(preview.projects).toHaveLength(1);
    expect(preview.rejectedRows).toMatchObject([{ label: 'Total', problem: { code: 'noRoom' } }]);
  });
});
