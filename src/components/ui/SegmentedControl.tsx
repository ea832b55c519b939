import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { SHADOWS } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-control bg-surface p-px"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const tone = isSelected ? 'accent' : 'muted';
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="grow flex-row items-center justify-center gap-1.5 px-1.5"
          >
            {isSelected && (
              <View className="absolute inset-0.5 rounded-xl bg-raised" style={SHADOWS.raised} />
            )}
            {option.icon && <Icon icon={option.icon} tone={tone} sizePx={16} />}
            <AppText variant="label" tone={tone}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
