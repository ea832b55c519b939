import { createProjectContents } from '@/lib/projects/projectFactory';
import { getShareStatus } from '@/lib/projects/shareStatus';
import { createMemoryDevice } from '@dev/adapters/memoryAdapters';
import {
  buildProject,
  buildRectangleRoom,
  buildWalls,
  createSequentialUuid,
} from '@dev/testing/builders';
import { startStores } from '@dev/testing/startStores';
import { buildStoredEntries } from '@dev/testing/storedEntries';

const buildRoom = (label) => buildRectangleRoom(3000, 4000, { label });
const HOUSE = buildProject({ name: 'House' }, ['A', 'B', 'C'].map(buildRoom));
const SHED = buildProject({ name: 'Shed' }, [buildRoom('S')]);
const HOUSE_ID = HOUSE.project.id;
const [ROOM_A, ROOM_B] = HOUSE.rooms;
const HOUSE_KEY = `project:${HOUSE_ID}`;
const ROOM_B_KEY = `room:${HOUSE_ID}:${ROOM_B.id}`;

const createDevice = () => createMemoryDevice(buildStoredEntries([HOUSE, SHED]));

/** Starts the app again and lists what opens, such as "House: A B C, Shed: S". */
async function describeNextStart(device) {
  device.storage.remainingWriteCount = Infinity;
  const { projects } = await startStores(device);
  const loadedProjects = await projects.loadAllProjects();
  return loadedProjects
    .map(({ project, rooms }) => `${project.name}: ${rooms.map(({ label }) => label).join(' ')}`)
    .sort()
    .join(', ');
}

describe('an interrupted write', () => {
  const UNCHANGED = 'House: A B C, Shed: S';
  const copy = createProjectContents(
    { ...HOUSE.project, name: 'Copy' },
    HOUSE.rooms,
    createSequentialUuid,
  );

  /** Returns what opens after 0 writes, after 1 write, and so on until `action` completes. */
  async function interruptAtEveryWrite(action) {
    const outcomes = [];
    for (let isComplete = false; !isComplete;) {
      const device = createDevice();
      const { projects } = await startStores(device);
      device.storage.remainingWriteCount = outcomes.length;
      isComplete = await action(projects).then(
        () => true,
        () => false,
      );
      outcomes.push(await describeNextStart(device));
    }
    return outcomes;
  }

  test.each([
    {
      name: 'adding a room',
      action: (projects) =>
        projects.saveRoom({ ...ROOM_A, id: createSequentialUuid(), label: 'D' }),
      expected: [UNCHANGED, 'House: A B C D, Shed: S', 'House: A B C D, Shed: S'],
    },
    {
      name: 'editing a room',
      action: (projects) => projects.saveRoom({ ...ROOM_B, label: 'X' }),
      expected: [UNCHANGED, 'House: A X C, Shed: S', 'House: A X C, Shed: S'],
    },
    {
      name: 'duplicating a project',
      action: (projects) => projects.addProject(copy),
      expected: [UNCHANGED, UNCHANGED, UNCHANGED, UNCHANGED, 'Copy: A B C, House: A B C, Shed: S'],
    },
    {
      name: 'reordering',
      action: (projects) => projects.moveRoom(HOUSE_ID, ROOM_A.id, 2),
      expected: [UNCHANGED, 'House: B C A, Shed: S'],
    },
    {
      name: 'deleting a room',
      action: (projects) => projects.deleteRoom(HOUSE_ID, ROOM_B.id),
      expected: [UNCHANGED, 'House: A C, Shed: S', 'House: A C, Shed: S'],
    },
    {
      name: 'deleting a project',
      action: (projects) => projects.deleteProject(HOUSE_ID),
      expected: [UNCHANGED, 'Shed: S'],
    },
  ])('while $name leaves every project whole', async ({ action, expected }) => {
    expect(await interruptAtEveryWrite(action)).toEqual(expected);
  });

  test('after the room write shows the stored room on screen', async () => {
    const device = createDevice();
    const { projects } = await startStores(device);
    device.storage.remainingWriteCount = 1;
    await expect(projects.saveRoom({ ...ROOM_A, label: 'X' })).rejects.toThrow();
    expect((await projects.loadProject(HOUSE_ID)).rooms[0].label).toBe('X');
  });

  test('marks a shared project as changed before its room changes', async () => {
    const project = { ...HOUSE.project, shareId: 'link', sharedAt: HOUSE.project.updatedAt };
    const device = createMemoryDevice(buildStoredEntries([{ ...HOUSE, project }]));
    device.storage.remainingWriteCount = 1;
    await expect(
      (await startStores(device)).projects.saveRoom({ ...ROOM_A, label: 'X' }),
    ).rejects.toThrow();
    const reopened = await (await startStores(device)).projects.loadProject(HOUSE_ID);
    expect(getShareStatus(reopened.project)).toBe('changed');
  });

  test('while reordering restores the order on screen', async () => {
    const device = createDevice();
    const { projects } = await startStores(device);
    device.storage.remainingWriteCount = 0;
    await expect(projects.moveRoom(HOUSE_ID, ROOM_A.id, 2)).rejects.toThrow();
    expect((await projects.loadProject(HOUSE_ID)).rooms).toEqual(HOUSE.rooms);
  });
});

