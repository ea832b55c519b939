import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from '@/hooks/app/useAppContext';
import { useFeedback } from '@/hooks/app/useFeedback';
import { useAllRooms } from '@/hooks/projects/useAllRooms';
import type { RoomList } from '@/services/project.service';
import type { SpaceType } from '@/types/spaceType.types';

function countRoomsBySpaceType(roomLists: Iterable<RoomList>) {
  const counts = new Map<string | null, number>();
  for (const { rooms } of roomLists) {
    for (const { spaceTypeId } of rooms)
      counts.set(spaceTypeId, (counts.get(spaceTypeId) ?? 0) + 1);
  }
  return counts;
}

export function useSpaceTypeActions() {
  const { t } = useTranslation(['spaceTypes', 'common']);
  const { spaceTypes: store, projects, loadStoredData } = useStores();
  const { confirmDestructiveAction, runWrite } = useFeedback();
  const roomLists = useAllRooms(true);
  const removeSpaceType = (spaceTypeId: string) =>
    runWrite(() => store.deleteSpaceType(spaceTypeId));

  /** Asks first. Resolves to whether the type was deleted. */
  async function deleteSpaceType({ id, name }: SpaceType) {
    const count = countRoomsBySpaceType(await projects.loadAllProjects()).get(id) ?? 0;
    const isConfirmed = await confirmDestructiveAction({
      title: t('deleteTitle', { name }),
      message: t('deleteMessage', { count }),
      confirmLabel: t('common:actions.delete'),
    });
    return isConfirmed && removeSpaceType(id);
  }

  return {
    /** By space type id. Empty until every project's rooms are loaded. */
    roomCounts: useMemo(() => countRoomsBySpaceType(roomLists?.values() ?? []), [roomLists]),
    deleteSpaceType,
    removeUnreadableSpaceType: removeSpaceType,
    reloadSpaceTypes: loadStoredData,
  };
}
