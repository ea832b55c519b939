import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FigureRow } from '@/components/shared/totals/FigureRow';
import { GradientPanel } from '@/components/shared/totals/GradientPanel';
import { LabelledFigure } from '@/components/shared/totals/LabelledFigure';
import { ON_GRADIENT } from '@/components/shared/totals/TotalsCard';
import { WasteBar } from '@/components/shared/totals/WasteBar';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useFormatter } from '@/hooks/app/useAppContext';
import { useIsKeyboardVisible } from '@/hooks/app/useDevice';
import { useIsShortScreen } from '@/hooks/app/useScreenSize';
import type { Calculator } from '@/hooks/calculator/useCalculator';
import { GUTTER_PX } from '@/theme/tokens';

function QuantityLine({ result }: Pick<Calculator, 'result'>) {
  const { t } = useTranslation(['calculator', 'common']);
  const { formatArea, formatPercent, formatPrice } = useFormatter();
  const quantity = result
    ? formatArea(result.figures.quantity, result.pricing.displayUnit)
    : t('common:noValue');
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-3">
      <AppText variant="small" tone="totalsLabel">
        {result
          ? t('withBuffer', { buffer: formatPercent(result.pricing.bufferPct) })
          : t('common:totals.toOrder')}
      </AppText>
      <AppText
        variant="label"
        tone="totalsWasteText"
        className="max-w-full font-title"
        testID="calculator-quantity"
      >
        {result?.figures.hasCost
          ? `${quantity} × ${formatPrice(result.pricing.pricePerUnit, result.pricing.currency)}`
          : quantity}
      </AppText>
    </View>
  );
}

export function CalculatorResult({
  result,
  onAddPrice,
}: Pick<Calculator, 'result'> & { onAddPrice?: () => void }) {
  const { t } = useTranslation(['calculator', 'common']);
  const { formatMoney, formatNumber, getAreaUnit } = useFormatter();
  const isShortScreen = useIsShortScreen();
  const isCompact = useIsKeyboardVisible() && isShortScreen;
  const regularSize = isShortScreen ? 'medium' : 'large';
  const figureProps = { ...ON_GRADIENT, size: isCompact ? 'small' : regularSize } as const;
  const noValue = t('common:noValue');
  const areaFigure = {
    ...figureProps,
    label: t('area'),
    value: result ? formatNumber(result.figures.basisArea) : noValue,
    unit: result ? getAreaUnit(result.pricing.displayUnit) : undefined,
    testID: 'calculator-area',
  };
  const costFigure = {
    ...figureProps,
    label: t('cost'),
    value: result ? formatMoney(result.figures.cost, result.pricing.currency) : noValue,
    testID: 'calculator-cost',
  };

  return (
    <GradientPanel>
      {onAddPrice ? (
        <View className="flex-row flex-wrap items-center gap-x-3">
          <LabelledFigure {...areaFigure} />
          <Button
            label={t('common:totals.addPrice')}
            variant="inverse"
            size="small"
            onPress={onAddPrice}
          />
        </View>
      ) : (
        <FigureRow insetPx={2 * GUTTER_PX} figures={[areaFigure, costFigure]} />
      )}
      {!isCompact && (
        <>
          <WasteBar
            wasteFraction={result?.figures.wasteFraction ?? 0}
            variant={result ? 'gradient' : 'empty'}
          />
          <QuantityLine result={result} />
        </>
      )}
    </GradientPanel>
  );
}
