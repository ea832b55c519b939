import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NumberField } from '@/components/shared/fields/NumberField';
import { IconButton } from '@/components/ui/IconButton';
import { useFormatter } from '@/hooks/app/useAppContext';
import { Decimal } from '@/lib/decimal';
import { createNumberInput, parseNumberInput } from '@/lib/input/numberInput';
import type { NumberInput } from '@/types/input.types';
import { MAX_BUFFER_PCT } from '@/types/value.types';

export function BufferStepper({
  value,
  onChange,
}: {
  value: NumberInput;
  onChange: (value: NumberInput) => void;
}) {
  const { t } = useTranslation(['projects', 'common']);
  const { locale } = useFormatter();
  const bufferPct = new Decimal(parseNumberInput(value, 'buffer', locale).value ?? 0);
  const stepBuffer = (stepPct: number) =>
    onChange(createNumberInput(bufferPct.plus(stepPct).clamp(0, MAX_BUFFER_PCT).toFixed(), locale));
  return (
    <View className="flex-row items-start justify-center gap-4">
      <IconButton
        icon={Minus}
        label={t('buffer.decrease')}
        className="mt-2"
        onPress={() => stepBuffer(-1)}
      />
      <NumberField
        kind="buffer"
        label={t('common:buffer.custom')}
        isLabelHidden
        isLarge
        value={value}
        onChange={onChange}
        className="w-40"
      />
      <IconButton
        icon={Plus}
        label={t('buffer.increase')}
        className="mt-2"
        onPress={() => stepBuffer(1)}
      />
    </View>
  );
}
