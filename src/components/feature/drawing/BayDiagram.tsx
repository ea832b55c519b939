import { useTranslation } from 'react-i18next';
import { G } from 'react-native-svg';

import { DimensionLabel } from '@/components/shared/plan/DimensionLabel';
import { PlanShape } from '@/components/shared/plan/PlanShape';
import { PlanSurface } from '@/components/shared/plan/PlanSurface';
import { createBayDrawing } from '@/lib/drawing/templates';
import { fitViewport, toScreenPoint } from '@/lib/drawing/viewport';

/** Fixed proportions, so that every label fits whatever the user types. */
const DIAGRAM = createBayDrawing(
  { openingMm: 3200, frontMm: 1800, depthMm: 1400, cornerDistanceMm: 2300 },
  'm',
);
const VISIBLE_BOUNDS = { minXMm: 0, minYMm: -2000, widthMm: 6200, heightMm: 2600 };
const INSETS = { top: 6, right: 0, bottom: 6, left: 16 };
const LABELS = [
  { measurement: 'openingMm', center: { xMm: 3900, yMm: 300 }, lengthMm: 3200, angleDeg: 0 },
  { measurement: 'frontMm', center: { xMm: 3900, yMm: -1750 }, lengthMm: 1800, angleDeg: 0 },
  { measurement: 'depthMm', center: { xMm: 5850, yMm: -720 }, lengthMm: 1360, angleDeg: -90 },
  {
    measurement: 'cornerDistanceMm',
    center: { xMm: 1150, yMm: -350 },
    lengthMm: 2300,
    angleDeg: 0,
  },
] as const;

/** Shows where each measurement of a bay is taken. */
export function BayDiagram() {
  const { t } = useTranslation('drawing');
  return (
    <PlanSurface className="h-40 rounded-card" description={t('bay.description')}>
      {(size) => {
        const viewport = fitViewport(VISIBLE_BOUNDS, size, INSETS);
        return (
          <G>
            <PlanShape vertices={DIAGRAM.vertices} viewport={viewport} />
            {LABELS.map(({ measurement, center, lengthMm, angleDeg }) => (
              <DimensionLabel
                key={measurement}
                text={t(`bay.field.${measurement}`)}
                center={toScreenPoint(viewport, center)}
                angleDeg={angleDeg}
                lineLengthPx={lengthMm * viewport.pixelsPerMm}
              />
            ))}
          </G>
        );
      }}
    </PlanSurface>
  );
}
