import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { StatusMessage } from '@/components/shared/StatusMessage';
import { ThemeRoot } from '@/components/shared/ThemeRoot';
import { Button } from '@/components/ui/Button';
import { DialogOutlet } from '@/components/ui/DialogOutlet';
import { useHasOpenSheet } from '@/hooks/app/useOverlays';
import { usePalette } from '@/hooks/app/usePalette';
import { useStartup } from '@/hooks/app/useStartup';
import { useAppQueryClient } from '@/hooks/sharing/useAppQueryClient';

function RootNavigator() {
  const { t } = useTranslation();
  const { status, reloadData } = useStartup();
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  const hasOpenSheet = useHasOpenSheet();

  const loadFailure = status === 'failed' && (
    <StatusMessage
      icon={DatabaseZap}
      isError
      title={t('loadFailure.title')}
      message={t('loadFailure.message')}
    >
      <Button label={t('actions.tryAgain')} onPress={reloadData} />
    </StatusMessage>
  );

  return (
    <Stack
      // The navigator mounts before the data loads, or a link that arrives meanwhile would be lost.
      screenLayout={({ children }) => <>{status === 'ready' ? children : loadFailure}</>}
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'default',
        // The iOS back swipe would otherwise discard the form in an open sheet.
        gestureEnabled: !hasOpenSheet,
        contentStyle: { backgroundColor: palette.background },
      }}
    />
  );
}

export function RootLayout() {
  const queryClient = useAppQueryClient();
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeRoot>
          <DialogOutlet>
            <QueryClientProvider client={queryClient}>
              <RootNavigator />
            </QueryClientProvider>
          </DialogOutlet>
        </ThemeRoot>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
