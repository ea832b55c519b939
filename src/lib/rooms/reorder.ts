const SCROLL_ZONE_PX = 56;
const MAX_SCROLL_STEP_PX = 18;

/** The scroll distance for one frame, which grows as `positionPx` nears an end of the viewport. */
export function calculateScrollStep(positionPx: number, viewportHeightPx: number): number {
  const topDepthPx = Math.max(0, SCROLL_ZONE_PX - positionPx);
  const bottomDepthPx = Math.max(0, positionPx - viewportHeightPx + SCROLL_ZONE_PX);
  const depthFraction = Math.max(-1, Math.min(1, (bottomDepthPx - topDepthPx) / SCROLL_ZONE_PX));
  return Math.round(depthFraction * MAX_SCROLL_STEP_PX);
}

/** Walks from `startIndex` to the row that contains `positionPx`. Rows can differ in height. */
export function findRowIndex(
  positionPx: number,
  startIndex: number,
  rowCount: number,
  getRowTop: (rowIndex: number) => number,
): number {
  let rowIndex = startIndex;
  while (rowIndex > 0 && positionPx < getRowTop(rowIndex)) rowIndex -= 1;
  while (rowIndex < rowCount - 1 && positionPx >= getRowTop(rowIndex + 1)) rowIndex += 1;
  return rowIndex;
}

/** Returns -1 for a row that moves up to make space for the dragged row, 1 for down, else 0. */
export function getShiftDirection(
  rowIndex: number,
  sourceIndex: number,
  targetIndex: number,
): number {
  if (rowIndex > sourceIndex && rowIndex <= targetIndex) return -1;
  return rowIndex < sourceIndex && rowIndex >= targetIndex ? 1 : 0;
}
