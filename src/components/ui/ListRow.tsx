import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { ActivityIndicator, View } from 'react-native';

import { usePalette } from '@/hooks/app/usePalette';
import { usePendingAction } from '@/hooks/app/usePendingAction';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { mergeClassNames } from './mergeClassNames';
import { Touchable } from './Touchable';

export interface ListRowProps {
  label: string;
  description?: string;
  value?: string;
  icon?: LucideIcon;
  /** Without it the row is plain text. While a returned promise is pending, taps are ignored. */
  onPress?: () => unknown;
  /** When defined, the row is a radio button. */
  isSelected?: boolean;
  isDestructive?: boolean;
  hasChevron?: boolean;
}

export function ListRow(props: ListRowProps) {
  const { label, description, value, icon, onPress, isSelected, isDestructive, hasChevron } = props;
  const palette = usePalette();
  const { runAction, isPending } = usePendingAction(() => onPress?.());
  const className = mergeClassNames(
    'min-h-14 flex-row items-center gap-3 px-3.5 py-2',
    isSelected && 'bg-accentSurface',
  );
  const content = (
    <>
      {icon && <Icon icon={icon} tone={isDestructive ? 'danger' : 'accent'} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full">
          <AppText variant="strong" tone={isDestructive ? 'danger' : 'foreground'}>
            {label}
          </AppText>
          {!!description && (
            <AppText variant="small" tone="muted">
              {description}
            </AppText>
          )}
        </View>
        {!!value && (
          <AppText variant="small" tone="muted" className="max-w-full">
            {value}
          </AppText>
        )}
      </View>
      {isPending && <ActivityIndicator aria-hidden color={palette.muted} />}
      {isSelected && <Icon icon={Check} tone="accent" />}
      {hasChevron && <Icon icon={ChevronRight} tone="muted" sizePx={18} />}
    </>
  );

  if (!onPress) return <View className={className}>{content}</View>;
  return (
    <Touchable
      label={[label, description, value].filter(Boolean).join(', ')}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-busy={isPending}
      onPress={() => runAction()}
      className={className}
    >
      {content}
    </Touchable>
  );
}
