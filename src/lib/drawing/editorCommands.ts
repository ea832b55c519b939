import { getCyclicItem, wrapIndex } from '@/lib/geometry/cyclic';
import {
  calculateEdgeLength,
  calculateMidpoint,
  getEdge,
  getEdges,
  translateVertex,
  type Direction,
} from '@/lib/geometry/outline';
import type { Drawing } from '@/types/drawing.types';
import { MAX_VERTEX_COUNT, type Vertex } from '@/types/room.types';

import { commitDrawing, getActiveVertex, type EditorState } from './editorState';
import { fitView, revealSelectedVertex, updateView } from './editorView';
import {
  copyUniformWalls,
  deleteVertex,
  flipDrawing,
  insertVertex,
  moveVertex,
  rotateDrawing,
} from './edits';
import { redoHistory, undoHistory, type History } from './history';
import { getSideDirection } from './parallelSides';
import { getGridStep } from './snapping';
import { getBaseLength, RECTANGLE_VERTEX_COUNT } from './templates';

/** The length of a side that the Add button appends, in multiples of the base length. */
const APPENDED_SIDE_BASE_LENGTHS = 3;

/** Replaces the drawing with one that can have another size, and fits it to the canvas. */
function replaceDrawing(state: EditorState, drawing: Drawing): EditorState {
  return fitView(commitDrawing(state, drawing));
}

export function applyTemplate(state: EditorState, template: Drawing): EditorState {
  return replaceDrawing(state, copyUniformWalls(state.history.present, template));
}

export function rotateOutline(state: EditorState): EditorState {
  return replaceDrawing(state, rotateDrawing(state.history.present));
}

export function flipOutline(state: EditorState): EditorState {
  return replaceDrawing(state, flipDrawing(state.history.present));
}

function restoreHistory(state: EditorState, history: History<Drawing>): EditorState {
  return updateView({ ...state, history, selectedVertexIndex: null, gesture: null });
}

export function undoEdit(state: EditorState): EditorState {
  return restoreHistory(state, undoHistory(state.history));
}

export function redoEdit(state: EditorState): EditorState {
  return restoreHistory(state, redoHistory(state.history));
}

export function toggleSnap(state: EditorState): EditorState {
  return { ...state, isSnapEnabled: !state.isSnapEnabled };
}

export function selectNextVertex(state: EditorState): EditorState {
  const vertexCount = state.history.present.vertices.length;
  const selectedVertexIndex = wrapIndex((state.selectedVertexIndex ?? -1) + 1, vertexCount);
  return revealSelectedVertex({ ...state, selectedVertexIndex });
}

export function clearSelection(state: EditorState): EditorState {
  return { ...state, selectedVertexIndex: null };
}

/** Moves the selected vertex by one grid step. */
export function nudgeSelectedVertex(state: EditorState, direction: Direction): EditorState {
  const { history, selectedVertexIndex, unit, viewport } = state;
  const vertex = getActiveVertex(state);
  if (!vertex || selectedVertexIndex === null) return state;
  const position = translateVertex(vertex, direction, getGridStep(unit, viewport));
  const drawing = moveVertex(history.present, selectedVertexIndex, position);
  return revealSelectedVertex(commitDrawing(state, drawing, selectedVertexIndex));
}

export function canAddVertex(state: EditorState): boolean {
  return state.history.present.vertices.length < MAX_VERTEX_COUNT;
}

/** Splits a side at `position`, and selects the new vertex. */
export function splitSide(state: EditorState, sideIndex: number, position: Vertex): EditorState {
  if (!canAddVertex(state)) return state;
  const vertexIndex = sideIndex + 1;
  return commitDrawing(
    state,
    insertVertex(state.history.present, vertexIndex, position),
    vertexIndex,
  );
}

export function appendVertex(state: EditorState, position: Vertex): EditorState {
  if (!canAddVertex(state)) return state;
  const drawing = state.history.present;
  return commitDrawing(state, insertVertex(drawing, drawing.vertices.length, position));
}

/** Continues an open outline with a right turn. */
function appendRightTurn(state: EditorState): EditorState {
  const drawing = state.history.present;
  const vertexCount = drawing.vertices.length;
  if (vertexCount === 0) return appendVertex(state, { xMm: 0, yMm: 0 });
  const heading = vertexCount === 1 ? { x: 0, y: -1 } : getSideDirection(drawing, vertexCount - 2);
  const lengthMm = APPENDED_SIDE_BASE_LENGTHS * getBaseLength(state.unit);
  const position = translateVertex(
    getCyclicItem(drawing.vertices, -1),
    { x: -heading.y, y: heading.x },
    lengthMm,
  );
  return fitView(appendVertex(state, position));
}

/** Splits the side after the selected vertex, or else the longest side, at its midpoint. */
export function addVertex(state: EditorState): EditorState {
  const { vertices, isClosed } = state.history.present;
  if (!isClosed && vertices.length < RECTANGLE_VERTEX_COUNT) return appendRightTurn(state);
  const lengthsMm = getEdges(vertices).map(calculateEdgeLength);
  const sideIndex = state.selectedVertexIndex ?? lengthsMm.indexOf(Math.max(...lengthsMm));
  return revealSelectedVertex(
    splitSide(state, sideIndex, calculateMidpoint(getEdge(vertices, sideIndex))),
  );
}

export function deleteSelectedVertex(state: EditorState): EditorState {
  if (state.selectedVertexIndex === null) return state;
  return commitDrawing(state, deleteVertex(state.history.present, state.selectedVertexIndex));
}
