import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Field } from '@/components/ui/Field';
import { InputBox } from '@/components/ui/InputBox';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useFormatter } from '@/hooks/app/useAppContext';
import { useProblemMessage } from '@/hooks/forms/useProblemMessage';
import { getThicknessUnit, parseThicknessText } from '@/lib/input/thicknessInput';
import { MAX_WALL_THICKNESS_MM, WALL_TYPES, type WallType } from '@/types/room.types';
import type { Unit } from '@/types/value.types';

import { ReadingButtons } from './ReadingButtons';

interface WallFieldsProps {
  inputUnit: Unit;
  /** Null when the edited sides differ. */
  type: WallType | null;
  thicknessText: string;
  placeholder: string;
  onTypeChange: (type: WallType) => void;
  onThicknessChange: (text: string) => void;
}

/** A wall's type and thickness, with what each type means. */
export function WallFields({
  inputUnit,
  type,
  thicknessText,
  placeholder,
  onTypeChange,
  onThicknessChange,
}: WallFieldsProps) {
  const { t } = useTranslation(['rooms', 'common']);
  const { locale, formatThickness } = useFormatter();
  const { problem } = parseThicknessText(thicknessText, inputUnit, locale);
  const maximum = formatThickness(MAX_WALL_THICKNESS_MM, inputUnit);
  const error = useProblemMessage(problem, t('common:problems.thicknessRange', { maximum }));

  return (
    <View className="gap-2.5">
      <SegmentedControl
        label={t('walls.typeLabel')}
        options={WALL_TYPES.map((value) => ({ value, label: t(`walls.type.${value}`) }))}
        value={type}
        onChange={onTypeChange}
      />
      <Field
        error={error}
        footer={<ReadingButtons problem={problem} onSelect={onThicknessChange} />}
      >
        <View className="flex-row items-center justify-between gap-3">
          <AppText variant="label">{t('walls.thickness')}</AppText>
          <InputBox
            label={t('walls.thickness')}
            suffix={t(`common:units.length.${getThicknessUnit(inputUnit)}`)}
            placeholder={placeholder}
            isNumeric
            isInvalid={error !== undefined}
            value={thicknessText}
            onChangeText={onThicknessChange}
            className="w-1/2"
          />
        </View>
      </Field>
      <View className="gap-0.5">
        {WALL_TYPES.map((wallType) => (
          <AppText key={wallType} variant="note" tone={wallType === type ? 'foreground' : 'muted'}>
            {`${t(`walls.type.${wallType}`)}: ${t(`walls.explanation.${wallType}`)}`}
          </AppText>
        ))}
      </View>
    </View>
  );
}
