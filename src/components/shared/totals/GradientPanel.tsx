import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/hooks/app/usePalette';
import { RADII_PX } from '@/theme/tokens';

export function GradientPanel({ children }: { children: ReactNode }) {
  const { totalsStart, totalsEnd } = usePalette();
  return (
    <LinearGradient
      colors={[totalsStart, totalsEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={{ borderRadius: RADII_PX.totals }}
    >
      <View className="gap-2.5 px-4 py-3.5">{children}</View>
    </LinearGradient>
  );
}
