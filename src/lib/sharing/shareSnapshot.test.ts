import { buildSnapshot } from '@dev/adapters/memoryApiScenarios';
import { HOUSE } from '@dev/sampleProjects';
import {
  buildPolygonRoom,
  buildProject,
  buildRectangleRoom,
  buildVertices,
} from '@dev/testing/builders';

import VERSION_1_PAYLOAD from './testing/payload-v1.json';

const UNPRICED_PROJECT = buildProject({}, [buildRectangleRoom(4000, 3000)]);

const buildHouseSnapshot = (changes) =>
  buildSnapshot({ ...HOUSE, project: { ...HOUSE.project, ...changes } });

afterEach(() => jest.useRealTimers());

test('writes the version 1 format', () => {
  const { summary, ...records } = VERSION_1_PAYLOAD;
  expect(buildSnapshot(records).payload).toEqual({
    ...records,
    summary: { ...summary, date: expect.any(String) },
  });
});

test.each(['shareId', 'shareUrl', 'sharedAt', 'sharedTotal'])(
  'leaves %s out of the payload',
  (key) => {
    expect(buildSnapshot(HOUSE).payload.project).not.toHaveProperty(key);
  },
);

test('publishes only the id and name of space types that are in use', () => {
  const id = HOUSE.rooms[0].spaceTypeId;
  const spaceTypes = [
    { id, name: 'Oak', defaultPrice: '9.8' },
    { id: 'unused', name: 'Tile' },
  ];
  expect(buildSnapshot(HOUSE, spaceTypes).payload.spaceTypes).toEqual([{ id, name: 'Oak' }]);
});

test("takes sharedAt from the phone's clock", () => {
  jest.useFakeTimers({ now: new Date('2027-03-01T10:00:00.000Z') });
  expect(buildHouseSnapshot({ updatedAt: '2027-02-01T10:00:00.000Z' }).sharedAt).toBe(
    '2027-03-01T10:00:00.000Z',
  );
});

test('keeps sharedAt at updatedAt when the clock was set back', () => {
  jest.useFakeTimers({ now: new Date('2027-01-01T10:00:00.000Z') });
  expect(buildHouseSnapshot({ updatedAt: '2027-02-01T10:00:00.000Z' }).sharedAt).toBe(
    '2027-02-01T10:00:00.000Z',
  );
});

test('uses the area as the total of a project without a price', () => {
  expect(buildSnapshot(UNPRICED_PROJECT).sharedTotal).toBe('12.00 sq m');
});

test('summarizes a project without a price with null costs', () => {
  expect(buildSnapshot(UNPRICED_PROJECT).payload.summary).toMatchObject({
    cost: null,
    wasteCost: null,
    rooms: [{ rate: null, cost: null }],
  });
});

test('writes outline points from the origin, without floating-point noise', () => {
  // prettier-ignore
  const room = buildPolygonRoom(buildVertices([[-0.1, 500], [1000.2, 500], [0.2, 1500]]));
  const [roomSummary] = buildSnapshot(buildProject({}, [room])).payload.summary.rooms;
  expect(roomSummary.outlinePoints).toBe('0,0 1000.3,0 0.3,1000');
});
