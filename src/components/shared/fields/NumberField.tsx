import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { useFormatter } from '@/hooks/app/useAppContext';
import { useProblemMessage } from '@/hooks/forms/useProblemMessage';
import { NUMBER_RULES, parseNumberInput, type NumberKind } from '@/lib/input/numberInput';
import type { NumberInput } from '@/types/input.types';

import { ReadingButtons } from './ReadingButtons';

interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  kind: NumberKind;
  value: NumberInput;
  onChange: (value: NumberInput) => void;
}

/** A price or a percentage, validated as the user types. */
export function NumberField({ kind, value, onChange, ...fieldProps }: NumberFieldProps) {
  const { t } = useTranslation();
  const { locale, formatNumber } = useFormatter();
  const { problem } = parseNumberInput(value, kind, locale);
  const maximum = formatNumber(String(NUMBER_RULES[kind].maximum));
  const changeText = (text: string) => onChange({ text, exactValue: null });
  return (
    <TextField
      isNumeric
      value={value.text}
      onChangeText={changeText}
      suffix={kind === 'price' ? undefined : '%'}
      placeholder="0"
      error={useProblemMessage(problem, t('problems.numberRange', { maximum }))}
      footer={<ReadingButtons problem={problem} onSelect={changeText} />}
      {...fieldProps}
    />
  );
}
