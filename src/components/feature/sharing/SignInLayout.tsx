import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppMark } from '@/components/shared/AppMark';
import { ScreenScroll } from '@/components/shared/ScreenScroll';
import { AppText } from '@/components/ui/AppText';
import { useIsKeyboardVisible, useIsShortScreen } from '@/hooks/app/useDevice';

const MARK_SIZE_PX = 80;
const COMPACT_MARK_SIZE_PX = 52;

interface SignInLayoutProps {
  title: string;
  message: string;
  /** Emphasized below `message`. */
  email?: string;
  children: ReactNode;
}

/** The body of a sign-in step. The app's mark gives up its space to the keyboard. */
export function SignInLayout({ title, message, email, children }: SignInLayoutProps) {
  const isKeyboardVisible = useIsKeyboardVisible();
  const isShortScreen = useIsShortScreen();
  const isCompact = isKeyboardVisible || isShortScreen;
  return (
    <ScreenScroll className={isCompact ? 'gap-4 px-6' : 'gap-6 px-6 pt-8'}>
      {!(isKeyboardVisible && isShortScreen) && (
        <View aria-hidden className="items-center">
          <AppMark sizePx={isCompact ? COMPACT_MARK_SIZE_PX : MARK_SIZE_PX} />
        </View>
      )}
      <View>
        <AppText role="heading" variant="title" className="mb-1.5 text-center text-2xl">
          {title}
        </AppText>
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
  );
}
