import { buildVertices } from '@dev/testing/builders';
import { buildCsv, listRejections, readPreview, readProject } from '@dev/testing/csvFiles';

import type { Cells } from './columns';

function buildPolygonCells(...coordinates: [number, number][]): Cells {
  const vertices = JSON.stringify(buildVertices(coordinates));
  return { shape: 'polygon', length_mm: '', width_mm: '', vertices };
}

function buildWallCells(...walls: object[]): Cells {
  const validWall = { sideIndex: 0, thicknessMm: 200, type: 'exterior' };
  return { walls: JSON.stringify(walls.map((wall) => ({ ...validWall, ...wall }))) };
}

const TRIANGLE = buildPolygonCells([0, 0], [4000, 0], [0, 3000]);

describe('accepted cells', () => {
  test.each<[string, Cells, object]>([
    ['a unit abbreviation', { unit: 'FT' }, { inputUnit: 'ftin' }],
    ['a unit name', { unit: 'Centimetres' }, { inputUnit: 'cm' }],
    ['full-width letters', { unit: 'ｙｄ', currency: 'ＵＳＤ' }, { inputUnit: 'yd' }],
    ['a shape name', { shape: 'Rectangle' }, { shapeKind: 'rect' }],
    ['vertices without a shape', { ...TRIANGLE, shape: '' }, { shapeKind: 'polygon' }],
    ['a length with its unit', { length_mm: '3500 mm' }, { lengthMm: 3500 }],
    ['a length with float noise', { length_mm: '3657.6000000000004' }, { lengthMm: 3657.6 }],
    ['an escaped formula', { room: "'=A1" }, { label: '=A1' }],
    ['an apostrophe that is not an escape', { room: "'90s den" }, { label: "'90s den" }],
    ['a line break in a label', { room: 'Main\nhall' }, { label: 'Main hall' }],
    [
      'upper-case JSON with typographic quotes',
      { walls: '[{“SIDEINDEX”:1,“THICKNESSMM”:90,“TYPE”:“SHARED”}]' },
      { walls: [{ sideIndex: 1, thicknessMm: 90, type: 'shared' }] },
    ],
  ])('reads %s', async (_name, cells, expected) => {
    expect((await readProject(buildCsv([cells]))).rooms[0]).toMatchObject(expected);
  });
});

describe('rejected cells', () => {
  test.each<[string, Cells]>([
    ['project: Project is empty.', { project: '' }],
    ['project: Project is longer than 60 characters.', { project: 'x'.repeat(61) }],
    ['room: Room is empty.', { room: '' }],
    ['room: Room is longer than 40 characters.', { room: 'x'.repeat(41) }],
    ["unit: Unit “inches” isn't one of: ftin, yd, m, cm, mm.", { unit: 'inches' }],
    ["shape: Shape “circle” isn't one of: rect, polygon.", { shape: 'circle' }],
    ["price: Price “1E+70” isn't a plain number.", { price: '1E+70' }],
    ['width_mm: Width is empty.', { width_mm: '' }],
    ["length_mm: Length “3 m” isn't a plain number.", { length_mm: '3 m' }],
    ['length_mm: Length is 0, but must be more than 0', { length_mm: '0' }],
    ['and at most 1,000,000 mm.', { length_mm: '1000001' }],
    ["price: Price is -$4, but can't be negative.", { price: '-$4' }],
    ['price: Price is in €, but the currency is USD.', { price: '4.25 €' }],
    ['buffer: Buffer is 101, but can be at most 100%.', { buffer: '101' }],
    ['loadFactor: Load factor is 201, but can be at most 200%.', { loadFactor: '201' }],
    ["currency: Currency “$” isn't a supported code.", { currency: '$' }],
    ["Price override “maybe” isn't one of: true, false.", { hasPriceOverride: 'maybe' }],
    ['vertices: Vertices is filled in, but the shape is “rect”.', { vertices: TRIANGLE.vertices }],
    ['length_mm: Length is filled in, but', { ...TRIANGLE, length_mm: '5000' }],
    ["vertices: The corners can't be read.", { ...TRIANGLE, vertices: '[[0,0],[1,1],[1,0]]' }],
    ['vertices: A drawn shape needs at least 3 corners.', buildPolygonCells([0, 0], [9, 9])],
    ['The edges of this shape cross.', buildPolygonCells([0, 0], [9, 9], [9, 0], [0, 9])],
    ['is longer than 1,000,000 mm.', buildPolygonCells([0, 0], [2_000_000, 0], [0, 9])],
    ["walls: The walls can't be read.", { walls: '[{' }],
    ['walls: Walls can be from 0 to 2,000 mm thick.', buildWallCells({ thicknessMm: 2400 })],
    ["walls: A wall's type isn't one of", buildWallCells({ type: 'glass' })],
    ["on side 4, but this shape's sides are numbered 0 to 3.", buildWallCells({ sideIndex: 4 })],
    ['walls: Side 0 has more than one wall.', buildWallCells({}, {})],
  ])('%s', async (reason, cells) => {
    const preview = await readPreview(buildCsv([cells]));
    expect(listRejections(preview)).toEqual([expect.stringContaining(reason)]);
    expect(preview.projects).toEqual([]);
  });
});
