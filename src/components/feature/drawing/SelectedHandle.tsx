import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { ScreenPoint } from '@/lib/drawing/viewport';
import { TRANSITION_MS } from '@/theme/tokens';

const HALO_RADIUS_PX = 24;
/** Large enough to show around a fingertip. */
const TOUCHED_HALO_SCALE = 1.6;

interface SelectedHandleProps {
  center: ScreenPoint;
  color: string;
  isTouched: boolean;
}

export function SelectedHandle({ center, color, isTouched }: SelectedHandleProps) {
  const haloStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: withTiming(isTouched ? TOUCHED_HALO_SCALE : 1, { duration: TRANSITION_MS }) },
    ],
  }));
  const transform = [
    { translateX: center.xPx - HALO_RADIUS_PX },
    { translateY: center.yPx - HALO_RADIUS_PX },
  ];
  return (
    <View className="absolute left-0 top-0 items-center justify-center" style={{ transform }}>
      <Animated.View style={haloStyle}>
        <View
          className="rounded-full opacity-20"
          style={{ backgroundColor: color, padding: HALO_RADIUS_PX }}
        />
      </Animated.View>
      <View className="absolute h-5 w-5 rounded-full" style={{ backgroundColor: color }} />
    </View>
  );
}
