import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useFormatter } from '@/hooks/app/useAppContext';
import { formatDecimalText } from '@/lib/input/decimalText';
import type { InputProblem } from '@/types/input.types';

interface ReadingButtonsProps {
  problem: InputProblem | undefined;
  onSelect: (text: string) => void;
}

/** Offers both readings of an ambiguous number. Renders nothing for any other problem. */
export function ReadingButtons({ problem, onSelect }: ReadingButtonsProps) {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  if (problem?.code !== 'ambiguous') return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {problem.readings.map((reading) => {
        const text = formatDecimalText(reading, locale);
        return (
          <Button
            key={reading}
            label={text}
            accessibleLabel={t('fields.useReading', { value: text })}
            variant="tinted"
            size="small"
            className="grow"
            onPress={() => onSelect(text)}
          />
        );
      })}
    </View>
  );
}
