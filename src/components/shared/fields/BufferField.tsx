import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { useFormatter } from '@/hooks/app/useAppContext';
import { useIsNarrowScreen } from '@/hooks/app/useScreenSize';
import { BUFFER_PRESETS } from '@/lib/estimate/bufferPresets';
import { createNumberInput } from '@/lib/input/numberInput';
import type { NumberInput } from '@/types/input.types';

import { NumberField } from './NumberField';

interface BufferFieldProps {
  label?: string;
  /** Says what a blank buffer means. */
  blankHint?: string;
  value: NumberInput;
  onChange: (value: NumberInput) => void;
}

/** The buffer control: presets with guidance, or any typed percentage. */
export function BufferField({ label, blankHint, value, onChange }: BufferFieldProps) {
  const { t } = useTranslation();
  const { locale, formatPercent } = useFormatter();
  const [isTyping, setIsTyping] = useState(false);
  const preset = isTyping ? undefined : BUFFER_PRESETS.find((pct) => pct === value.exactValue);
  const isBlank = value.text === '';
  const isCustom = isTyping || (!preset && !isBlank);
  // Two rows of three when six chips do not fit in one.
  const chipClassName = useIsNarrowScreen() ? 'grow basis-[30%] px-2' : 'grow px-2';
  const fieldLabel = label ?? t('buffer.label');

  function selectPreset(pct: string) {
    if (isTyping) Keyboard.dismiss();
    setIsTyping(false);
    onChange(createNumberInput(pct, locale));
  }

  return (
    <Field label={fieldLabel}>
      <View role="radiogroup" aria-label={fieldLabel} className="flex-row flex-wrap gap-1.5">
        {BUFFER_PRESETS.map((pct) => (
          <Chip
            key={pct}
            label={formatPercent(pct)}
            isSelected={pct === preset}
            className={chipClassName}
            onPress={() => selectPreset(pct)}
          />
        ))}
        <Chip
          label={t('buffer.other')}
          isSelected={isCustom}
          className={chipClassName}
          onPress={() => setIsTyping(true)}
        />
      </View>
      {isCustom && (
        <NumberField
          kind="buffer"
          label={t('buffer.custom')}
          isLabelHidden
          placeholder=""
          value={value}
          onChange={onChange}
          autoFocus={isTyping}
          onFocus={() => setIsTyping(true)}
          onBlur={() => setIsTyping(false)}
        />
      )}
      <AppText variant="small" tone="muted">
        {isBlank && blankHint ? blankHint : t(`buffer.guidance.${preset ?? 'other'}`)}
      </AppText>
    </Field>
  );
}
