import { projectSchema, type Project } from '@/types/project.types';
import { roomSchema, type Room } from '@/types/room.types';
import type { UnreadableRecord } from '@/types/storage.types';

import type { RecordService } from './record.service';
import { getProjectKey, getRoomKey, type KeyIndex } from './storageKeys';

export interface RoomList {
  /** In display order. */
  rooms: readonly Room[];
  unreadableRooms: readonly UnreadableRecord[];
}

export type ProjectService = ReturnType<typeof createProjectService>;

export function createProjectService(records: RecordService) {
  let roomKeysByProjectId: KeyIndex['roomKeysByProjectId'] = new Map();

  const writeRooms = (rooms: readonly Room[]) =>
    records.writeRecords(
      rooms.map((room) => [getRoomKey(room.projectId, room.id), room]),
      roomSchema,
    );

  return {
    writeRooms,

    async readProjects() {
      const keyIndex = await records.readKeyIndex();
      roomKeysByProjectId = keyIndex.roomKeysByProjectId;
      return { keyIndex, ...(await records.readRecords(keyIndex.projectKeys, projectSchema)) };
    },

    /**
     * Reads the rooms in `roomOrder`, then any other stored room of the project. An interrupted
     * write can leave a room outside `roomOrder`, or an id without a record.
     */
    async readRooms(project: Project): Promise<RoomList> {
      const roomKeys = new Set([
        ...project.roomOrder.map((roomId) => getRoomKey(project.id, roomId)),
        ...(roomKeysByProjectId.get(project.id) ?? []),
      ]);
      const result = await records.readRecords([...roomKeys], roomSchema);
      return { rooms: [...result.recordsById.values()], unreadableRooms: result.unreadableRecords };
    },

    /** Writes the rooms first, so that a stored project never lacks one of its rooms. */
    async writeProject(project: Project, changedRooms: readonly Room[] = []) {
      await writeRooms(changedRooms);
      await records.writeRecords([[getProjectKey(project.id), project]], projectSchema);
    },

    /** The project's rooms stay until the next start purges them, which makes undo one write. */
    removeProject: (projectId: string) => records.removeRecords([getProjectKey(projectId)]),

    removeRoom: (projectId: string, roomId: string) =>
      records.removeRecords([getRoomKey(projectId, roomId)]),
  };
}
