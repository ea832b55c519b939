import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { navigateBack } from '@/hooks/app/navigation';

const LONG_TITLE_LENGTH = 20;
const EXIT_ICONS = { back: ChevronLeft, close: X };

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  exit?: keyof typeof EXIT_ICONS;
  onExit?: () => unknown;
  /** Actions at the right edge. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  exit = 'back',
  onExit = navigateBack,
  children,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  return (
    <View className="min-h-15 flex-row items-center gap-2 py-1.5 pl-2 pr-4">
      <IconButton
        icon={EXIT_ICONS[exit]}
        label={t(`actions.${exit}`)}
        variant="plain"
        className="-mr-1"
        onPress={onExit}
      />
      <View className="flex-1">
        {title !== undefined && (
          <AppText
            role="heading"
            variant={title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}
            numberOfLines={2}
          >
            {title}
          </AppText>
        )}
        {subtitle !== undefined && (
          <AppText variant="small" tone="muted" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
