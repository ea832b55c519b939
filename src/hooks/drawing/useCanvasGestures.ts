import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import {
  cancelGesture,
  cancelHold,
  finishDrag,
  releasePress,
  startDrag,
  startHold,
  updateDrag,
} from '@/lib/drawing/editorGestures';
import { panView, zoomView } from '@/lib/drawing/editorView';
import { findTouchTarget } from '@/lib/drawing/hitTesting';
import { layoutSideLabels } from '@/lib/drawing/sideLabels';
import type { ScreenPoint } from '@/lib/drawing/viewport';

import type { DrawingEditor } from './useDrawingEditor';
import { useLengthActions } from './useLengthActions';
import { useSideLabelFormat } from './useSideLabelFormat';

const HOLD_DURATION_MS = 450;
/** A finger that moves further is dragging, and no longer tapping or holding. */
const TOUCH_SLOP_PX = 8;

function getTouchPoint(event: { x: number; y: number }): ScreenPoint {
  return { xPx: event.x, yPx: event.y };
}

function createPanGesture({ dispatch, dispatchOnNextFrame }: DrawingEditor) {
  // A pan starts only after the slop, so the vertex is looked up where the finger first landed.
  const touch = { start: { xPx: 0, yPx: 0 } };
  return Gesture.Pan()
    .withTestId('canvas-pan')
    .runOnJS(true)
    .minDistance(TOUCH_SLOP_PX)
    .averageTouches(true)
    .onBegin((event) => {
      touch.start = getTouchPoint(event);
    })
    .onStart((event) => {
      if (event.numberOfPointers === 1) dispatch((state) => startDrag(state, touch.start));
    })
    .onChange((event) => {
      const change = { xPx: event.changeX, yPx: event.changeY };
      dispatchOnNextFrame((state) =>
        event.numberOfPointers > 1
          ? panView(cancelGesture(state), change)
          : updateDrag(state, getTouchPoint(event), change),
      );
    })
    .onEnd((_, isCompleted) => dispatch(isCompleted ? finishDrag : cancelGesture));
}

function createPinchGesture({ dispatchOnNextFrame }: DrawingEditor) {
  // Touch positions are relative to the canvas on every platform, which `focalX` is not.
  const touches = { center: { xPx: 0, yPx: 0 } };
  return Gesture.Pinch()
    .runOnJS(true)
    .onTouchesMove(({ allTouches: [first, second] }) => {
      if (!first || !second) return;
      touches.center = { xPx: (first.x + second.x) / 2, yPx: (first.y + second.y) / 2 };
    })
    .onChange(({ scaleChange }) =>
      dispatchOnNextFrame((state) => zoomView(state, scaleChange, touches.center)),
    );
}

/** The callbacks run on the JavaScript thread, where the editor state and the geometry are. */
function createCanvasGesture(editor: DrawingEditor, onRelease: (point: ScreenPoint) => void) {
  const tap = Gesture.Tap()
    .withTestId('canvas-tap')
    .runOnJS(true)
    .maxDistance(TOUCH_SLOP_PX)
    .onEnd((event, isCompleted) => {
      if (isCompleted) onRelease(getTouchPoint(event));
    });
  const hold = Gesture.LongPress()
    .withTestId('canvas-hold')
    .runOnJS(true)
    .minDuration(HOLD_DURATION_MS)
    .maxDistance(TOUCH_SLOP_PX)
    .onStart((event) => editor.dispatch((state) => startHold(state, getTouchPoint(event))))
    .onEnd((event, isCompleted) => {
      if (isCompleted) onRelease(getTouchPoint(event));
      else editor.dispatch(cancelHold);
    });
  return Gesture.Race(
    tap,
    Gesture.Simultaneous(hold, createPanGesture(editor), createPinchGesture(editor)),
  );
}

export function useCanvasGestures(editor: DrawingEditor) {
  const formatLabel = useSideLabelFormat(useStore(editor.store, (state) => state.unit));
  const { switchSide } = useLengthActions(editor);

  return useMemo(
    () =>
      createCanvasGesture(editor, (point) => {
        const state = editor.store.getState();
        const labels = layoutSideLabels(state, formatLabel);
        const target = findTouchTarget(state.history.present, state.viewport, labels, point);
        if (!state.lengthEntry) editor.dispatch((current) => releasePress(current, point, target));
        else if (target?.kind === 'side') switchSide(target.sideIndex);
      }),
    [editor, formatLabel, switchSide],
  );
}
