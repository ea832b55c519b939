import type { Bounds } from '@/lib/geometry/outline';
import type { Vertex } from '@/types/room.types';

export interface ScreenPoint {
  xPx: number;
  yPx: number;
}

export interface Size {
  widthPx: number;
  heightPx: number;
}

/** An axis-aligned rectangle on screen. */
export interface Box extends Size {
  center: ScreenPoint;
}

/** Margins in pixels. */
export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface Viewport {
  pixelsPerMm: number;
  /** Where the vertex (0, 0) is on screen. */
  origin: ScreenPoint;
}

/** The longest valid side is 100 px at the minimum, and 1 mm is 2 px at the maximum. */
const MIN_PIXELS_PER_MM = 0.0001;
const MAX_PIXELS_PER_MM = 2;

export function toScreenPoint({ pixelsPerMm, origin }: Viewport, vertex: Vertex): ScreenPoint {
  return { xPx: origin.xPx + vertex.xMm * pixelsPerMm, yPx: origin.yPx + vertex.yMm * pixelsPerMm };
}

export function toPlanPoint({ pixelsPerMm, origin }: Viewport, point: ScreenPoint): Vertex {
  return {
    xMm: (point.xPx - origin.xPx) / pixelsPerMm,
    yMm: (point.yPx - origin.yPx) / pixelsPerMm,
  };
}

/** Creates the viewport that shows `vertex` at `point`. */
export function anchorViewport(pixelsPerMm: number, vertex: Vertex, point: ScreenPoint): Viewport {
  return {
    pixelsPerMm,
    origin: {
      xPx: point.xPx - vertex.xMm * pixelsPerMm,
      yPx: point.yPx - vertex.yMm * pixelsPerMm,
    },
  };
}

export function calculateContentCenter(size: Size, insets: Insets): ScreenPoint {
  return {
    xPx: (insets.left + size.widthPx - insets.right) / 2,
    yPx: (insets.top + size.heightPx - insets.bottom) / 2,
  };
}

/** Centres `bounds` inside the insets, as large as it fits. */
export function fitViewport(bounds: Bounds, size: Size, insets: Insets): Viewport {
  // The minimums keep the scale positive and finite for an empty view or a single point.
  const pixelsPerMm = Math.min(
    Math.max(size.widthPx - insets.left - insets.right, 1) / Math.max(bounds.widthMm, 1),
    Math.max(size.heightPx - insets.top - insets.bottom, 1) / Math.max(bounds.heightMm, 1),
  );
  const center = {
    xMm: bounds.minXMm + bounds.widthMm / 2,
    yMm: bounds.minYMm + bounds.heightMm / 2,
  };
  return anchorViewport(pixelsPerMm, center, calculateContentCenter(size, insets));
}

export function panViewport(viewport: Viewport, offset: ScreenPoint): Viewport {
  const { origin } = viewport;
  return { ...viewport, origin: { xPx: origin.xPx + offset.xPx, yPx: origin.yPx + offset.yPx } };
}

/** Scales by `factor`, within the zoom limits, and keeps the plan under `focalPoint` in place. */
export function zoomViewport(
  viewport: Viewport,
  factor: number,
  focalPoint: ScreenPoint,
): Viewport {
  const pixelsPerMm = Math.min(
    Math.max(viewport.pixelsPerMm * factor, MIN_PIXELS_PER_MM),
    MAX_PIXELS_PER_MM,
  );
  return anchorViewport(pixelsPerMm, toPlanPoint(viewport, focalPoint), focalPoint);
}

/** A positive `marginPx` extends the view on every side, and a negative one shrinks it. */
export function isPointVisible(point: ScreenPoint, size: Size, marginPx = 0): boolean {
  return (
    point.xPx >= -marginPx &&
    point.yPx >= -marginPx &&
    point.xPx <= size.widthPx + marginPx &&
    point.yPx <= size.heightPx + marginPx
  );
}

export function areBoxesOverlapping(first: Box, second: Box): boolean {
  return (
    2 * Math.abs(first.center.xPx - second.center.xPx) < first.widthPx + second.widthPx &&
    2 * Math.abs(first.center.yPx - second.center.yPx) < first.heightPx + second.heightPx
  );
}
