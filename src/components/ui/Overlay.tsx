import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type LayoutChangeEvent } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { useAnnouncement } from '@/hooks/app/useAnnouncement';
import { TRANSITION_MS } from '@/theme/tokens';

interface OverlayProps {
  role: 'dialog' | 'alertdialog';
  label: string;
  /** Hides the overlay from screen readers while another one covers it. */
  isHidden?: boolean;
  onLayout?: (event: LayoutChangeEvent) => void;
  onDismiss: () => void;
  children: ReactNode;
}

/** The full-screen modal layer of sheets and dialogs. A tap on its scrim calls `onDismiss`. */
export function Overlay({
  role,
  label,
  isHidden = false,
  onLayout,
  onDismiss,
  children,
}: OverlayProps) {
  useAnnouncement(label);
  return (
    <Animated.View
      role={role}
      aria-label={label}
      aria-modal={!isHidden}
      accessibilityViewIsModal={!isHidden}
      aria-hidden={isHidden}
      onAccessibilityEscape={onDismiss}
      onLayout={onLayout}
      entering={FadeIn.duration(TRANSITION_MS)}
      exiting={FadeOut.duration(TRANSITION_MS)}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onDismiss}
        className="absolute inset-0 bg-scrim"
      />
      {children}
    </Animated.View>
  );
}
