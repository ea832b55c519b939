import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/app/useAppContext';
import { listOtherBases, type Figures } from '@/lib/estimate/figures';
import { GUTTER_PX } from '@/theme/tokens';
import type { Pricing } from '@/types/project.types';

import { FigureRow } from './FigureRow';
import { GradientPanel } from './GradientPanel';
import { LabelledFigure } from './LabelledFigure';
import { WasteBar } from './WasteBar';

export const ON_GRADIENT = { tone: 'totalsText', labelTone: 'totalsLabel' } as const;

interface TotalsProps {
  pricing: Pricing;
  figures: Figures;
}

function TotalsSum({ pricing, figures }: TotalsProps) {
  const { t } = useTranslation();
  const { formatArea, formatMoney, formatNumber, getAreaUnit } = useFormatter();
  const { displayUnit, currency, areaBasis } = pricing;
  const figureProps = { ...ON_GRADIENT, unit: getAreaUnit(displayUnit) };
  return (
    <>
      <WasteBar
        wasteFraction={figures.wasteFraction}
        variant={Number(figures.quantity) > 0 ? 'gradient' : 'empty'}
      />
      <FigureRow
        insetPx={2 * GUTTER_PX}
        figures={[
          {
            ...figureProps,
            label: t(`basis.name.${areaBasis}`),
            value: formatNumber(figures.basisArea),
            testID: 'total-area',
          },
          {
            ...figureProps,
            tone: 'totalsWasteText',
            label: t('totals.waste'),
            value: formatNumber(figures.wasteArea),
          },
          {
            ...figureProps,
            label: t('totals.withBuffer'),
            value: formatNumber(figures.quantity),
            testID: 'total-quantity',
          },
        ]}
      />
      <View className="flex-row flex-wrap justify-between gap-x-3 border-t border-totalsDivider pt-2">
        {listOtherBases(pricing).map((basis) => (
          <AppText key={basis} variant="caption" tone="totalsLabel">
            {`${t(`basis.name.${basis}`)} ${formatArea(figures.areas[basis], displayUnit)}`}
          </AppText>
        ))}
        {Number(figures.wasteCost) > 0 && (
          <AppText variant="caption" tone="totalsLabel">
            {t('totals.includesWaste', { cost: formatMoney(figures.wasteCost, currency) })}
          </AppText>
        )}
      </View>
    </>
  );
}

interface TotalsCardProps extends TotalsProps {
  /** Shown to the right of the large figure. */
  aside?: ReactNode;
  /** Shows the first row only. */
  isCollapsed?: boolean;
  /** Set when an unreadable room is missing from the figures. */
  isIncomplete?: boolean;
  onAddPrice?: () => void;
  onOpenBreakdown?: () => void;
}

export function TotalsCard({
  pricing,
  figures,
  aside,
  isCollapsed = false,
  isIncomplete = false,
  onAddPrice,
  onOpenBreakdown,
}: TotalsCardProps) {
  const { t } = useTranslation();
  const { formatMoney, formatNumber, getAreaUnit } = useFormatter();
  const headline = figures.hasCost
    ? { label: t('totals.cost'), value: formatMoney(figures.cost, pricing.currency) }
    : {
        label: t(`basis.area.${pricing.areaBasis}`),
        value: formatNumber(figures.basisArea),
        unit: getAreaUnit(pricing.displayUnit),
      };
  // A shortcut to what the buffer chip opens. Screen readers get the figures one by one instead.
  const shortcutProps = {
    accessible: false,
    tabIndex: -1,
    disabled: !onOpenBreakdown,
    onPress: onOpenBreakdown,
  } as const;

  return (
    <GradientPanel>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <Pressable {...shortcutProps} className="max-w-full grow-[99] active:opacity-60">
          <LabelledFigure
            {...ON_GRADIENT}
            {...headline}
            {...(isIncomplete && { label: t('totals.incomplete'), labelTone: 'totalsWasteText' })}
            size="large"
            testID="total-headline"
          />
        </Pressable>
        {aside}
      </View>
      {!figures.hasCost && onAddPrice && (
        <Touchable
          label={t('totals.addPrice')}
          onPress={onAddPrice}
          className="-mb-2.5 -mt-5 justify-center self-start"
        >
          <AppText variant="label" tone="totalsWasteText" className="font-title underline">
            {t('totals.addPrice')}
          </AppText>
        </Touchable>
      )}
      {!isCollapsed && (
        <Pressable {...shortcutProps} className="gap-2 active:opacity-60">
          <TotalsSum pricing={pricing} figures={figures} />
        </Pressable>
      )}
    </GradientPanel>
  );
}
