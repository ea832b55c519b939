import type { RoomList } from '@/services/project.service';
import type { Project } from '@/types/project.types';
import type { Room } from '@/types/room.types';

import {
  loadProject,
  markLinkOutdated,
  markUpdated,
  readRoomList,
  setProject,
  type ProjectActionContext,
} from './projectState';

function insertRoom(rooms: readonly Room[], room: Room, roomIndex: number): Room[] {
  const result = rooms.slice();
  result.splice(roomIndex, 0, room);
  return result;
}

export function createRoomActions(context: ProjectActionContext) {
  const { service, enqueueTask } = context;

  async function writeRoomOrder(current: Project, roomList: RoomList) {
    const roomOrder = [...roomList.rooms, ...roomList.unreadableRooms].map(({ id }) => id);
    const project = markUpdated({ ...current, roomOrder });
    await service.writeProject(project);
    setProject(context, project, roomList);
  }

  /** Runs `writeRoom`, which makes storage hold `roomList`, and then writes the project. */
  async function changeRoom(project: Project, roomList: RoomList, writeRoom: () => Promise<void>) {
    await markLinkOutdated(context, project);
    await writeRoom();
    try {
      await writeRoomOrder(project, roomList);
    } catch (error) {
      // The room's change is stored, and the state shows what the next start would.
      setProject(context, markUpdated(project), roomList);
      throw error;
    }
  }

  return {
    reloadRooms: (projectId: string) => enqueueTask(() => readRoomList(context, projectId)),

    /** Replaces the room with the same id, or inserts the room at `newIndex` (default: last). */
    saveRoom: (room: Room, newIndex = Infinity) =>
      enqueueTask(async () => {
        const { project, rooms, unreadableRooms } = await loadProject(context, room.projectId);
        const nextRooms = rooms.some(({ id }) => id === room.id)
          ? rooms.map((current) => (current.id === room.id ? room : current))
          : insertRoom(rooms, room, newIndex);
        await changeRoom(project, { rooms: nextRooms, unreadableRooms }, () =>
          service.writeRooms([room]),
        );
      }),

    /** Also removes an unreadable room. */
    deleteRoom: (projectId: string, roomId: string) =>
      enqueueTask(async () => {
        const { project, rooms, unreadableRooms } = await loadProject(context, projectId);
        const roomList = {
          rooms: rooms.filter(({ id }) => id !== roomId),
          unreadableRooms: unreadableRooms.filter(({ id }) => id !== roomId),
        };
        await changeRoom(project, roomList, () => service.removeRoom(projectId, roomId));
      }),

    /** Changes the state before the write, so that a dropped card does not jump back. */
    moveRoom: (projectId: string, roomId: string, targetIndex: number) =>
      enqueueTask(async () => {
        const { project, rooms, unreadableRooms } = await loadProject(context, projectId);
        const room = rooms.find(({ id }) => id === roomId);
        if (!room) return;
        const otherRooms = rooms.filter((current) => current !== room);
        const roomList = { rooms: insertRoom(otherRooms, room, targetIndex), unreadableRooms };
        setProject(context, project, roomList);
        try {
          await writeRoomOrder(project, roomList);
        } catch (error) {
          setProject(context, project, { rooms, unreadableRooms });
          throw error;
        }
      }),
  };
}
