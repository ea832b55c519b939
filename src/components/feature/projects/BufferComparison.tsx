import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { mergeClassNames } from '@/components/ui/mergeClassNames';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/app/useAppContext';
import type { BufferPreview } from '@/hooks/projects/useBufferPreview';
import type { Figures } from '@/lib/estimate/figures';
import type { Pricing } from '@/types/project.types';
import type { DecimalString } from '@/types/value.types';

interface BufferComparisonProps {
  pricing: Pricing;
  presets: BufferPreview['presets'];
  selectedPct: DecimalString | null;
  onSelect: (pct: DecimalString) => void;
}

/** The project's total at each preset. */
export function BufferComparison({
  pricing,
  presets,
  selectedPct,
  onSelect,
}: BufferComparisonProps) {
  const { t } = useTranslation(['common', 'projects']);
  const { formatArea, formatMoney, formatPercent } = useFormatter();
  const selectedPreset = presets.find(({ pct }) => pct === selectedPct);

  function formatTotal(figures: Figures | null) {
    if (!figures) return t('noValue');
    return figures.hasCost
      ? formatMoney(figures.cost, pricing.currency)
      : formatArea(figures.quantity, pricing.displayUnit);
  }

  return (
    <ListGroup
      title={t('projects:buffer.compare')}
      note={t(`buffer.guidance.${selectedPreset?.pct ?? 'other'}`)}
    >
      {presets.map(({ pct, figures }) => {
        const isSelected = pct === selectedPct;
        const tone = isSelected ? 'accent' : 'foreground';
        const name = t(`buffer.name.${pct}`);
        return (
          <Touchable
            key={pct}
            role="radio"
            aria-checked={isSelected}
            label={[formatPercent(pct), name, formatTotal(figures)].join(', ')}
            onPress={() => onSelect(pct)}
            className={mergeClassNames(
              'flex-row flex-wrap items-center justify-end gap-x-2 px-3.5 py-3',
              isSelected && 'bg-accentSurface',
            )}
          >
            <AppText variant="heading" tone={tone} className="min-w-10">
              {formatPercent(pct)}
            </AppText>
            <AppText variant="small" tone={tone} className="min-w-24 flex-1">
              {name}
            </AppText>
            <AppText variant="label" tone={tone} className="max-w-full font-title">
              {formatTotal(figures)}
            </AppText>
          </Touchable>
        );
      })}
    </ListGroup>
  );
}
