import FolderPlus from 'lucide-react-native/icons/folder-plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { CurrencySheet } from '@/components/shared/CurrencySheet';
import { DisplayUnitChip, DisplayUnitSheet } from '@/components/shared/DisplayUnitPicker';
import { BufferField } from '@/components/shared/fields/BufferField';
import { FieldRow } from '@/components/shared/fields/FieldRow';
import { NumberField } from '@/components/shared/fields/NumberField';
import { RectangleFields, RectangleFractionBar } from '@/components/shared/fields/RectangleFields';
import { UnitControl } from '@/components/shared/fields/UnitControl';
import { RoomVisualizer } from '@/components/shared/plan/RoomVisualizer';
import { PriceReviewBanner } from '@/components/shared/PriceReviewBanner';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { ScreenScroll } from '@/components/shared/ScreenScroll';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import type { InputHandle } from '@/components/ui/InputBox';
import { SelectField } from '@/components/ui/SelectField';
import { useFormatter } from '@/hooks/app/useAppContext';
import { useIsKeyboardVisible } from '@/hooks/app/useDevice';
import { useIsNarrowScreen, useIsShortScreen } from '@/hooks/app/useScreenSize';
import { useCalculator } from '@/hooks/calculator/useCalculator';
import { useRectangleFocus } from '@/hooks/forms/useRectangleFocus';
import { findUnreviewedEntryUnit, resolvePriceEntry } from '@/lib/input/priceInput';
import { convertRectangleInput, parseRectangleInput } from '@/lib/rooms/rectangle';

import { CalculatorResult } from './CalculatorResult';

const PLAN_HEIGHT_PX = 136;
const COMPACT_PLAN_HEIGHT_PX = 104;

export function CalculatorScreen() {
  const { t } = useTranslation(['calculator', 'common']);
  const { locale, getAreaUnit, getCurrencySymbol } = useFormatter();
  const calculator = useCalculator();
  const { values, displayUnit, currency, updateValues } = calculator;
  const focus = useRectangleFocus(values.inputUnit);
  const priceRef = useRef<InputHandle>(null);
  const [sheet, setSheet] = useState<'unit' | 'currency' | null>(null);
  const isKeyboardVisible = useIsKeyboardVisible();
  const isShortScreen = useIsShortScreen();
  const isNarrowScreen = useIsNarrowScreen();

  const header = (
    <ScreenHeader title={t(isNarrowScreen ? 'shortTitle' : 'title')}>
      {isKeyboardVisible ? (
        <Button
          label={t(focus.focusNextInput ? 'common:actions.next' : 'common:actions.done')}
          size="small"
          className="min-w-20"
          onPress={focus.focusNextInput ?? (() => Keyboard.dismiss())}
        />
      ) : (
        <>
          <DisplayUnitChip unit={displayUnit} onPress={() => setSheet('unit')} />
          <IconButton icon={RotateCcw} label={t('clear')} onPress={calculator.clearMeasurements} />
        </>
      )}
    </ScreenHeader>
  );
  const footer = isKeyboardVisible ? (
    <RectangleFractionBar input={values} focus={focus} onChange={updateValues} />
  ) : (
    <Button label={t('saveAsProject')} icon={FolderPlus} onPress={calculator.saveAsProject} />
  );

  return (
    <>
      <Screen header={header} footer={footer}>
        <ScreenScroll
          className="gap-2.5"
          fixedHeader={
            <CalculatorResult
              result={calculator.result}
              onAddPrice={values.price.text === '' ? () => priceRef.current?.focus() : undefined}
            />
          }
        >
          <RoomVisualizer
            shape={parseRectangleInput(values, locale)}
            unit={values.inputUnit}
            heightPx={isKeyboardVisible || isShortScreen ? COMPACT_PLAN_HEIGHT_PX : PLAN_HEIGHT_PX}
            activeSideIndex={focus.activeSideIndex}
          />
          <RectangleFields
            input={values}
            focus={focus}
            onChange={updateValues}
            isSubmitted={calculator.isSubmitted}
            autoFocus={false}
          />
          <UnitControl
            label={t('common:units.inputLabel')}
            kind="input"
            unit={values.inputUnit}
            onChange={(unit) => updateValues(convertRectangleInput(values, unit, locale))}
          />
          <PriceReviewBanner
            priceUnit={findUnreviewedEntryUnit(values, displayUnit, locale)}
            displayUnit={displayUnit}
            onResolve={(resolution) =>
              updateValues(resolvePriceEntry(values, resolution, calculator, locale))
            }
          />
          <FieldRow>
            <NumberField
              ref={priceRef}
              kind="price"
              label={t('common:fields.price', { unit: getAreaUnit(displayUnit) })}
              prefix={getCurrencySymbol(currency)}
              value={values.price}
              onChange={(price) => updateValues({ price, priceUnit: displayUnit })}
            />
            <SelectField
              label={t('common:fields.currency')}
              value={currency}
              onPress={() => setSheet('currency')}
            />
          </FieldRow>
          <BufferField value={values.buffer} onChange={(buffer) => updateValues({ buffer })} />
        </ScreenScroll>
      </Screen>
      {sheet === 'currency' && (
        <CurrencySheet
          currency={currency}
          onSelect={(code) => updateValues({ currency: code })}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'unit' && (
        <DisplayUnitSheet
          unit={displayUnit}
          onSelect={(unit) => updateValues({ displayUnit: unit })}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
