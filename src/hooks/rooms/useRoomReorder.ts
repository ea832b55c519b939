import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { useStores } from '@/hooks/app/useAppContext';
import { useHaptics } from '@/hooks/app/useDevice';
import { useFeedback } from '@/hooks/app/useFeedback';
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
}

export type DragControls = ReturnType<typeof useRoomReorder>['controls'];

/** `obscuredHeightPx` is the height of the totals bar, which covers the end of the viewport. */
export function useRoomReorder(rooms: readonly Room[], obscuredHeightPx: number) {
  const { moveRoom } = useStores().projects;
  const { runWrite } = useFeedback();
  const playHaptic = useHaptics();
  const listRef = useRef<FlashListRef<Room>>(null);
  const fingerOffsetPx = useSharedValue(0);
  // The ref is set while the finger is down. The state outlasts it until the new order renders.
  const activeDragRef = useRef<RoomDrag>(null);
  const [drag, setDrag] = useState<RoomDrag | null>(null);

  const controls = useMemo(() => {
    function startDrag(sourceIndex: number) {
      const list = listRef.current;
      const layout = list?.getLayout(sourceIndex);
      const room = rooms[sourceIndex];
      if (!list || !layout || !room) return;
      const startTopPx = layout.y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
      activeDragRef.current = {
        rooms,
        room,
        sourceIndex,
        targetIndex: sourceIndex,
        startTopPx,
        heightPx: layout.height,
      };
      setDrag(activeDragRef.current);
      playHaptic('impact');
    }

    function endDrag(isCompleted: boolean) {
      const endedDrag = activeDragRef.current;
      activeDragRef.current = null;
      if (!endedDrag || !isCompleted || endedDrag.targetIndex === endedDrag.sourceIndex) {
        setDrag(null);
        return;
      }
      const { room, targetIndex } = endedDrag;
      void runWrite(() =>
        moveRoom(room.projectId, room.id, targetIndex).finally(() => setDrag(null)),
      );
    }

    return { fingerOffsetPx, startDrag, endDrag };
  }, [fingerOffsetPx, moveRoom, playHaptic, rooms, runWrite]);

  const isDragging = drag !== null;
  useEffect(() => {
    if (!isDragging) return;
    // A frame loop, because the list must keep scrolling while the finger rests at an edge.
    let frameId = requestAnimationFrame(function updateDrag() {
      frameId = requestAnimationFrame(updateDrag);
      const list = listRef.current;
      const activeDrag = activeDragRef.current;
      if (!list || !activeDrag) return;

      const centerPx = activeDrag.startTopPx + fingerOffsetPx.get() + activeDrag.heightPx / 2;
      const scrollOffsetPx = list.getAbsoluteLastScrollOffset();
      const stepPx = calculateScrollStep(centerPx, list.getWindowSize().height - obscuredHeightPx);
      if (stepPx !== 0)
        list.scrollToOffset({ offset: Math.max(0, scrollOffsetPx + stepPx), animated: false });

      const getRowTop = (rowIndex: number) =>
        (list.getLayout(rowIndex)?.y ?? 0) + list.getFirstItemOffset();
      const targetIndex = findRowIndex(
        centerPx + scrollOffsetPx,
        activeDrag.targetIndex,
        activeDrag.rooms.length,
        getRowTop,
      );
      if (targetIndex === activeDrag.targetIndex) return;
      activeDragRef.current = { ...activeDrag, targetIndex };
      setDrag(activeDragRef.current);
      playHaptic('selection');
    });
    return () => cancelAnimationFrame(frameId);
  }, [fingerOffsetPx, isDragging, obscuredHeightPx, playHaptic]);

  return { listRef, drag: drag?.rooms === rooms ? drag : null, controls };
}
