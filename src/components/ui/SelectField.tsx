import ChevronDown from 'lucide-react-native/icons/chevron-down';

import { AppText } from './AppText';
import { Field } from './Field';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SelectFieldProps {
  label: string;
  value: string;
  onPress: () => void;
}

/** A field that shows the current choice and opens a picker. */
export function SelectField({ label, value, onPress }: SelectFieldProps) {
  return (
    <Field label={label}>
      <Touchable
        label={`${label}: ${value}`}
        onPress={onPress}
        className="min-h-13 flex-row items-center gap-1 rounded-control border border-border bg-card px-[11px]"
      >
        <AppText variant="strong" numberOfLines={1} className="flex-1 text-lg">
          {value}
        </AppText>
        <Icon icon={ChevronDown} tone="muted" sizePx={18} />
      </Touchable>
    </Field>
  );
}
