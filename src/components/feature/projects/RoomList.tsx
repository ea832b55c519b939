import { FlashList } from '@shopify/flash-list';
import { memo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { ProjectDetails } from '@/hooks/projects/useProject';
import { useRoomReorder } from '@/hooks/rooms/useRoomReorder';
import { getShiftDirection } from '@/lib/rooms/reorder';
import { GUTTER_PX, RADII_PX, SHADOWS } from '@/theme/tokens';
import type { Room } from '@/types/room.types';

import { ProjectNotices } from './ProjectNotices';
import { RoomRow } from './RoomRow';

const DRAGGED_CARD_STYLE = {
  ...SHADOWS.floating,
  position: 'absolute',
  left: GUTTER_PX,
  right: GUTTER_PX,
  borderRadius: RADII_PX.card,
  pointerEvents: 'none',
} as const;

interface RoomListProps {
  details: ProjectDetails;
  /** The height of the totals bar, which floats over the end of the list. */
  bottomInsetPx: number;
  onOpenSheet: (sheet: 'walls') => void;
  onScroll: () => void;
  onOpenMenu: (room: Room) => void;
}

export const RoomList = memo(function RoomList({
  details,
  bottomInsetPx,
  onOpenSheet,
  onScroll,
  onOpenMenu,
}: RoomListProps) {
  const { project, rooms } = details;
  const { listRef, drag, controls } = useRoomReorder(rooms, bottomInsetPx);
  const { fingerOffsetPx } = controls;
  const fingerStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: fingerOffsetPx.get() }],
  }));
  const rowProps = { pricing: project, controls, onOpenMenu };

  function getRowStyle(roomIndex: number) {
    if (!drag) return undefined;
    const translateY =
      getShiftDirection(roomIndex, drag.sourceIndex, drag.targetIndex) * drag.heightPx;
    return { opacity: roomIndex === drag.sourceIndex ? 0 : 1, transform: [{ translateY }] };
  }

  return (
    <View className="flex-1">
      <FlashList
        ref={listRef}
        testID="room-list"
        data={rooms}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          // Not collapsable: re-parenting the native views would cancel the drag gesture.
          <View collapsable={false} className="pb-2.5" style={getRowStyle(index)}>
            <RoomRow {...rowProps} room={item} roomIndex={index} />
          </View>
        )}
        ListHeaderComponent={<ProjectNotices details={details} onOpenSheet={onOpenSheet} />}
        contentContainerStyle={{ paddingHorizontal: GUTTER_PX, paddingBottom: bottomInsetPx }}
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={onScroll}
      />
      {drag && (
        <Animated.View
          aria-hidden
          style={[DRAGGED_CARD_STYLE, { top: drag.startTopPx }, fingerStyle]}
        >
          <RoomRow {...rowProps} room={drag.room} roomIndex={drag.sourceIndex} />
        </Animated.View>
      )}
    </View>
  );
});
