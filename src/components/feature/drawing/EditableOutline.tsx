import { G, Path } from 'react-native-svg';

import { PlanShape } from '@/components/shared/plan/PlanShape';
import { usePalette } from '@/hooks/app/usePalette';
import { createHandlesPath, createSidesPath } from '@/lib/drawing/canvasPaths';
import { listSideIndexes } from '@/lib/drawing/edits';
import type { Size, Viewport } from '@/lib/drawing/viewport';
import type { Drawing } from '@/types/drawing.types';

const CLOSING_EDGE_DASHES = [6, 8];

interface EditableOutlineProps {
  drawing: Drawing;
  viewport: Viewport;
  canvasSize: Size;
  crossingSideIndexes: readonly number[];
  editedSideIndex: number | undefined;
}

/** The floor, the sides and the vertex handles, as an SVG group. */
export function EditableOutline({
  drawing,
  viewport,
  canvasSize,
  crossingSideIndexes,
  editedSideIndex,
}: EditableOutlineProps) {
  const palette = usePalette();
  const crossingSides = new Set(crossingSideIndexes);
  const closingSideIndex = drawing.vertices.length - 1;
  const isDashed = (sideIndex: number) => !drawing.isClosed && sideIndex === closingSideIndex;
  const createPath = (isIncluded: (sideIndex: number) => boolean) =>
    createSidesPath(drawing, listSideIndexes(drawing).filter(isIncluded), viewport);

  return (
    <G>
      <G fillOpacity={0.85}>
        <PlanShape
          vertices={drawing.vertices}
          viewport={viewport}
          floorColor={crossingSides.size > 0 ? palette.dangerSurface : palette.floor}
          outlineWidthPx={0}
        />
      </G>
      <G fill="none" stroke={palette.accent} strokeWidth={3} strokeLinecap="round">
        <Path d={createPath((index) => !isDashed(index) && !crossingSides.has(index))} />
        <Path
          testID="closing-edge"
          d={createPath(isDashed)}
          stroke={crossingSides.has(closingSideIndex) ? palette.danger : palette.accent}
          strokeWidth={2}
          strokeDasharray={CLOSING_EDGE_DASHES}
        />
        <Path
          testID="crossing-sides"
          d={createPath((index) => !isDashed(index) && crossingSides.has(index))}
          stroke={palette.danger}
          strokeWidth={4}
        />
        <Path d={createPath((index) => index === editedSideIndex)} strokeWidth={6} />
        <Path
          testID="vertex-handles"
          d={createHandlesPath(drawing, viewport, canvasSize)}
          fill={palette.card}
          strokeWidth={2.5}
        />
      </G>
    </G>
  );
}
