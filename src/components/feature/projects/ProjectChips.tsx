import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { DisplayUnitChip } from '@/components/shared/DisplayUnitPicker';
import { Chip } from '@/components/ui/Chip';
import { useFormatter } from '@/hooks/app/useAppContext';
import type { Pricing } from '@/types/project.types';

export type PricingSheet = 'unit' | 'price' | 'buffer' | 'basis';

export function ProjectChips({
  pricing,
  onOpen,
}: {
  pricing: Pricing;
  onOpen: (sheet: PricingSheet) => void;
}) {
  const { t } = useTranslation(['projects', 'common']);
  const { formatPercent, formatPrice, getAreaUnit } = useFormatter();
  const { displayUnit, pricePerUnit, currency } = pricing;
  const price =
    Number(pricePerUnit) > 0 ? formatPrice(pricePerUnit, currency) : t('project.noPrice');
  const basis = t(`common:basis.name.${pricing.areaBasis}`);
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow gap-1.5 px-4 pb-2.5"
      >
        <DisplayUnitChip unit={displayUnit} onPress={() => onOpen('unit')} />
        <Chip
          label={price}
          accessibleLabel={t('project.priceChip', { unit: getAreaUnit(displayUnit), price })}
          className="px-3"
          onPress={() => onOpen('price')}
        />
        <Chip
          label={t('project.bufferChip', { buffer: formatPercent(pricing.bufferPct) })}
          variant="waste"
          className="grow px-2.5"
          onPress={() => onOpen('buffer')}
        />
        <Chip
          label={basis}
          accessibleLabel={t('project.basisChip', { basis })}
          hasMenu
          onPress={() => onOpen('basis')}
        />
      </ScrollView>
    </View>
  );
}
