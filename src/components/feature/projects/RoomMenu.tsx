import { router } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '@/components/ui/MenuSheet';
import { getRoomPath } from '@/hooks/app/navigation';
import { useRoomActions } from '@/hooks/rooms/useRoomActions';
import type { ProjectContents } from '@/types/project.types';
import type { Room } from '@/types/room.types';

interface RoomMenuProps {
  contents: ProjectContents;
  room: Room;
  onClose: () => void;
}

export function RoomMenu({ contents, room, onClose }: RoomMenuProps) {
  const { t } = useTranslation(['projects', 'common']);
  const { duplicateRoom, deleteRoom, moveRoom } = useRoomActions(contents);
  const roomIndex = contents.rooms.indexOf(room);
  const items = [
    {
      label: t('menu.editRoom'),
      icon: Pencil,
      onPress: () => router.navigate(getRoomPath(room.projectId, room.id)),
    },
    { label: t('common:actions.duplicate'), icon: Copy, onPress: () => duplicateRoom(room) },
    roomIndex > 0 && {
      label: t('menu.moveUp'),
      icon: ArrowUp,
      onPress: () => moveRoom(room, roomIndex - 1),
    },
    roomIndex < contents.rooms.length - 1 && {
      label: t('menu.moveDown'),
      icon: ArrowDown,
      onPress: () => moveRoom(room, roomIndex + 1),
    },
    {
      label: t('common:actions.delete'),
      icon: Trash,
      isDestructive: true,
      onPress: () => deleteRoom(room),
    },
  ];
  return (
    <MenuSheet
      title={room.label}
      items={items.filter((item) => item !== false)}
      onClose={onClose}
    />
  );
}
