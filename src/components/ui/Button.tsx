import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, View } from 'react-native';

import { usePalette } from '@/hooks/app/usePalette';
import { usePendingAction } from '@/hooks/app/usePendingAction';

import { AppText, type Tone } from './AppText';
import { Icon } from './Icon';
import { mergeClassNames } from './mergeClassNames';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-accent', tone: 'onAccent' },
  secondary: { className: 'border border-border bg-surface', tone: 'foreground' },
  tinted: { className: 'bg-accentSurface', tone: 'accent' },
  danger: { className: 'bg-dangerSurface', tone: 'danger' },
  /** On a banner. */
  plain: { className: 'bg-background', tone: 'foreground' },
  /** On the totals gradient. */
  inverse: { className: 'bg-totalsText', tone: 'totalsEnd' },
  link: { className: 'px-2', tone: 'accent' },
} satisfies Record<string, { className: string; tone: Tone }>;

const SIZES = {
  regular: { container: 'min-h-13 px-4', text: 'text-lg' },
  small: { container: 'px-3.5', text: 'text-sm' },
};

interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores taps. */
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: LucideIcon;
  /** Replaces `label` for screen readers, when the label alone is ambiguous. */
  accessibleLabel?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  accessibleLabel = label,
  isDisabled = false,
  isLoading = false,
  className,
}: ButtonProps) {
  const palette = usePalette();
  const { runAction, isPending } = usePendingAction(onPress);
  const { tone, className: variantClassName } = VARIANTS[variant];
  const isBusy = isLoading || isPending;
  return (
    <Touchable
      label={accessibleLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => {
        if (!isLoading) runAction();
      }}
      className={mergeClassNames(
        'justify-center rounded-control py-1.5',
        SIZES[size].container,
        variantClassName,
        className,
      )}
    >
      <View
        className={mergeClassNames(
          'flex-row items-center justify-center gap-2',
          isBusy && 'opacity-0',
        )}
      >
        {icon && <Icon icon={icon} tone={tone} sizePx={size === 'small' ? 18 : 20} />}
        <AppText variant="heading" tone={tone} className={`shrink text-center ${SIZES[size].text}`}>
          {label}
        </AppText>
      </View>
      {isBusy && (
        <View aria-hidden className="absolute inset-0 items-center justify-center">
          <ActivityIndicator color={palette[tone]} />
        </View>
      )}
    </Touchable>
  );
}
