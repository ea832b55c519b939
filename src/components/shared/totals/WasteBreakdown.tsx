import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { useFormatter } from '@/hooks/app/useAppContext';
import type { Figures } from '@/lib/estimate/figures';
import type { Pricing } from '@/types/project.types';

import { WasteBar } from './WasteBar';

const LINES = [
  { area: 'basisArea', cost: 'baseCost', variant: 'small', tone: 'foreground' },
  { area: 'wasteArea', cost: 'wasteCost', variant: 'small', tone: 'wasteText' },
  { area: 'quantity', cost: 'cost', variant: 'strong', tone: 'foreground' },
] as const;

/** Area + waste = quantity to order, in area and in money. Null `figures` shows dashes. */
export function WasteBreakdown({
  pricing,
  figures,
}: {
  pricing: Pricing;
  figures: Figures | null;
}) {
  const { t } = useTranslation();
  const { formatArea, formatMoney } = useFormatter();
  const labels = {
    basisArea: t(`basis.area.${pricing.areaBasis}`),
    wasteArea: t('totals.waste'),
    quantity: t('totals.toOrder'),
  };
  return (
    <Panel className="gap-2 p-4">
      <WasteBar wasteFraction={figures?.wasteFraction ?? 0} variant="card" />
      {LINES.map(({ area, cost, ...textProps }) => (
        <View
          key={area}
          accessible
          testID={`breakdown-${area}`}
          className="flex-row flex-wrap justify-end gap-x-2"
        >
          <AppText {...textProps} className="grow">
            {labels[area]}
          </AppText>
          <AppText {...textProps}>
            {figures ? formatArea(figures[area], pricing.displayUnit) : t('noValue')}
          </AppText>
          {figures?.hasCost && (
            <AppText {...textProps} className="min-w-20 text-right">
              {formatMoney(figures[cost], pricing.currency)}
            </AppText>
          )}
        </View>
      ))}
    </Panel>
  );
}
