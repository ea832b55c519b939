import type { ProjectContents, ProjectFields, ShareState } from '@/types/project.types';
import type { Room, RoomShape } from '@/types/room.types';

/** A room without its identity. */
export type RoomFields = RoomShape & Omit<Room, 'id' | 'projectId' | keyof RoomShape>;

export const NOT_SHARED: ShareState = {
  shareId: null,
  shareUrl: null,
  sharedAt: null,
  sharedTotal: null,
};

/** Builds an unshared project with new ids. Any ids or timestamps in the arguments are replaced. */
export function createProjectContents(
  fields: ProjectFields,
  roomFields: readonly RoomFields[],
  createUuid: () => string,
): ProjectContents {
  const projectId = createUuid();
  const timestamp = new Date().toISOString();
  const rooms = roomFields.map((room) => ({ ...room, id: createUuid(), projectId }));
  return {
    project: {
      ...fields,
      ...NOT_SHARED,
      id: projectId,
      roomOrder: rooms.map((room) => room.id),
      createdAt: timestamp,
      updatedAt: timestamp,
    },
    rooms,
  };
}
