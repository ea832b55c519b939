import { G, Path } from 'react-native-svg';

import { usePalette } from '@/hooks/app/usePalette';
import { toScreenPoint, type Viewport } from '@/lib/drawing/viewport';
import { calculateWallPolygons } from '@/lib/geometry/wallPolygons';
import type { Vertex, WallSide } from '@/types/room.types';

/** Returns SVG path data for the closed outline through `vertices`. */
export function createOutlinePath(vertices: readonly Vertex[], viewport: Viewport): string {
  const points = vertices.map((vertex) => {
    const { xPx, yPx } = toScreenPoint(viewport, vertex);
    return `${xPx.toFixed(1)} ${yPx.toFixed(1)}`;
  });
  return points.length === 0 ? '' : `M${points.join('L')}Z`;
}

interface PlanShapeProps {
  vertices: readonly Vertex[];
  viewport: Viewport;
  walls?: readonly WallSide[];
  floorColor?: string;
  outlineWidthPx?: number;
}

/** A room's floor and its walls, to scale, as an SVG group. */
export function PlanShape({
  vertices,
  viewport,
  walls = [],
  floorColor,
  outlineWidthPx = 2,
}: PlanShapeProps) {
  const palette = usePalette();
  const wallPolygons = walls.length === 0 ? [] : calculateWallPolygons(vertices, walls);
  return (
    <G>
      <Path
        d={createOutlinePath(vertices, viewport)}
        fill={floorColor ?? palette.floor}
        stroke={palette.wall}
        strokeWidth={outlineWidthPx}
      />
      {wallPolygons.map((wall) => {
        const color = wall.type === 'shared' ? palette.sharedWall : palette.wall;
        return (
          <Path
            key={wall.sideIndex}
            d={createOutlinePath(wall.vertices, viewport)}
            fill={color}
            stroke={color}
            strokeWidth={outlineWidthPx}
            strokeLinejoin="round"
          />
        );
      })}
    </G>
  );
}
