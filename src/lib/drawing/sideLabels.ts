import { getCyclicItem } from '@/lib/geometry/cyclic';
import {
  calculateMidpoint,
  calculateOutwardNormals,
  getEdge,
  type Direction,
} from '@/lib/geometry/outline';
import { estimateLabelWidth, LABEL_HEIGHT_PX } from '@/lib/plan/dimensionLayout';

import { getActiveVertexIndex, getVisibleDrawing, type EditorState } from './editorState';
import { getSideLength, listSideIndexes } from './edits';
import type { LabelBox } from './hitTesting';
import {
  areBoxesOverlapping,
  isPointVisible,
  toScreenPoint,
  type Box,
  type Size,
} from './viewport';

export interface SideLabel extends LabelBox {
  text: string;
}

type LabelFormat = (sideIndex: number, lengthMm: number) => string;

/** A shorter side is labelled only while it is edited or has the selected vertex. */
const MIN_LABELLED_SIDE_PX = 30;
/** With more vertices in view, every side counts as short: no label would be legible. */
const MAX_LABELLED_VERTEX_COUNT = 100;
const HANDLE_SIZE_PX = 16;
/** Between a side and a label that does not fit on it. */
const LABEL_GAP_PX = 10;
const CANVAS_MARGIN_PX = 2;
const ENTRY_CONTROLS_WIDTH_PX = 54;

/** Returns the label outside its side and inside it, where that is still on the canvas. */
function listOffsetPlacements(
  label: SideLabel,
  normal: Direction,
  canvasSize: Size,
  sideMarginPx: number,
): SideLabel[] {
  const { center, widthPx, heightPx } = label;
  const offsetPx =
    (Math.abs(normal.x) * widthPx + Math.abs(normal.y) * heightPx) / 2 + LABEL_GAP_PX;
  return [offsetPx, -offsetPx]
    .map((distancePx) => ({
      xPx: center.xPx + normal.x * distancePx,
      yPx: center.yPx + normal.y * distancePx,
    }))
    .filter(
      ({ xPx, yPx }) =>
        Math.min(xPx, canvasSize.widthPx - xPx) >= widthPx / 2 + sideMarginPx &&
        Math.min(yPx, canvasSize.heightPx - yPx) >= heightPx / 2,
    )
    .map((offsetCenter) => ({ ...label, center: offsetCenter }));
}

function isSideActive(state: EditorState, sideIndex: number): boolean {
  const vertexIndex = getActiveVertexIndex(state);
  return (
    state.lengthEntry?.sideIndex === sideIndex ||
    vertexIndex === sideIndex ||
    vertexIndex === (sideIndex + 1) % state.history.present.vertices.length
  );
}

/** Returns a label at the midpoint of each side that is visible and long enough. */
function createCenteredLabels(
  state: EditorState,
  canvasSize: Size,
  minSidePx: number,
  formatLabel: LabelFormat,
): SideLabel[] {
  const { viewport, lengthEntry } = state;
  const drawing = getVisibleDrawing(state);
  return listSideIndexes(drawing).flatMap((sideIndex) => {
    // A label on the dashed closing edge would intercept the taps that add the next vertex.
    if (!drawing.isClosed && !lengthEntry && sideIndex === drawing.vertices.length - 1) return [];
    const lengthMm = getSideLength(drawing, sideIndex);
    const isShort = lengthMm * viewport.pixelsPerMm < minSidePx;
    if (isShort && !isSideActive(state, sideIndex)) return [];
    const midpoint = toScreenPoint(
      viewport,
      calculateMidpoint(getEdge(drawing.vertices, sideIndex)),
    );
    if (!isPointVisible(midpoint, canvasSize)) return [];

    const text = formatLabel(sideIndex, lengthMm);
    const widthPx = estimateLabelWidth(text);
    const minXPx = widthPx / 2 + CANVAS_MARGIN_PX;
    const xPx = Math.min(Math.max(midpoint.xPx, minXPx), canvasSize.widthPx - minXPx);
    return {
      sideIndex,
      text,
      center: { xPx, yPx: midpoint.yPx },
      widthPx,
      heightPx: LABEL_HEIGHT_PX,
    };
  });
}

/**
 * Places the labels that fit without covering a vertex or another label. Active sides go first,
 * then the labels that fit on their side, then those that fit only beside it.
 */
export function layoutSideLabels(state: EditorState, formatLabel: LabelFormat): SideLabel[] {
  const { viewport, canvasSize } = state;
  if (!canvasSize) return [];
  const { vertices } = getVisibleDrawing(state);
  const normals = calculateOutwardNormals(vertices);
  const handles = vertices
    .map((vertex) => toScreenPoint(viewport, vertex))
    .filter((center) => isPointVisible(center, canvasSize))
    .map((center) => ({ center, widthPx: HANDLE_SIZE_PX, heightPx: HANDLE_SIZE_PX }));
  const sideMarginPx = state.lengthEntry ? ENTRY_CONTROLS_WIDTH_PX : CANVAS_MARGIN_PX;

  const labels: SideLabel[] = [];
  const isClearOf = (boxes: readonly Box[], label: Box) =>
    !boxes.some((box) => areBoxesOverlapping(label, box));
  const isFree = (label: Box) => isClearOf(labels, label) && isClearOf(handles, label);

  const placeLabel = (label: SideLabel, canCoverVertex: boolean) => {
    const normal = getCyclicItem(normals, label.sideIndex);
    const offsetPlacements = listOffsetPlacements(label, normal, canvasSize, sideMarginPx);
    const placement =
      [label, ...offsetPlacements].find(isFree) ??
      [...offsetPlacements, label].find((box) => canCoverVertex && isClearOf(labels, box));
    if (placement) labels.push(placement);
  };

  const minSidePx = handles.length > MAX_LABELLED_VERTEX_COUNT ? Infinity : MIN_LABELLED_SIDE_PX;
  const centeredLabels = createCenteredLabels(state, canvasSize, minSidePx, formatLabel);
  const isActive = ({ sideIndex }: SideLabel) => isSideActive(state, sideIndex);
  const displacedLabels: SideLabel[] = [];
  for (const label of centeredLabels.filter(isActive)) placeLabel(label, true);
  for (const label of centeredLabels.filter((candidate) => !isActive(candidate))) {
    if (isFree(label)) labels.push(label);
    else displacedLabels.push(label);
  }
  for (const label of displacedLabels) placeLabel(label, false);
  return labels;
}
