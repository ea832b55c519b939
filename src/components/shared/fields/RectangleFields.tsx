import { useTranslation } from 'react-i18next';

import { useIsNarrowScreen } from '@/hooks/app/useScreenSize';
import type { RectangleFocus } from '@/hooks/forms/useRectangleFocus';
import type { RectangleInput } from '@/lib/rooms/rectangle';

import { FieldRow } from './FieldRow';
import { InchFractionBar } from './InchFractionBar';
import { LengthField } from './LengthField';

/** The longest text that fits when feet and inches of both dimensions share one row. */
const MAX_SHARED_ROW_TEXT_LENGTH = 4;
const DIMENSIONS = ['length', 'width'] as const;

interface RectangleProps {
  input: RectangleInput;
  focus: RectangleFocus;
  onChange: (changes: Partial<RectangleInput>) => void;
}

export function RectangleFields({
  input,
  focus,
  onChange,
  isSubmitted,
  autoFocus,
}: RectangleProps & { isSubmitted: boolean; autoFocus: boolean }) {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const hasLongText = [input.length, input.width].some(
    ({ text, inchesText }) => Math.max(text.length, inchesText.length) > MAX_SHARED_ROW_TEXT_LENGTH,
  );
  return (
    <FieldRow isStacked={input.inputUnit === 'ftin' && (hasLongText || isNarrowScreen)}>
      {DIMENSIONS.map((dimension) => (
        <LengthField
          key={dimension}
          ref={(field) => focus.registerField(dimension, field)}
          label={t(`fields.${dimension}`)}
          unit={input.inputUnit}
          value={input[dimension]}
          isSubmitted={isSubmitted}
          autoFocus={autoFocus && dimension === 'length'}
          onChange={(value) => onChange({ [dimension]: value })}
          onFocusChange={(part) => focus.reportFocus(dimension, part)}
          onSubmit={focus.focusNextInput}
        />
      ))}
    </FieldRow>
  );
}

/** The fraction bar for whichever dimension has the focus, in feet and inches. */
export function RectangleFractionBar({
  input,
  focus: { focusedDimension },
  onChange,
}: RectangleProps) {
  if (input.inputUnit !== 'ftin' || !focusedDimension) return null;
  return (
    <InchFractionBar
      value={input[focusedDimension]}
      onChange={(value) => onChange({ [focusedDimension]: value })}
    />
  );
}
