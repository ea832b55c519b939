import { useTranslation } from 'react-i18next';

import { useServices, useStores } from '@/hooks/app/useAppContext';
import { useFeedback } from '@/hooks/app/useFeedback';
import { createUniqueRoomLabel } from '@/lib/rooms/roomLabel';
import { fillMissingWalls } from '@/lib/rooms/wallEdits';
import type { ProjectContents } from '@/types/project.types';
import type { Room, WallSide } from '@/types/room.types';

/** No action rejects: a failed write is offered again, and otherwise resolves to false. */
export function useRoomActions({ project, rooms }: ProjectContents) {
  const { t } = useTranslation(['projects', 'common']);
  const { createUuid } = useServices().adapters;
  const { projects: store, drafts } = useStores();
  const { runWrite, postToast } = useFeedback();

  const saveRoom = (room: Room, newIndex?: number) =>
    runWrite(() => store.saveRoom(room, newIndex));
  const removeRoom = (roomId: string) =>
    runWrite(async () => {
      await store.deleteRoom(project.id, roomId);
      await drafts.deleteDraft({ projectId: project.id, id: roomId });
    });

  async function duplicateRoom(room: Room) {
    const copy = { ...room, id: createUuid(), label: createUniqueRoomLabel(room.label, rooms) };
    if (await saveRoom(copy, rooms.indexOf(room) + 1))
      postToast({ message: t('added', { name: copy.label }) });
  }

  /** Offers undo. */
  async function deleteRoom(room: Room) {
    if (!(await removeRoom(room.id))) return false;
    postToast({
      message: t('deleted', { name: room.label }),
      action: {
        label: t('common:actions.undo'),
        onPress: () => saveRoom(room, rooms.indexOf(room)),
      },
    });
    return true;
  }

  return {
    saveRoom,
    duplicateRoom,
    deleteRoom,
    removeUnreadableRoom: removeRoom,
    moveRoom: (room: Room, targetIndex: number) =>
      runWrite(() => store.moveRoom(project.id, room.id, targetIndex)),
    addMissingWalls: (wall: Omit<WallSide, 'sideIndex'>) =>
      runWrite(() =>
        store.updateContents(project.id, (current) => ({
          project: current.project,
          rooms: current.rooms.map((room) => fillMissingWalls(room, wall)),
        })),
      ),
    reloadRooms: () => store.reloadRooms(project.id),
  };
}
