import { calculateBounds, calculateMidpoint, getEdge, type Bounds } from '@/lib/geometry/outline';
import type { Vertex } from '@/types/room.types';

import { getActiveVertex, type EditorState } from './editorState';
import { createTemplateDrawing } from './templates';
import {
  anchorViewport,
  calculateContentCenter,
  fitViewport,
  isPointVisible,
  panViewport,
  toScreenPoint,
  zoomViewport,
  type Insets,
  type ScreenPoint,
  type Size,
} from './viewport';

/** Space for the readout, the two rows of controls, and the labels of the outermost sides. */
const CANVAS_INSETS: Insets = { top: 104, right: 50, bottom: 132, left: 50 };
/** During length entry the only controls are at the left and right edges. */
const LENGTH_ENTRY_INSETS: Insets = { top: 24, right: 68, bottom: 24, left: 68 };

function getInsets(state: EditorState): Insets {
  return state.lengthEntry ? LENGTH_ENTRY_INSETS : CANVAS_INSETS;
}

/** The bounds of an open outline are at least a template's, so that further vertices fit in view. */
function calculateViewBounds({ history: { present }, unit }: EditorState): Bounds {
  const bounds = calculateBounds(present.vertices);
  if (present.isClosed) return bounds;
  const templateBounds = calculateBounds(createTemplateDrawing('lShape', unit).vertices);
  const widthMm = Math.max(bounds.widthMm, templateBounds.widthMm);
  const heightMm = Math.max(bounds.heightMm, templateBounds.heightMm);
  return {
    minXMm: bounds.minXMm - (widthMm - bounds.widthMm) / 2,
    minYMm: bounds.minYMm - (heightMm - bounds.heightMm) / 2,
    widthMm,
    heightMm,
  };
}

function centerView(state: EditorState, canvasSize: Size, vertex: Vertex): EditorState {
  const center = calculateContentCenter(canvasSize, getInsets(state));
  return { ...state, viewport: anchorViewport(state.viewport.pixelsPerMm, vertex, center) };
}

/** Moves the viewport to the state's `viewTarget`. */
export function updateView(state: EditorState): EditorState {
  const { canvasSize, viewTarget, lengthEntry, history } = state;
  if (canvasSize && viewTarget === 'outline') {
    return {
      ...state,
      viewport: fitViewport(calculateViewBounds(state), canvasSize, getInsets(state)),
    };
  }
  if (canvasSize && viewTarget === 'editedSide' && lengthEntry) {
    const edge = getEdge(history.present.vertices, lengthEntry.sideIndex);
    return centerView(state, canvasSize, calculateMidpoint(edge));
  }
  return state;
}

export function resizeCanvas(state: EditorState, canvasSize: Size): EditorState {
  return updateView({ ...state, canvasSize });
}

export function fitView(state: EditorState): EditorState {
  return updateView({ ...state, viewTarget: 'outline' });
}

export function panView(state: EditorState, offset: ScreenPoint): EditorState {
  return { ...state, viewTarget: null, viewport: panViewport(state.viewport, offset) };
}

/** Without a `focalPoint`, zooms around the selected vertex or else the centre of the canvas. */
export function zoomView(
  state: EditorState,
  factor: number,
  focalPoint?: ScreenPoint,
): EditorState {
  const { canvasSize, viewport } = state;
  if (!canvasSize) return state;
  const vertex = getActiveVertex(state);
  const defaultPoint = vertex
    ? toScreenPoint(viewport, vertex)
    : calculateContentCenter(canvasSize, getInsets(state));
  return {
    ...state,
    viewTarget: null,
    viewport: zoomViewport(viewport, factor, focalPoint ?? defaultPoint),
  };
}

export function isOutlineVisible({ history, viewport, canvasSize }: EditorState): boolean {
  return history.present.vertices.every(
    (vertex) => !canvasSize || isPointVisible(toScreenPoint(viewport, vertex), canvasSize),
  );
}

/** Centres the selected vertex if it is off the canvas. */
export function revealSelectedVertex(state: EditorState): EditorState {
  const { canvasSize, viewport } = state;
  const vertex = getActiveVertex(state);
  if (!vertex || !canvasSize || isPointVisible(toScreenPoint(viewport, vertex), canvasSize))
    return state;
  return centerView({ ...state, viewTarget: null }, canvasSize, vertex);
}
