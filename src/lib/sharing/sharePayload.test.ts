import { runInSlices } from '@/lib/slicedTask';
import { buildVertices } from '@dev/testing/builders';

import { parseSharePayload } from './sharePayload';
import VERSION_1_PAYLOAD from './testing/payload-v1.json';

const { project, summary } = VERSION_1_PAYLOAD;
const [POLYGON_ROOM, RECTANGLE_ROOM] = VERSION_1_PAYLOAD.rooms;
// prettier-ignore
const CROSSED_OUTLINE = buildVertices([[0, 0], [4000, 3000], [4000, 0], [0, 3000]]);

const parseWithChanges = (changes = {}) =>
  runInSlices(parseSharePayload({ ...VERSION_1_PAYLOAD, ...changes }));

test('opens a version 1 payload with its known totals', async () => {
  expect(await parseWithChanges()).toMatchObject({
    status: 'ready',
    figures: { areas: { net: '437.50', gross: '496.09' }, quantity: '489.23', cost: '2491.91' },
  });
});

test("ignores the figures in the sender's summary", async () => {
  const { figures } = await parseWithChanges({ summary: { ...summary, cost: '$1.00' } });
  expect(figures.cost).toBe('2491.91');
});

test('drops unknown keys and share state from the project', async () => {
  const { estimate } = await parseWithChanges({
    project: { ...project, shareId: 'abc', note: 'x' },
  });
  expect(estimate.project).toEqual(project);
});

test('reports a newer schemaVersion, whatever the rest of the payload holds', async () => {
  expect(await parseWithChanges({ schemaVersion: 2, rooms: null })).toEqual({
    status: 'newerVersion',
  });
});

test.each([
  ['no schemaVersion', { schemaVersion: undefined }],
  ['an unknown currency', { project: { ...project, currency: 'XXX' } }],
  ['a buffer above 100%', { project: { ...project, bufferPct: '101' } }],
  ['a negative length', { rooms: [{ ...RECTANGLE_ROOM, lengthMm: -1 }] }],
  ['a rectangle without a width', { rooms: [{ ...RECTANGLE_ROOM, widthMm: null }] }],
  ['edges that cross', { rooms: [{ ...POLYGON_ROOM, vertices: CROSSED_OUTLINE }] }],
  ['two rooms with one id', { rooms: [RECTANGLE_ROOM, RECTANGLE_ROOM] }],
  ['a blank space type name', { spaceTypes: [{ id: POLYGON_ROOM.spaceTypeId, name: ' ' }] }],
])('rejects a payload with %s', async (_, changes) => {
  expect(await parseWithChanges(changes)).toEqual({ status: 'invalidPayload' });
});
