import type { RoomSummary } from '../shares/summary.schemas.js';

// Markers are drawn in pixels of a plan of this size, then scaled to the room's view box.
const PLAN_SIZE_PX = 200;
const MARKER_DIAMETER_PX = 20;

interface Point {
  x: number;
  y: number;
}

interface SideMarker extends Point {
  name: string;
  radiusPx: number;
  /** View box units per pixel. */
  scale: number;
}

/** Splits "A 20 ft" into the side's name and its length. */
export function parseSideLength(sideLength: string): { name: string; length: string } {
  const [name = ''] = sideLength.split(/\s/, 1);
  return { name, length: sideLength.slice(name.length).trim() };
}

function calculateMidpoints(outlinePoints: string): Point[] {
  const vertices = outlinePoints.split(' ').map((pair) => {
    const [x = 0, y = 0] = pair.split(',').map(Number);
    return { x, y };
  });
  return vertices.map((start, index) => {
    const end = vertices[(index + 1) % vertices.length] ?? start;
    return { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
  });
}

/** Puts each side's name at its midpoint, omitting markers that would overlap an earlier one. */
export function layOutSideMarkers(
  room: Pick<RoomSummary, 'sideLengths' | 'outlinePoints' | 'viewBox'>,
): SideMarker[] {
  const viewBoxSize = Math.max(...room.viewBox.split(' ').slice(2).map(Number));
  const scale = viewBoxSize / PLAN_SIZE_PX;
  const markers: SideMarker[] = [];

  for (const [sideIndex, { x, y }] of calculateMidpoints(room.outlinePoints).entries()) {
    const sideLength = room.sideLengths[sideIndex];
    if (sideLength === undefined) break;

    const isOverlapping = markers.some(
      (marker) => Math.hypot(marker.x - x, marker.y - y) < MARKER_DIAMETER_PX * scale,
    );
    if (isOverlapping) continue;

    const { name } = parseSideLength(sideLength);
    markers.push({ name, x, y, radiusPx: MARKER_DIAMETER_PX / 2, scale });
  }
  return markers;
}
