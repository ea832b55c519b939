import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useFormatter } from '@/hooks/app/useAppContext';
import { getSideLetter } from '@/lib/format/sideLetter';
import { calculateEdgeLength, getEdge, getOutline } from '@/lib/geometry/outline';
import { RECTANGLE_SIDE_INDEXES } from '@/lib/rooms/rectangle';
import type { RoomShape, WallSide } from '@/types/room.types';
import type { Unit } from '@/types/value.types';

import { DimensionedPlan } from './DimensionedPlan';
import { PlanSurface } from './PlanSurface';

interface RoomVisualizerProps {
  /** Null while the measurements are incomplete. */
  shape: RoomShape | null;
  unit: Unit;
  heightPx: number;
  walls?: readonly WallSide[];
  activeSideIndex?: number | null;
  /** Labels every side, with its letter. */
  hasSideLetters?: boolean;
  caption?: { value: string; unit: string };
}

export function RoomVisualizer({
  shape,
  unit,
  heightPx,
  walls = [],
  activeSideIndex,
  hasSideLetters = false,
  caption,
}: RoomVisualizerProps) {
  const { t } = useTranslation();
  const { formatLength, formatDimensions } = useFormatter();

  if (!shape) {
    return (
      <View className="items-center justify-center p-3" style={{ height: heightPx }}>
        <PlanSurface className="absolute inset-0 rounded-card" />
        <View className="max-h-32 w-3/4 flex-1 justify-center rounded-md border-2 border-dashed border-grid bg-surface px-3">
          <AppText variant="small" tone="muted" className="text-center">
            {t('plan.empty')}
          </AppText>
        </View>
      </View>
    );
  }

  const vertices = getOutline(shape);
  const sideIndexes =
    shape.shapeKind === 'rect' && !hasSideLetters
      ? Object.values(RECTANGLE_SIDE_INDEXES)
      : [...vertices.keys()];
  const dimensions = sideIndexes.map((sideIndex) => {
    const length = formatLength(calculateEdgeLength(getEdge(vertices, sideIndex)), unit);
    const isActive = sideIndex === activeSideIndex;
    if (!hasSideLetters) return { sideIndex, isActive, text: length };
    const letter = getSideLetter(sideIndex);
    return { sideIndex, isActive, text: `${letter} · ${length}`, shortText: letter };
  });

  return (
    <View style={{ height: heightPx }}>
      <PlanSurface
        className="flex-1 rounded-card"
        description={t('plan.description', { dimensions: formatDimensions(shape, unit) })}
      >
        {(size) => (
          <DimensionedPlan
            size={size}
            vertices={vertices}
            walls={walls}
            dimensions={dimensions}
            caption={caption}
          />
        )}
      </PlanSurface>
    </View>
  );
}
