import type { Drawing } from '@/types/drawing.types';

import { toggleSnap } from './editorCommands';
import {
  cancelGesture,
  cancelHold,
  finishDrag,
  releasePress,
  startDrag,
  startHold,
  updateDrag,
} from './editorGestures';
import { createEditorState, getVisibleDrawing, type EditorState } from './editorState';
import { EMPTY_DRAWING } from './edits';
import { findTouchTarget } from './hitTesting';
import { createTemplateDrawing } from './templates';

/** The rectangle covers 250 by 200 pixels. */
const VIEWPORT = { pixelsPerMm: 0.05, origin: { xPx: 0, yPx: 0 } };
const RECTANGLE = createTemplateDrawing('rectangle', 'm');
const BOTTOM_RIGHT = { xPx: 250, yPx: 200 };
const CHANGE = { xPx: 10, yPx: 20 };

function buildState(drawing: Drawing = RECTANGLE): EditorState {
  return { ...createEditorState(drawing, 'm'), viewport: VIEWPORT };
}

function tapAt(state: EditorState, xPx: number, yPx: number): EditorState {
  const point = { xPx, yPx };
  return releasePress(state, point, findTouchTarget(state.history.present, VIEWPORT, [], point));
}

function dragCornerTo(state: EditorState, xPx: number, yPx: number): EditorState {
  return updateDrag(startDrag(state, BOTTOM_RIGHT), { xPx, yPx }, CHANGE);
}

describe('tap', () => {
  it('adds a snapped vertex to an open outline', () => {
    expect(tapAt(buildState(EMPTY_DRAWING), 52, 97).history.present.vertices).toEqual([
      { xMm: 1000, yMm: 2000 },
    ]);
  });

  it('adds the exact point with snapping off', () => {
    const state = tapAt(toggleSnap(buildState(EMPTY_DRAWING)), 52, 97);
    expect(state.history.present.vertices).toEqual([{ xMm: 1040, yMm: 1940 }]);
  });

  it('closes an open outline on its first vertex', () => {
    expect(tapAt(buildState({ ...RECTANGLE, isClosed: false }), 3, 3).history.present).toEqual(
      RECTANGLE,
    );
  });

  it('adds nothing far from the sides of a closed outline', () => {
    expect(tapAt(buildState(), 120, 100).history.present).toBe(RECTANGLE);
  });

  it('inserts a vertex into the side beside it', () => {
    expect(tapAt(buildState(), 100, -28).history.present.vertices[1]).toEqual({
      xMm: 2000,
      yMm: -500,
    });
  });

  it('opens the length entry on a side', () => {
    expect(tapAt(buildState(), 250, 100).lengthEntry).toMatchObject({
      sideIndex: 1,
      typedInput: null,
    });
  });
});

describe('drag', () => {
  it('shows the moved vertex before the drag ends', () => {
    expect(getVisibleDrawing(dragCornerTo(buildState(), 302, 248)).vertices[2]).toEqual({
      xMm: 6000,
      yMm: 5000,
    });
  });

  it('records many updates as one undo step', () => {
    const state = updateDrag(dragCornerTo(buildState(), 300, 250), { xPx: 350, yPx: 300 }, CHANGE);
    expect(finishDrag(state).history.past).toEqual([RECTANGLE]);
  });

  it('records nothing when the vertex returns to its start', () => {
    const state = updateDrag(dragCornerTo(buildState(), 300, 250), BOTTOM_RIGHT, CHANGE);
    expect(finishDrag(state).history.past).toEqual([]);
  });

  it('restores the vertex when it is cancelled', () => {
    expect(getVisibleDrawing(cancelGesture(dragCornerTo(buildState(), 300, 250)))).toBe(RECTANGLE);
  });

  it('pans when it starts away from every vertex', () => {
    const state = updateDrag(startDrag(buildState(), { xPx: 120, yPx: 100 }), BOTTOM_RIGHT, CHANGE);
    expect(state.viewport.origin).toEqual({ xPx: 10, yPx: 20 });
  });
});

describe('hold', () => {
  const heldState = startHold(buildState(), BOTTOM_RIGHT);

  it('keeps the vertex while the finger is down', () => {
    expect(getVisibleDrawing(heldState)).toBe(RECTANGLE);
  });

  it('deletes the vertex on release', () => {
    expect(tapAt(heldState, 250, 200).history.present.vertices).toHaveLength(3);
  });

  it('becomes a drag when the finger moves', () => {
    const state = finishDrag(cancelHold(dragCornerTo(heldState, 300, 250)));
    expect(state.history.present.vertices[2]).toEqual({ xMm: 6000, yMm: 5000 });
  });
});
