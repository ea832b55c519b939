import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppMark } from '@/components/shared/AppMark';
import { Screen } from '@/components/shared/Screen';
import { ScreenHeader } from '@/components/shared/ScreenHeader';
import { ScreenScroll } from '@/components/shared/ScreenScroll';
import { AppText } from '@/components/ui/AppText';
import { useIsKeyboardVisible } from '@/hooks/app/useDevice';
import { useIsShortScreen } from '@/hooks/app/useScreenSize';

const MARK_SIZE_PX = 80;
const COMPACT_MARK_SIZE_PX = 52;

interface SignInLayoutProps {
  title: string;
  message: string;
  /** Emphasized below `message`. */
  email?: string;
  onExit?: () => void;
  children: ReactNode;
}

/** The frame of a sign-in step. On a short screen the title moves to the header, for the keyboard. */
export function SignInLayout({ title, message, email, onExit, children }: SignInLayoutProps) {
  const isKeyboardVisible = useIsKeyboardVisible();
  const isShortScreen = useIsShortScreen();
  const isCompact = isKeyboardVisible || isShortScreen;
  return (
    <Screen header={<ScreenHeader title={isShortScreen ? title : undefined} onExit={onExit} />}>
      <ScreenScroll className={isCompact ? 'gap-4' : 'gap-6 pt-8'}>
        {!(isKeyboardVisible && isShortScreen) && (
          <View aria-hidden className="items-center">
            <AppMark sizePx={isCompact ? COMPACT_MARK_SIZE_PX : MARK_SIZE_PX} />
          </View>
        )}
        <View>
          {!isShortScreen && (
            <AppText role="heading" variant="title" className="mb-1.5 text-center text-2xl">
              {title}
            </AppText>
          )}
          <AppText tone="muted" className="text-center">
            {message}
          </AppText>
          {email !== undefined && (
            <AppText variant="strong" className="text-center font-title">
              {email}
            </AppText>
          )}
        </View>
        {children}
      </ScreenScroll>
    </Screen>
  );
}
