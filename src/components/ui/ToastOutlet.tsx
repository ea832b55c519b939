import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useActiveToast } from '@/hooks/app/useOverlays';
import { GUTTER_PX, SHADOWS, TRANSITION_MS } from '@/theme/tokens';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const MESSAGE_DURATION_MS = 3000;
const ACTION_DURATION_MS = 8000;

export function ToastOutlet({ bottomPx }: { bottomPx: number }) {
  const { toast, dismissToast } = useActiveToast();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(
      dismissToast,
      toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [dismissToast, toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <Animated.View
      entering={FadeIn.duration(TRANSITION_MS)}
      style={{
        position: 'absolute',
        left: GUTTER_PX,
        right: GUTTER_PX,
        bottom: bottomPx,
        pointerEvents: action ? 'auto' : 'none',
      }}
    >
      <View
        className="min-h-12 flex-row items-center rounded-control bg-toast"
        style={SHADOWS.floating}
      >
        <AppText role="status" variant="label" tone="totalsText" className="flex-1 px-4 py-2">
          {message}
        </AppText>
        {action && (
          <Touchable
            label={action.label}
            className="justify-center px-4"
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          >
            <AppText variant="label" tone="totalsArea" className="font-title">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </Animated.View>
  );
}
