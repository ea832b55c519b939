import { getCyclicItem } from '@/lib/geometry/cyclic';
import {
  calculateMidpoint,
  calculateOutwardNormals,
  getEdge,
  type Direction,
} from '@/lib/geometry/outline';
import { estimateLabelWidth, LABEL_HEIGHT_PX } from '@/lib/plan/dimensionLayout';

import { getVisibleDrawing, type EditorState } from './editorState';
import { getSideLength, listSideIndexes } from './edits';
import type { LabelBox } from './hitTesting';
import { isPointVisible, toScreenPoint, type ScreenPoint, type Size } from './viewport';

export interface SideLabel extends LabelBox {
  text: string;
}

type Box = Size & { center: ScreenPoint };

/** A shorter side is labelled only while it is edited or has the selected vertex. */
const MIN_LABELLED_SIDE_PX = 30;
const HANDLE_SIZE: Size = { widthPx: 16, heightPx: 16 };
/** Between a side and a label that does not fit on it. */
const LABEL_GAP_PX = 10;
const CANVAS_MARGIN_PX = 2;

function areBoxesOverlapping(first: Box, second: Box): boolean {
  return (
    2 * Math.abs(first.center.xPx - second.center.xPx) < first.widthPx + second.widthPx &&
    2 * Math.abs(first.center.yPx - second.center.yPx) < first.heightPx + second.heightPx
  );
}

/** Returns the label on its side, outside the side and inside it, each kept on the canvas. */
function listPlacements(label: SideLabel, normal: Direction, canvasSize: Size): SideLabel[] {
  const { center, widthPx, heightPx } = label;
  const offsetPx =
    (Math.abs(normal.x) * widthPx + Math.abs(normal.y) * heightPx) / 2 + LABEL_GAP_PX;
  const minXPx = widthPx / 2 + CANVAS_MARGIN_PX;
  return [0, offsetPx, -offsetPx].map((distancePx) => ({
    ...label,
    center: {
      xPx: Math.min(
        Math.max(center.xPx + normal.x * distancePx, minXPx),
        canvasSize.widthPx - minXPx,
      ),
      yPx: center.yPx + normal.y * distancePx,
    },
  }));
}

function isSideInFocus(state: EditorState, sideIndex: number): boolean {
  const endVertexIndex = (sideIndex + 1) % state.history.present.vertices.length;
  return (
    state.lengthEntry?.sideIndex === sideIndex ||
    state.selectedVertexIndex === sideIndex ||
    state.selectedVertexIndex === endVertexIndex
  );
}

/** Places the labels that fit without covering a vertex or another label. */
export function layoutSideLabels(
  state: EditorState,
  formatLabel: (sideIndex: number, lengthMm: number) => string,
): SideLabel[] {
  const { viewport, canvasSize, lengthEntry } = state;
  if (!canvasSize) return [];
  const drawing = getVisibleDrawing(state);
  const normals = calculateOutwardNormals(drawing.vertices);
  const handles = drawing.vertices.map((vertex) => ({
    ...HANDLE_SIZE,
    center: toScreenPoint(viewport, vertex),
  }));
  // A label on the dashed closing edge would catch the taps that add the next vertex.
  const sideIndexes = listSideIndexes(drawing).filter(
    (index) => drawing.isClosed || lengthEntry !== null || index < drawing.vertices.length - 1,
  );
  const focusedIndexes = sideIndexes.filter((index) => isSideInFocus(state, index));
  const longIndexes = sideIndexes.filter(
    (index) => getSideLength(drawing, index) * viewport.pixelsPerMm >= MIN_LABELLED_SIDE_PX,
  );

  const labels: SideLabel[] = [];
  for (const sideIndex of new Set([...focusedIndexes, ...longIndexes])) {
    const center = toScreenPoint(viewport, calculateMidpoint(getEdge(drawing.vertices, sideIndex)));
    if (!isPointVisible(center, canvasSize)) continue;
    const text = formatLabel(sideIndex, getSideLength(drawing, sideIndex));
    const label = {
      sideIndex,
      text,
      center,
      widthPx: estimateLabelWidth(text),
      heightPx: LABEL_HEIGHT_PX,
    };
    const placements = listPlacements(label, getCyclicItem(normals, sideIndex), canvasSize).filter(
      (placement) => !labels.some((other) => areBoxesOverlapping(placement, other)),
    );
    const placement =
      placements.find((box) => !handles.some((handle) => areBoxesOverlapping(box, handle))) ??
      (focusedIndexes.includes(sideIndex) ? placements.at(-1) : undefined);
    if (placement) labels.push(placement);
  }
  return labels;
}
