import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { EIGHTH_GLYPHS, toggleInchFraction } from '@/lib/input/inchesText';
import type { LengthInput } from '@/types/input.types';

interface InchFractionBarProps {
  value: LengthInput;
  onChange: (value: LengthInput) => void;
}

/** Eighths of an inch, for above the decimal pad, which has no "/" key. */
export function InchFractionBar({ value, onChange }: InchFractionBarProps) {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('fields.inchFractions')}
      className="-mx-2.5 flex-row justify-evenly"
    >
      {EIGHTH_GLYPHS.map((glyph) => (
        <Chip
          key={glyph}
          label={glyph}
          accessibleLabel={t('fields.inchFraction', { fraction: glyph })}
          isSelected={value.inchesText.includes(glyph)}
          className="px-0"
          labelClassName="text-lg"
          onPress={() =>
            onChange({
              ...value,
              inchesText: toggleInchFraction(value.inchesText, glyph),
              exactMm: null,
            })
          }
        />
      ))}
    </View>
  );
}
