import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { G } from 'react-native-svg';

import { DimensionedPlan } from '@/components/shared/plan/DimensionedPlan';
import { DimensionLabel } from '@/components/shared/plan/DimensionLabel';
import { PlanSurface } from '@/components/shared/plan/PlanSurface';
import { StatusMessage } from '@/components/shared/StatusMessage';
import { Button } from '@/components/ui/Button';
import { useFormatter } from '@/hooks/app/useAppContext';
import { useIsShortScreen } from '@/hooks/app/useScreenSize';
import { useSettings } from '@/hooks/settings/useSettings';
import { isImperialUnit, MM_PER_UNIT } from '@/lib/units/units';

/** An L-shape on a grid whose step is 2 ft or 0.5 m. */
// prettier-ignore
const OUTLINE_STEPS = [[0, 0], [10, 0], [10, 5], [6, 5], [6, 8], [0, 8]] as const;
const WALLS = OUTLINE_STEPS.map((_, sideIndex) => ({
  sideIndex,
  thicknessMm: 100,
  type: 'exterior' as const,
}));
const VERTICAL_MARGIN_PX = 14;

function Illustration() {
  const { t } = useTranslation('projects');
  const { formatLength } = useFormatter();
  const unit = isImperialUnit(useSettings().settings.defaultUnit) ? 'ftin' : 'm';
  const stepMm = unit === 'ftin' ? 2 * MM_PER_UNIT.ftin : MM_PER_UNIT.m / 2;
  return (
    <PlanSurface className={useIsShortScreen() ? 'h-44 rounded-sheet' : 'h-64 rounded-sheet'}>
      {({ widthPx, heightPx }) => (
        <G transform={`translate(0 ${VERTICAL_MARGIN_PX})`}>
          <DimensionedPlan
            size={{ widthPx, heightPx: heightPx - 2.5 * VERTICAL_MARGIN_PX }}
            vertices={OUTLINE_STEPS.map(([x, y]) => ({ xMm: x * stepMm, yMm: y * stepMm }))}
            walls={WALLS}
            dimensions={[
              { sideIndex: 0, text: formatLength(10 * stepMm, unit), isActive: false },
              { sideIndex: 5, text: formatLength(8 * stepMm, unit), isActive: false },
            ]}
          />
          <DimensionLabel
            text={t('list.illustrationWaste')}
            variant="waste"
            center={{ xPx: widthPx / 2 + 72, yPx: heightPx * 0.8 - 26 }}
          />
        </G>
      )}
    </PlanSurface>
  );
}

export function EmptyProjectList({ onCreate }: { onCreate: () => void }) {
  const { t } = useTranslation('projects');
  return (
    <StatusMessage
      illustration={<Illustration />}
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
    >
      <Button label={t('list.newProject')} icon={Plus} onPress={onCreate} />
      <Button
        label={t('list.calculator')}
        icon={Calculator}
        variant="secondary"
        onPress={() => router.navigate('/calculator')}
      />
    </StatusMessage>
  );
}
