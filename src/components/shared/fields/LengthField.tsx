import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { InputBox, type InputHandle } from '@/components/ui/InputBox';
import { useFormatter } from '@/hooks/app/useAppContext';
import { useProblemMessage } from '@/hooks/forms/useProblemMessage';
import type { LengthFieldHandle } from '@/hooks/forms/useRectangleFocus';
import { splitFeetAndInchesText } from '@/lib/input/inchesText';
import { carryInchesToFeet, parseLengthInput, type LengthPart } from '@/lib/input/lengthInput';
import type { LengthInput } from '@/types/input.types';
import { MAX_LENGTH_MM, type Unit } from '@/types/value.types';

import { ReadingButtons } from './ReadingButtons';

interface LengthFieldProps {
  ref?: Ref<LengthFieldHandle>;
  label: string;
  unit: Unit;
  value: LengthInput;
  onChange: (value: LengthInput) => void;
  onFocusChange?: (part: LengthPart | null) => void;
  /** Called by the keypad's return key, where it has one, in the field's last input. */
  onSubmit?: () => void;
  /** Reports a blank field as an error. */
  isSubmitted?: boolean;
  autoFocus?: boolean;
  placeholder?: LengthInput;
  /** Shown beside the inputs. */
  trailing?: ReactNode;
}

export function LengthField({
  ref,
  label,
  unit,
  value,
  onChange,
  onFocusChange,
  onSubmit,
  isSubmitted = false,
  autoFocus,
  placeholder,
  trailing,
}: LengthFieldProps) {
  const { t } = useTranslation();
  const { locale, formatLength } = useFormatter();
  const textRef = useRef<InputHandle>(null);
  const inchesRef = useRef<InputHandle>(null);
  const [focusedPart, setFocusedPart] = useState<LengthPart | null>(null);
  const [carry, setCarry] = useState<{ inches: string; lengthMm: number | null } | null>(null);
  const hasInches = unit === 'ftin';

  useImperativeHandle(ref, () => ({
    focus: (part) => (part === 'inchesText' ? inchesRef : textRef).current?.focus(),
  }));

  // An input that unmounts with the focus fires no blur event, so the clean-up reports it.
  const reportFocus = useEffectEvent((part: LengthPart | null) => onFocusChange?.(part));
  useEffect(() => {
    if (focusedPart === null) return;
    reportFocus(focusedPart);
    return () => reportFocus(null);
  }, [focusedPart]);
  if (focusedPart === 'inchesText' && !hasInches) setFocusedPart(null);

  const parsedProblem = parseLengthInput(value, unit, locale).problem;
  // A blank field is not filled in yet, and "0" can be the start of "0.5".
  const isIncomplete =
    parsedProblem?.code === 'required' ||
    (parsedProblem?.code === 'notPositive' && focusedPart !== null);
  const problem = isIncomplete && !isSubmitted ? undefined : parsedProblem;
  const error = useProblemMessage(
    problem,
    t('problems.lengthRange', { maximum: formatLength(MAX_LENGTH_MM, unit) }),
  );
  const carryNotice =
    hasInches && value.exactMm !== null && carry?.lengthMm === value.exactMm
      ? t('fields.inchesCarried', {
          inches: carry.inches,
          length: formatLength(value.exactMm, unit),
        })
      : undefined;

  function changeText(part: LengthPart, text: string) {
    const pastedParts = hasInches && part === 'text' ? splitFeetAndInchesText(text) : null;
    onChange({ ...value, ...(pastedParts ?? { [part]: text }), exactMm: null });
    // A typed feet mark ends the feet, so the digits after it are inches.
    if (pastedParts?.inchesText === '') inchesRef.current?.focus();
  }

  function handleBlur(part: LengthPart) {
    setFocusedPart((current) => (current === part ? null : current));
    const carried = hasInches ? carryInchesToFeet(value, locale) : null;
    if (!carried) return;
    setCarry({ inches: value.inchesText, lengthMm: carried.exactMm });
    onChange(carried);
  }

  const getInputProps = (part: LengthPart) => ({
    value: value[part],
    placeholder: placeholder?.[part],
    isNumeric: true,
    isInvalid: problem?.part === part,
    className: 'flex-1',
    onFocus: () => setFocusedPart(part),
    onBlur: () => handleBlur(part),
  });
  const lastInputProps = {
    onSubmitEditing: onSubmit,
    submitBehavior: onSubmit ? 'submit' : 'blurAndSubmit',
  } as const;

  return (
    <Field
      label={label}
      error={error}
      hint={carryNotice}
      footer={
        problem && (
          <ReadingButtons problem={problem} onSelect={(text) => changeText(problem.part, text)} />
        )
      }
    >
      <View className="flex-row gap-1">
        <InputBox
          ref={textRef}
          label={hasInches ? t('fields.feet', { label }) : label}
          suffix={t(`units.length.${unit}`)}
          autoFocus={autoFocus}
          submitBehavior="submit"
          onSubmitEditing={() => inchesRef.current?.focus()}
          onChangeText={(text) => changeText('text', text)}
          {...getInputProps('text')}
          {...(!hasInches && lastInputProps)}
        />
        {hasInches && (
          <InputBox
            ref={inchesRef}
            label={t('fields.inches', { label })}
            suffix={t('units.length.in')}
            onChangeText={(text) => changeText('inchesText', text)}
            {...getInputProps('inchesText')}
            {...lastInputProps}
          />
        )}
        {trailing}
      </View>
    </Field>
  );
}
