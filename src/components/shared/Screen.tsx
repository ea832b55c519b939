import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { mergeClassNames } from '@/components/ui/mergeClassNames';
import { ToastOutlet } from '@/components/ui/ToastOutlet';
import { useSafePadding } from '@/hooks/app/useDevice';
import { useHasOpenSheet } from '@/hooks/app/useOverlays';

const FILL = { flex: 1 };

interface ScreenProps {
  header?: ReactNode;
  /** Fixed at the bottom, above the home bar or the keyboard. */
  footer?: ReactNode;
  hasFooterBorder?: boolean;
  /** The distance of toasts from the footer. Raise it to clear a floating button. */
  toastOffsetPx?: number;
  children: ReactNode;
}

/** The frame of every screen: safe areas, keyboard avoidance and toasts. */
export function Screen({
  header,
  footer,
  hasFooterBorder = false,
  toastOffsetPx = 12,
  children,
}: ScreenProps) {
  const safePadding = useSafePadding();
  const isFocused = useIsFocused();
  const isCovered = useHasOpenSheet();
  return (
    <View className="flex-1 bg-background" collapsable={false} aria-hidden={isCovered}>
      <KeyboardAvoidingView behavior="padding" style={FILL}>
        <View className="flex-1" style={safePadding}>
          {header}
          <View className="flex-1">
            {children}
            {isFocused && <ToastOutlet bottomPx={toastOffsetPx} />}
          </View>
          {!!footer && (
            <View
              className={mergeClassNames(
                'gap-2 border-border px-4 pt-2.5',
                hasFooterBorder && 'border-t',
              )}
            >
              {footer}
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
