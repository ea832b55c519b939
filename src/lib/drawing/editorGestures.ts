import { getCyclicItem } from '@/lib/geometry/cyclic';
import { calculateDistance } from '@/lib/geometry/outline';
import type { Drawing } from '@/types/drawing.types';
import { MIN_VERTEX_COUNT, type Vertex } from '@/types/room.types';

import { appendVertex, clearSelection, splitSide } from './editorCommands';
import { commitDrawing, type EditorState } from './editorState';
import { panView } from './editorView';
import { deleteVertex, moveVertex, roundVertex } from './edits';
import { findTouchedVertex, type TouchTarget } from './hitTesting';
import { openLengthEntry } from './lengthEntry';
import { snapVertex } from './snapping';
import { toPlanPoint, toScreenPoint, type ScreenPoint } from './viewport';

/** Converts a touch to a vertex whose neighbours will be the vertices at `neighbourIndexes`. */
function placeVertex(state: EditorState, point: ScreenPoint, neighbourIndexes: number[]): Vertex {
  const { vertices } = state.history.present;
  const position = toPlanPoint(state.viewport, point);
  if (!state.isSnapEnabled) return roundVertex(position);
  const neighbours =
    vertices.length > 0 ? neighbourIndexes.map((index) => getCyclicItem(vertices, index)) : [];
  return snapVertex(position, neighbours, state.unit, state.viewport);
}

function tapVertex(state: EditorState, vertexIndex: number): EditorState {
  const drawing = state.history.present;
  if (!drawing.isClosed && vertexIndex === 0 && drawing.vertices.length >= MIN_VERTEX_COUNT) {
    return commitDrawing(state, { ...drawing, isClosed: true });
  }
  return { ...state, selectedVertexIndex: vertexIndex };
}

/** Handles a finger that lifts without having moved: a tap, or the end of a hold. */
export function releasePress(
  state: EditorState,
  point: ScreenPoint,
  target: TouchTarget | null,
): EditorState {
  if (state.gesture?.kind === 'hold') {
    return commitDrawing(state, deleteVertex(state.history.present, state.gesture.vertexIndex));
  }
  if (target?.kind === 'vertex') return tapVertex(state, target.vertexIndex);
  if (target?.kind === 'side') return openLengthEntry(state, target.sideIndex);
  if (!state.history.present.isClosed) {
    return appendVertex({ ...state, viewTarget: null }, placeVertex(state, point, [-1, 0]));
  }
  if (!target || state.selectedVertexIndex !== null) return clearSelection(state);
  const { sideIndex } = target;
  return splitSide(state, sideIndex, placeVertex(state, point, [sideIndex, sideIndex + 1]));
}

function findGrabbedVertex(state: EditorState, point: ScreenPoint): number | null {
  return state.lengthEntry ? null : findTouchedVertex(state.history.present, state.viewport, point);
}

export function startHold(state: EditorState, point: ScreenPoint): EditorState {
  const vertexIndex = findGrabbedVertex(state, point);
  if (vertexIndex === null || state.gesture) return state;
  return { ...state, gesture: { kind: 'hold', vertexIndex } };
}

export function cancelHold(state: EditorState): EditorState {
  return state.gesture?.kind === 'hold' ? cancelGesture(state) : state;
}

/** Starts to drag the vertex under `touchStart`, which replaces a hold. Elsewhere the drag pans. */
export function startDrag(state: EditorState, touchStart: ScreenPoint): EditorState {
  const vertexIndex = findGrabbedVertex(state, touchStart);
  if (vertexIndex === null) return state;
  const preview = state.history.present;
  return {
    ...state,
    viewTarget: null,
    gesture: { kind: 'drag', vertexIndex, touchStart, preview },
  };
}

/** `change` is the movement since the previous update. */
export function updateDrag(
  state: EditorState,
  point: ScreenPoint,
  change: ScreenPoint,
): EditorState {
  const { gesture, history } = state;
  if (gesture?.kind !== 'drag') return panView(state, change);
  const { vertexIndex } = gesture;

  // The vertex keeps its offset from the finger, so that it does not jump when the drag starts.
  const start = toScreenPoint(state.viewport, getCyclicItem(history.present.vertices, vertexIndex));
  const target = {
    xPx: start.xPx + point.xPx - gesture.touchStart.xPx,
    yPx: start.yPx + point.yPx - gesture.touchStart.yPx,
  };
  const position = placeVertex(state, target, [vertexIndex - 1, vertexIndex + 1]);
  if (hasVertexAt(gesture.preview, vertexIndex, position)) return state;
  return {
    ...state,
    gesture: { ...gesture, preview: moveVertex(history.present, vertexIndex, position) },
  };
}

function hasVertexAt(drawing: Drawing, vertexIndex: number, position: Vertex): boolean {
  return calculateDistance(getCyclicItem(drawing.vertices, vertexIndex), position) === 0;
}

/** Records the whole drag as one undo step, unless the vertex is back where it started. */
export function finishDrag(state: EditorState): EditorState {
  const { gesture, history } = state;
  if (gesture?.kind !== 'drag') return state;
  const { vertexIndex } = gesture;
  const startPosition = getCyclicItem(history.present.vertices, vertexIndex);
  if (hasVertexAt(gesture.preview, vertexIndex, startPosition)) return cancelGesture(state);
  return commitDrawing(state, gesture.preview, vertexIndex);
}

export function cancelGesture(state: EditorState): EditorState {
  return state.gesture ? { ...state, gesture: null } : state;
}
