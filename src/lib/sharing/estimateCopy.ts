import { createSpaceTypeResolver } from '@/lib/settings/spaceTypeResolver';
import type { SharedEstimate } from '@/types/share.types';
import type { SpaceType } from '@/types/spaceType.types';

/** Points each received room at the local space type of the same name, or at a new one. */
export function mapToLocalSpaceTypes(
  { rooms, spaceTypeNamesById }: SharedEstimate,
  spaceTypes: readonly SpaceType[],
  createUuid: () => string,
) {
  const { resolveSpaceTypeId, newSpaceTypes } = createSpaceTypeResolver({ spaceTypes, createUuid });
  const mappedRooms = rooms.map((room) => {
    const name = spaceTypeNamesById.get(room.spaceTypeId);
    return { ...room, spaceTypeId: name === undefined ? null : resolveSpaceTypeId(name) };
  });
  return { rooms: mappedRooms, newSpaceTypes };
}
