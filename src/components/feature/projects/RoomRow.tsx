import { router } from 'expo-router';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import GripHorizontal from 'lucide-react-native/icons/grip-horizontal';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { RoomCard } from '@/components/shared/RoomCard';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { getRoomPath } from '@/hooks/app/navigation';
import type { DragControls } from '@/hooks/rooms/useRoomReorder';
import { useSpaceTypes } from '@/hooks/space-types/useSpaceTypes';
import type { Pricing } from '@/types/project.types';
import type { Room } from '@/types/room.types';

/** Below the scroll view's own threshold, so that the handle takes the touch first. */
const DRAG_THRESHOLD_PX = 2;

interface RoomRowProps {
  pricing: Pricing;
  room: Room;
  roomIndex: number;
  controls: DragControls;
  onOpenMenu: (room: Room) => void;
}

/** A room card with its menu button and drag handle. */
export const RoomRow = memo(function RoomRow({
  pricing,
  room,
  roomIndex,
  controls,
  onOpenMenu,
}: RoomRowProps) {
  const { t } = useTranslation();
  const { getSpaceTypeName } = useSpaceTypes();
  const { fingerOffsetPx, startDrag, endDrag } = controls;
  const startYPx = useSharedValue(0);

  // Window coordinates, because the list can scroll and recycle this row during the drag.
  const dragGesture = Gesture.Pan()
    .minDistance(DRAG_THRESHOLD_PX)
    .onBegin(({ absoluteY }) => {
      startYPx.set(absoluteY);
    })
    .onStart(() => {
      fingerOffsetPx.set(0);
      scheduleOnRN(startDrag, roomIndex);
    })
    .onUpdate(({ absoluteY }) => {
      fingerOffsetPx.set(absoluteY - startYPx.get());
    })
    .onEnd((_event, isCompleted) => {
      scheduleOnRN(endDrag, isCompleted);
    });

  return (
    <RoomCard
      pricing={pricing}
      room={room}
      spaceTypeName={getSpaceTypeName(room.spaceTypeId)}
      onPress={() => router.navigate(getRoomPath(room.projectId, room.id))}
      trailing={
        <View className="justify-between py-0.5">
          <IconButton
            icon={EllipsisVertical}
            label={t('actions.moreFor', { name: room.label })}
            variant="quiet"
            onPress={() => onOpenMenu(room)}
          />
          <GestureDetector gesture={dragGesture}>
            <View
              collapsable={false}
              testID={`drag-handle-${room.label}`}
              className="h-11 w-11 items-center justify-center"
            >
              <Icon icon={GripHorizontal} tone="muted" />
            </View>
          </GestureDetector>
        </View>
      }
    />
  );
});
