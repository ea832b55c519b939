import type { LucideIcon } from 'lucide-react-native';

import type { Tone } from './AppText';
import { Icon } from './Icon';
import { mergeClassNames } from './mergeClassNames';
import { Touchable } from './Touchable';

const VARIANTS = {
  filled: { className: 'bg-surface', tone: 'foreground', sizePx: 21 },
  tinted: { className: 'bg-accentSurface', tone: 'accent', sizePx: 21 },
  outlined: { className: 'border border-border bg-card', tone: 'foreground', sizePx: 20 },
  plain: { className: '', tone: 'foreground', sizePx: 26 },
  quiet: { className: '', tone: 'muted', sizePx: 20 },
} satisfies Record<string, { className: string; tone: Tone; sizePx: number }>;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  isDisabled,
  className,
}: IconButtonProps) {
  const { tone, sizePx, className: variantClassName } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={() => void onPress()}
      className={mergeClassNames(
        'items-center justify-center rounded-full',
        variantClassName,
        className,
      )}
    >
      <Icon icon={icon} tone={tone} sizePx={sizePx} />
    </Touchable>
  );
}
