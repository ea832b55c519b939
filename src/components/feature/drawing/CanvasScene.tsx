import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { useStore } from 'zustand';

import { usePalette } from '@/hooks/app/usePalette';
import type { DrawingEditor } from '@/hooks/drawing/useDrawingEditor';
import { createGridPath, createGuidesPath } from '@/lib/drawing/canvasPaths';
import { getActiveVertex, getVisibleDrawing } from '@/lib/drawing/editorState';
import { getGridStep } from '@/lib/drawing/snapping';
import { toScreenPoint } from '@/lib/drawing/viewport';
import { findIntersectingEdges } from '@/lib/geometry/validation';

import { EditableOutline } from './EditableOutline';
import { SelectedHandle } from './SelectedHandle';
import { SideLabels } from './SideLabels';

const GUIDE_DASHES = [3, 4];

export function CanvasScene({ editor }: { editor: DrawingEditor }) {
  const palette = usePalette();
  const state = useStore(editor.store);
  const { canvasSize, viewport, unit, gesture, lengthEntry } = state;
  if (!canvasSize) return null;

  const drawing = getVisibleDrawing(state);
  const activeVertex = getActiveVertex(state);
  const crossingSideIndexes = findIntersectingEdges(drawing.vertices);
  return (
    <View className="pointer-events-none absolute inset-0">
      <Svg width={canvasSize.widthPx} height={canvasSize.heightPx}>
        <Path
          d={createGridPath(getGridStep(unit, viewport), viewport, canvasSize)}
          fill="none"
          stroke={palette.grid}
          strokeOpacity={0.5}
        />
        {gesture?.kind === 'drag' && (
          <Path
            d={createGuidesPath(drawing, gesture.vertexIndex, viewport, canvasSize)}
            fill="none"
            stroke={palette.accent}
            strokeDasharray={GUIDE_DASHES}
          />
        )}
        <EditableOutline
          drawing={drawing}
          viewport={viewport}
          canvasSize={canvasSize}
          crossingSideIndexes={crossingSideIndexes}
          editedSideIndex={lengthEntry?.sideIndex}
        />
        <SideLabels state={state} />
      </Svg>
      {activeVertex && (
        <SelectedHandle
          center={toScreenPoint(viewport, activeVertex)}
          color={
            gesture?.kind === 'hold' || crossingSideIndexes.length > 0
              ? palette.danger
              : palette.accent
          }
          isTouched={gesture !== null}
        />
      )}
    </View>
  );
}
