import { anchorViewport, type Size, type Viewport } from '@/lib/drawing/viewport';
import { calculateBounds } from '@/lib/geometry/outline';
import type { Vertex } from '@/types/room.types';

const GAP_PX = 11;
const MARGIN_PX = 16;

/** Centres the outlines in one row, all at the same scale. */
export function arrangeOutlines(
  outlines: readonly (readonly Vertex[])[],
  { widthPx, heightPx }: Size,
): { vertices: readonly Vertex[]; viewport: Viewport }[] {
  const items = outlines.map((vertices) => ({ vertices, ...calculateBounds(vertices) }));
  const totalGapPx = GAP_PX * (items.length - 1);
  const totalWidthMm = items.reduce((sum, { widthMm }) => sum + widthMm, 0);
  const pixelsPerMm = Math.min(
    (widthPx - 2 * MARGIN_PX - totalGapPx) / totalWidthMm,
    (heightPx - 2 * MARGIN_PX) / Math.max(...items.map(({ heightMm }) => heightMm)),
  );

  let leftPx = (widthPx - totalWidthMm * pixelsPerMm - totalGapPx) / 2;
  return items.map(({ vertices, minXMm, minYMm, widthMm, heightMm }) => {
    const leftCenter = { xMm: minXMm, yMm: minYMm + heightMm / 2 };
    const viewport = anchorViewport(pixelsPerMm, leftCenter, { xPx: leftPx, yPx: heightPx / 2 });
    leftPx += widthMm * pixelsPerMm + GAP_PX;
    return { vertices, viewport };
  });
}
