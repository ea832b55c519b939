import type { Drawing } from '@/types/drawing.types';
import type { LengthInput } from '@/types/input.types';
import type { Vertex } from '@/types/room.types';
import type { Unit } from '@/types/value.types';

import { createHistory, pushHistory, type History } from './history';
import type { ScreenPoint, Size, Viewport } from './viewport';

/** A finger on a vertex. Releasing a hold deletes the vertex, and releasing a drag moves it. */
type VertexGesture =
  | { kind: 'hold'; vertexIndex: number }
  | { kind: 'drag'; vertexIndex: number; touchStart: ScreenPoint; preview: Drawing };

export interface LengthEntry {
  sideIndex: number;
  /** Null while the field is blank. */
  typedInput: LengthInput | null;
  /** True after an attempt to apply `typedInput` failed. */
  isRejected: boolean;
}

export interface EditorState {
  unit: Unit;
  history: History<Drawing>;
  /** Null until the canvas is measured. */
  canvasSize: Size | null;
  viewport: Viewport;
  /** What the viewport follows when the canvas or the drawing changes. Null keeps it fixed. */
  viewTarget: 'outline' | 'editedSide' | null;
  isSnapEnabled: boolean;
  selectedVertexIndex: number | null;
  gesture: VertexGesture | null;
  lengthEntry: LengthEntry | null;
}

export type EditorTransition = (state: EditorState) => EditorState;

export function createEditorState(drawing: Drawing, unit: Unit): EditorState {
  return {
    unit,
    history: createHistory(drawing),
    canvasSize: null,
    viewport: { pixelsPerMm: 1, origin: { xPx: 0, yPx: 0 } },
    viewTarget: 'outline',
    isSnapEnabled: true,
    selectedVertexIndex: null,
    gesture: null,
    lengthEntry: null,
  };
}

/** The drawing on screen. During a drag it is ahead of the history. */
export function getVisibleDrawing({ gesture, history }: EditorState): Drawing {
  return gesture?.kind === 'drag' ? gesture.preview : history.present;
}

/** The vertex under the finger, or else the selected one. */
export function getActiveVertexIndex(state: EditorState): number | null {
  return state.gesture?.vertexIndex ?? state.selectedVertexIndex;
}

export function getActiveVertex(state: EditorState): Vertex | undefined {
  const vertexIndex = getActiveVertexIndex(state);
  return vertexIndex === null ? undefined : getVisibleDrawing(state).vertices[vertexIndex];
}

/** Records `drawing` as one undo step. */
export function commitDrawing(
  state: EditorState,
  drawing: Drawing,
  selectedVertexIndex: number | null = null,
): EditorState {
  return {
    ...state,
    history: pushHistory(state.history, drawing),
    selectedVertexIndex,
    gesture: null,
  };
}
