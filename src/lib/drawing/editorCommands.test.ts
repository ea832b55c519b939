import type { Drawing } from '@/types/drawing.types';
import { buildVertices } from '@dev/testing/builders';

import { addVertex, nudgeSelectedVertex, selectNextVertex, undoEdit } from './editorCommands';
import { createEditorState, getActiveVertex, type EditorState } from './editorState';
import { panView, resizeCanvas, zoomView } from './editorView';
import { EMPTY_DRAWING } from './edits';
import { openLengthEntry } from './lengthEntry';
import { createTemplateDrawing } from './templates';

function buildState(drawing: Drawing = createTemplateDrawing('lShape', 'm')): EditorState {
  return resizeCanvas(createEditorState(drawing, 'm'), { widthPx: 400, heightPx: 620 });
}

describe('addVertex', () => {
  it('splits the longest side when no vertex is selected', () => {
    expect(getActiveVertex(addVertex(buildState()))).toEqual({ xMm: 3000, yMm: 0 });
  });

  it('splits the side after the selected vertex', () => {
    const state = addVertex({ ...buildState(), selectedVertexIndex: 5 });
    expect(getActiveVertex(state)).toEqual({ xMm: 0, yMm: 2000 });
  });

  it('builds a square on a blank canvas', () => {
    const state = addVertex(addVertex(addVertex(addVertex(buildState(EMPTY_DRAWING)))));
    // prettier-ignore
    const expected = buildVertices([[0, 0], [3000, 0], [3000, 3000], [0, 3000]]);
    expect(state.history.present.vertices).toEqual(expected);
  });

  it('stops at 500 vertices', () => {
    const vertices = Array.from({ length: 500 }, (_, index) => ({ xMm: index, yMm: index ** 2 }));
    const state = addVertex(buildState({ ...EMPTY_DRAWING, vertices, isClosed: true }));
    expect(state.history.present.vertices).toHaveLength(500);
  });
});

it('nudges the selected vertex by one grid step', () => {
  const state = nudgeSelectedVertex(selectNextVertex(buildState()), { x: 0, y: -1 });
  expect(getActiveVertex(state)).toEqual({ xMm: 0, yMm: -500 });
});

it('clears the selection on undo, because the vertex may no longer exist', () => {
  expect(undoEdit(addVertex(buildState())).selectedVertexIndex).toBeNull();
});

describe('view', () => {
  const SMALL_SIZE = { widthPx: 250, heightPx: 620 };

  it('refits the outline when the canvas shrinks', () => {
    expect(resizeCanvas(buildState(), SMALL_SIZE).viewport.pixelsPerMm).toBe(0.025);
  });

  it('keeps a manual zoom when the canvas shrinks', () => {
    expect(resizeCanvas(zoomView(buildState(), 4), SMALL_SIZE).viewport.pixelsPerMm).toBe(0.2);
  });

  it('keeps a zoom on a detail when the length entry opens', () => {
    expect(openLengthEntry(zoomView(buildState(), 4), 2).viewport.pixelsPerMm).toBe(0.2);
  });

  it('centres a selected vertex that is off the canvas', () => {
    const state = selectNextVertex(panView(buildState(), { xPx: -900, yPx: 0 }));
    expect(state.viewport.origin).toEqual({ xPx: 200, yPx: 296 });
  });
});
