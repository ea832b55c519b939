import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';

import { useIsNarrowScreen } from '@/hooks/app/useScreenSize';

import { AppText, type Tone } from './AppText';
import { Icon } from './Icon';
import { mergeClassNames } from './mergeClassNames';
import { Touchable } from './Touchable';

const VARIANTS = {
  outlined: { className: 'border-border bg-card', tone: 'foreground' },
  accent: { className: 'border-border bg-card', tone: 'accent' },
  selected: { className: 'border-accent bg-accent', tone: 'onAccent' },
  waste: { className: 'border-wasteSurface bg-wasteSurface', tone: 'wasteText' },
} satisfies Record<string, { className: string; tone: Tone }>;

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibleLabel?: string;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** When defined, the chip is a radio button. */
  isSelected?: boolean;
  hasMenu?: boolean;
  className?: string;
  labelClassName?: string;
}

export function Chip({
  label,
  onPress,
  accessibleLabel = label,
  variant = 'outlined',
  icon,
  isSelected,
  hasMenu = false,
  className,
  labelClassName,
}: ChipProps) {
  const { tone, className: variantClassName } = VARIANTS[isSelected ? 'selected' : variant];
  const hasChevron = !useIsNarrowScreen() && hasMenu;
  return (
    <Touchable
      label={accessibleLabel}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      className={mergeClassNames(
        'flex-row items-center justify-center gap-1 rounded-full border px-3.5',
        variantClassName,
        hasChevron && 'pr-2.5',
        className,
      )}
    >
      {icon && <Icon icon={icon} tone={tone} sizePx={16} />}
      <AppText
        variant="label"
        tone={tone}
        className={mergeClassNames('font-title', labelClassName)}
      >
        {label}
      </AppText>
      {hasChevron && <Icon icon={ChevronDown} tone={tone} sizePx={16} />}
    </Touchable>
  );
}
