import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';

import { PlanSurface } from './plan/PlanSurface';
import { ScreenScroll } from './ScreenScroll';

interface StatusMessageProps {
  title: string;
  message: string;
  icon?: LucideIcon;
  isError?: boolean;
  /** Shown in place of an icon. */
  illustration?: ReactNode;
  /** Buttons. */
  children?: ReactNode;
}

/** An empty, error or result state that fills the body of a screen. */
export function StatusMessage({
  title,
  message,
  icon,
  isError = false,
  illustration,
  children,
}: StatusMessageProps) {
  return (
    <ScreenScroll className="justify-center gap-2 px-6 pb-12">
      {illustration}
      {icon && (
        <View className="h-32 w-32 items-center justify-center self-center">
          <PlanSurface className="absolute inset-0 rounded-full" />
          <Icon icon={icon} tone={isError ? 'danger' : 'accent'} sizePx={48} />
        </View>
      )}
      <AppText role="heading" variant="title" className="mt-4 text-center text-2xl">
        {title}
      </AppText>
      <AppText tone="muted" className="text-center">
        {message}
      </AppText>
      <View className="mt-4 gap-3">{children}</View>
    </ScreenScroll>
  );
}
