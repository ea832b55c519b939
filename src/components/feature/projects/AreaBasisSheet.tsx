import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Path, Rect } from 'react-native-svg';

import { NumberField } from '@/components/shared/fields/NumberField';
import { PlanSurface } from '@/components/shared/plan/PlanSurface';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Figure } from '@/components/ui/Figure';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/app/useAppContext';
import { usePalette } from '@/hooks/app/usePalette';
import { useProjectForm } from '@/hooks/projects/useProjectForm';
import { calculateFigures } from '@/lib/estimate/figures';
import { parseNumberOrZero } from '@/lib/input/numberInput';
import { AREA_BASES, type AreaBasis } from '@/types/value.types';

import type { PricingSheetProps } from './BufferSheet';

function BasisDiagram({ basis }: { basis: AreaBasis }) {
  const palette = usePalette();
  return (
    <PlanSurface size={{ widthPx: 64, heightPx: 64 }} className="rounded-control">
      {() => (
        <>
          {basis === 'loaded' && (
            <Rect
              x={6}
              y={8}
              width={52}
              height={48}
              rx={8}
              fill="none"
              stroke={palette.sharedWall}
              strokeWidth={2}
              strokeDasharray={[4, 3]}
            />
          )}
          <Path
            d="M15 20H49V33H37V44H15Z"
            fill={palette.floor}
            stroke={palette.wall}
            strokeWidth={basis === 'net' ? 1 : 4}
          />
        </>
      )}
    </PlanSurface>
  );
}

interface BasisOptionProps {
  basis: AreaBasis;
  area: string;
  unit: string;
  isSelected: boolean;
  onPress: () => void;
}

function BasisOption({ basis, area, unit, isSelected, onPress }: BasisOptionProps) {
  const { t } = useTranslation();
  const tone = isSelected ? 'accent' : 'foreground';
  const name = t(`basis.name.${basis}`);
  const description = t(`basis.description.${basis}`);
  const regionalNames = t(`basis.regionalNames.${basis}`);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={[name, `${area} ${unit}`, description, regionalNames].join(', ')}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-card bg-card ${isSelected ? 'border-2 border-accent p-[11px]' : 'border border-border p-3'}`}
    >
      <BasisDiagram basis={basis} />
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          <AppText variant="heading" tone={tone}>
            {name}
          </AppText>
          <Figure value={area} unit={unit} tone={tone} />
        </View>
        <AppText variant="small">{description}</AppText>
        <AppText variant="caption" tone="muted">
          {regionalNames}
        </AppText>
      </View>
    </Touchable>
  );
}

export function AreaBasisSheet({
  details: { project, estimate },
  onSave,
  onClose,
}: PricingSheetProps) {
  const { t } = useTranslation(['common', 'projects']);
  const { locale, formatNumber, formatPercent, getAreaUnit } = useFormatter();
  const { values, updateValues, isDirty, submitForm } = useProjectForm(project);
  const loadFactorPct = parseNumberOrZero(values.loadFactor, 'loadFactor', locale);
  const { areas } = calculateFigures({ ...project, loadFactorPct: loadFactorPct ?? '0' }, estimate);

  return (
    <Sheet
      title={t('basis.label')}
      subtitle={t('projects:basis.subtitle')}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      footer={<Button label={t('actions.apply')} onPress={() => submitForm(onSave, onClose)} />}
    >
      <View role="radiogroup" aria-label={t('basis.label')} className="gap-2.5">
        {AREA_BASES.map((basis) => (
          <BasisOption
            key={basis}
            basis={basis}
            area={
              basis === 'loaded' && loadFactorPct === null
                ? t('noValue')
                : formatNumber(areas[basis])
            }
            unit={getAreaUnit(project.displayUnit)}
            isSelected={basis === values.areaBasis}
            onPress={() => updateValues({ areaBasis: basis })}
          />
        ))}
      </View>
      <NumberField
        kind="loadFactor"
        label={t('basis.loadFactor')}
        hint={t('basis.loadFactorHint')}
        value={values.loadFactor}
        onChange={(loadFactor) => updateValues({ loadFactor })}
      />
      {values.areaBasis !== 'net' && Number(project.bufferPct) > 0 && (
        <AppText variant="small" tone="wasteText">
          {t('projects:basis.bufferNote', { buffer: formatPercent(project.bufferPct) })}
        </AppText>
      )}
    </Sheet>
  );
}
