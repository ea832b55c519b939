import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { AppText, type Tone } from './AppText';
import { Icon } from './Icon';

export const TINTS = {
  accent: { className: 'bg-accentSurface', tone: 'accent' },
  waste: { className: 'bg-wasteSurface', tone: 'wasteText' },
  danger: { className: 'bg-dangerSurface', tone: 'danger' },
  neutral: { className: 'bg-surface', tone: 'muted' },
} satisfies Record<string, { className: string; tone: Tone }>;

export type Tint = keyof typeof TINTS;

interface TagProps {
  label: string;
  tint?: Tint;
  icon?: LucideIcon;
}

export function Tag({ label, tint = 'accent', icon }: TagProps) {
  const { className, tone } = TINTS[tint];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-full px-2 py-0.5 ${className}`}
    >
      {icon && <Icon icon={icon} tone={tone} sizePx={12} />}
      <AppText variant="caption" tone={tone} className="shrink font-title">
        {label}
      </AppText>
    </View>
  );
}
