import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { usePalette } from '@/hooks/app/usePalette';

import type { Tone } from './AppText';

interface IconProps {
  icon: LucideIcon;
  tone?: Tone;
  sizePx?: number;
}

export function Icon({ icon: Glyph, tone = 'foreground', sizePx = 20 }: IconProps) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Glyph color={palette[tone]} size={sizePx} />
    </View>
  );
}
