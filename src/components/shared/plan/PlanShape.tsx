import { G, Path } from 'react-native-svg';

import { usePalette } from '@/hooks/app/usePalette';
import { createOutlinePath } from '@/lib/drawing/canvasPaths';
import type { Viewport } from '@/lib/drawing/viewport';
import { calculateWallPolygons } from '@/lib/geometry/wallPolygons';
import type { Vertex, WallSide } from '@/types/room.types';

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
