import { buildRectangleRoom } from '@dev/testing/builders';

import { mapToLocalSpaceTypes } from './estimateCopy';

const ROOM = buildRectangleRoom(4000, 3000, { spaceTypeId: 'remote' });

function mapTwoRooms(namesById) {
  const estimate = { rooms: [ROOM, ROOM], spaceTypeNamesById: new Map(Object.entries(namesById)) };
  return mapToLocalSpaceTypes(estimate, [{ id: 'local', name: 'Oak' }], () => 'created');
}

test('matches a space type by name, without regard to case', () => {
  expect(mapTwoRooms({ remote: 'OAK' })).toMatchObject({
    rooms: [{ spaceTypeId: 'local' }, { spaceTypeId: 'local' }],
    newSpaceTypes: [],
  });
});

test('creates one space type for an unknown name', () => {
  expect(mapTwoRooms({ remote: 'Tile' })).toMatchObject({
    rooms: [{ spaceTypeId: 'created' }, { spaceTypeId: 'created' }],
    newSpaceTypes: [{ id: 'created', name: 'Tile', builtIn: false }],
  });
});

test('clears a space type that the payload does not name', () => {
  expect(mapTwoRooms({}).rooms[0].spaceTypeId).toBeNull();
});
