import { G, Path, Text } from 'react-native-svg';

import { usePalette } from '@/hooks/app/usePalette';
import { createOutlinePath } from '@/lib/drawing/canvasPaths';
import { fitViewport, toScreenPoint, type Size, type Viewport } from '@/lib/drawing/viewport';
import { calculateBounds, findLabelPoint, getEdge } from '@/lib/geometry/outline';
import { calculateWallPolygons } from '@/lib/geometry/wallPolygons';
import { getEffectiveThicknesses } from '@/lib/geometry/walls';
import {
  LABEL_MARGIN_PX,
  positionDimensions,
  selectFittingDimensions,
  type Dimension,
} from '@/lib/plan/dimensionLayout';
import { FONT_FAMILIES } from '@/theme/tokens';
import type { Vertex, WallSide } from '@/types/room.types';

import { DimensionLabel } from './DimensionLabel';
import { PlanShape } from './PlanShape';

const UNLABELLED_MARGIN_PX = 14;
const CAPTION_CHARACTER_WIDTH_PX = 12.5;
const MIN_CAPTION_WIDTH_PX = 64;

interface Caption {
  value: string;
  unit: string;
}

interface DimensionedPlanProps {
  size: Size;
  vertices: readonly Vertex[];
  walls: readonly WallSide[];
  dimensions: readonly Dimension[];
  /** Drawn inside the room when it fits. */
  caption?: Caption;
}

function PlanCaption({
  value,
  unit,
  vertices,
  viewport,
}: Caption & { vertices: readonly Vertex[]; viewport: Viewport }) {
  const palette = usePalette();
  const { point, clearanceMm } = findLabelPoint(vertices);
  const widthPx = Math.max(value.length * CAPTION_CHARACTER_WIDTH_PX, MIN_CAPTION_WIDTH_PX);
  if (2 * clearanceMm * viewport.pixelsPerMm < widthPx) return null;
  const { xPx, yPx } = toScreenPoint(viewport, point);
  const textProps = { x: xPx, textAnchor: 'middle', fill: palette.foreground } as const;
  return (
    <G>
      <Text {...textProps} y={yPx} fontFamily={FONT_FAMILIES.bold} fontSize={20}>
        {value}
      </Text>
      <Text {...textProps} y={yPx + 18} fontFamily={FONT_FAMILIES.semibold} fontSize={12}>
        {unit}
      </Text>
    </G>
  );
}

/** A room fitted to `size`, with dimension lines, as an SVG group. */
export function DimensionedPlan({
  size,
  vertices,
  walls,
  dimensions,
  caption,
}: DimensionedPlanProps) {
  const palette = usePalette();
  // A length and a width go above and to the left, where they always fit.
  const isEverySideLabelled = dimensions.length === vertices.length;
  const wallVertices = calculateWallPolygons(vertices, walls).flatMap((wall) => wall.vertices);
  const viewport = fitViewport(calculateBounds([...vertices, ...wallVertices]), size, {
    top: LABEL_MARGIN_PX,
    right: LABEL_MARGIN_PX,
    bottom: isEverySideLabelled ? LABEL_MARGIN_PX : UNLABELLED_MARGIN_PX,
    left: LABEL_MARGIN_PX,
  });
  const thicknessesMm = getEffectiveThicknesses(walls, vertices.length);
  const positioned = positionDimensions(dimensions, vertices, thicknessesMm, viewport);
  const labels = isEverySideLabelled ? selectFittingDimensions(positioned) : positioned;
  const activeDimension = dimensions.find(({ isActive }) => isActive);
  const activeEdge = activeDimension && getEdge(vertices, activeDimension.sideIndex);

  return (
    <G>
      <PlanShape vertices={vertices} walls={walls} viewport={viewport} />
      {activeEdge && (
        <Path
          d={createOutlinePath([activeEdge.start, activeEdge.end], viewport)}
          stroke={palette.accent}
          strokeWidth={5}
          strokeLinejoin="round"
        />
      )}
      {caption && <PlanCaption {...caption} vertices={vertices} viewport={viewport} />}
      {labels.map(({ sideIndex, text, shortText, center, angleDeg, edgeLengthPx, isActive }) => (
        <DimensionLabel
          key={sideIndex}
          text={text}
          center={center}
          angleDeg={angleDeg}
          lineLengthPx={text === shortText ? undefined : edgeLengthPx}
          variant={isActive ? 'active' : 'plain'}
        />
      ))}
    </G>
  );
}