describe.each([
  ['invalid JSON', '{"schemaVersion":1,"da', 'corrupt'],
  ['an invalid field', '{"schemaVersion":1,"data":{"name":7}}', 'corrupt'],
  ['a newer version', '{"schemaVersion":2}', 'newerVersion'],
])('a project record with %s', (_description, value, reason) => {
  function createDamagedDevice() {
    const device = createDevice();
    device.storage.values.set(HOUSE_KEY, value);
    return device;
  }

  test('lets the other projects open', async () => {
    expect(await describeNextStart(createDamagedDevice())).toBe('Shed: S');
  });

  test(`is reported as ${reason}`, async () => {
    const { projects } = await startStores(createDamagedDevice());
    expect(projects.state.getState().unreadableProjects).toEqual([{ id: HOUSE_ID, reason }]);
  });

  test('keeps its bytes and its rooms', async () => {
    const device = createDamagedDevice();
    await describeNextStart(device);
    expect(device.storage.values.get(HOUSE_KEY)).toBe(value);
    expect(device.storage.writtenKeys).toEqual([]);
  });
});

test('a value that storage cannot return does not hide the rest of its batch', async () => {
  const device = createDevice();
  const { getItems } = device.storage;
  device.storage.getItems = (keys) =>
    keys.includes(ROOM_B_KEY) ? Promise.reject(new Error('Row too big')) : getItems(keys);
  expect(await describeNextStart(device)).toBe('House: A C, Shed: S');
});

test('a room that was unreadable during an edit returns once it reads', async () => {
  const device = createDevice();
  const intactValue = device.storage.values.get(ROOM_B_KEY);
  device.storage.values.set(ROOM_B_KEY, '{');
  await (await startStores(device)).projects.saveRoom({ ...ROOM_A, label: 'X' });
  device.storage.values.set(ROOM_B_KEY, intactValue);
  expect(await describeNextStart(device)).toBe('House: X C B, Shed: S');
});

test("the next start purges a deleted project's rooms", async () => {
  const device = createDevice();
  await (await startStores(device)).projects.deleteProject(HOUSE_ID);
  await describeNextStart(device);
  expect([...device.storage.values.keys()].filter((key) => key.includes(HOUSE_ID))).toEqual([]);
});

test('concurrent edits of one project all apply', async () => {
  const device = createDevice();
  const { projects } = await startStores(device);
  await Promise.all([
    projects.deleteRoom(HOUSE_ID, ROOM_B.id),
    projects.updateProject(HOUSE_ID, { name: 'Home' }),
    projects.moveRoom(HOUSE_ID, ROOM_A.id, 1),
  ]);
  expect(await describeNextStart(device)).toBe('Home: C A, Shed: S');
});

test('a reload during a write keeps the new project in the list', async () => {
  const { projects, loadStoredData } = await startStores(createDevice());
  await Promise.all([projects.addProject(buildProject({}, [buildRoom('L')])), loadStoredData()]);
  expect(projects.state.getState().projects.size).toBe(3);
});

test('a record that could not be read back is never written', async () => {
  const device = createDevice();
  const { projects } = await startStores(device);
  await expect(projects.saveRoom({ ...ROOM_A, lengthMm: NaN })).rejects.toThrow();
  expect(device.storage.writtenKeys).toEqual([]);
});

test('an update that changes no value writes nothing', async () => {
  const device = createDevice();
  await (await startStores(device)).projects.updateProject(HOUSE_ID, { name: 'House' });
  expect(device.storage.writtenKeys).toEqual([]);
});

test('the start reads no room', async () => {
  const device = createDevice();
  const getItems = jest.spyOn(device.storage, 'getItems');
  await startStores(device);
  expect(getItems.mock.calls.flat(2).filter((key) => key.startsWith('room:'))).toEqual([]);
});

describe('a project with 5,000 rooms', () => {
  const hotel = buildProject(
    {},
    Array(5000).fill(buildRectangleRoom(3000, 4000, { walls: buildWalls(4, 200) })),
  );
  let device;

  beforeEach(async () => {
    device = createMemoryDevice();
    await (await startStores(device)).projects.addProject(hotel);
  });

  test('reopens with every room in order', async () => {
    const { projects } = await startStores(device);
    expect((await projects.loadProject(hotel.project.id)).rooms).toEqual(hotel.rooms);
  });

  test('stores no value above 250 kB', () => {
    expect(
      Math.max(...[...device.storage.values.values()].map((value) => value.length)),
    ).toBeLessThan(250_000);
  });

  test('writes only the saved room and its project', async () => {
    const { projects } = await startStores(device);
    const room = hotel.rooms[2500];
    device.storage.writtenKeys = [];
    await projects.saveRoom({ ...room, label: 'Suite' });
    expect(device.storage.writtenKeys).toEqual([
      `room:${room.projectId}:${room.id}`,
      `project:${room.projectId}`,
    ]);
  });
});
