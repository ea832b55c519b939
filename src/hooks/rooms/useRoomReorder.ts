import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { useHaptics } from '@/hooks/app/useDevice';
import { calculateScrollStep, findRowIndex } from '@/lib/rooms/reorder';
import type { Room } from '@/types/room.types';

interface RoomDrag {
  /** The list when the drag started. The drag is shown until the list changes. */
  rooms: readonly Room[];
  room: Room;
  sourceIndex: number;
  targetIndex: number;
  /** The row's distance from the top of the viewport when the drag started. */
  startTopPx: number;
  heightPx: number;
  isDropped: boolean;
}

export type DragControls = ReturnType<typeof useRoomReorder>['controls'];

/** `obscuredHeightPx` is the height of the totals bar, which covers the end of the viewport. */
export function useRoomReorder(
  rooms: readonly Room[],
  obscuredHeightPx: number,
  onMove: (room: Room, targetIndex: number) => Promise<unknown>,
) {
  const listRef = useRef<FlashListRef<Room>>(null);
  const playHaptic = useHaptics();
  const fingerOffsetPx = useSharedValue(0);
  const [drag, setDrag] = useState<RoomDrag | null>(null);

  const startDrag = useCallback(
    (sourceIndex: number) => {
      const list = listRef.current;
      const layout = list?.getLayout(sourceIndex);
      const room = rooms[sourceIndex];
      if (!list || !layout || !room) return;
      const startTopPx = layout.y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
      playHaptic('impact');
      setDrag({
        rooms,
        room,
        sourceIndex,
        targetIndex: sourceIndex,
        startTopPx,
        heightPx: layout.height,
        isDropped: false,
      });
    },
    [playHaptic, rooms],
  );

  const endDrag = useCallback((isCompleted: boolean) => {
    setDrag((current) =>
      current && isCompleted && current.targetIndex !== current.sourceIndex
        ? { ...current, isDropped: true }
        : null,
    );
  }, []);

  const updateDrag = useEffectEvent(() => {
    const list = listRef.current;
    if (!list || !drag) return;
    const centerPx = drag.startTopPx + fingerOffsetPx.get() + drag.heightPx / 2;
    const scrollOffsetPx = list.getAbsoluteLastScrollOffset();
    const getRowTop = (rowIndex: number) =>
      (list.getLayout(rowIndex)?.y ?? 0) + list.getFirstItemOffset();
    const targetIndex = findRowIndex(
      centerPx + scrollOffsetPx,
      drag.targetIndex,
      rooms.length,
      getRowTop,
    );
    if (targetIndex !== drag.targetIndex) {
      playHaptic('selection');
      setDrag((current) => current && { ...current, targetIndex });
    }
    const stepPx = calculateScrollStep(centerPx, list.getWindowSize().height - obscuredHeightPx);
    if (stepPx !== 0)
      list.scrollToOffset({ offset: Math.max(0, scrollOffsetPx + stepPx), animated: false });
  });

  const isDragging = drag?.isDropped === false;
  useEffect(() => {
    if (!isDragging) return;
    // A frame loop, because the list must keep scrolling while the finger rests at an edge.
    let frameId = requestAnimationFrame(function runFrame() {
      updateDrag();
      frameId = requestAnimationFrame(runFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isDragging]);

  const commitDrop = useEffectEvent(() => {
    if (drag) void onMove(drag.room, drag.targetIndex).then(() => setDrag(null));
  });
  const isDropped = drag?.isDropped === true;
  useEffect(() => {
    if (isDropped) commitDrop();
  }, [isDropped]);

  const controls = useMemo(
    () => ({ fingerOffsetPx, startDrag, endDrag }),
    [endDrag, fingerOffsetPx, startDrag],
  );
  return { listRef, drag: drag?.rooms === rooms ? drag : null, controls };
}
