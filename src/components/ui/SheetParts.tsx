import { BottomSheetFooter, type BottomSheetFooterProps } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';

import { useSafePadding } from '@/hooks/app/useDevice';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface SheetContent {
  title: string;
  subtitle?: string;
  header?: ReactNode;
  footer?: ReactNode;
  /** True once the opening animation has ended. */
  isOpen: boolean;
  onFooterLayout: (event: LayoutChangeEvent) => void;
  requestClose: () => void;
}

/** The sheet library takes component types for its parts, so their content arrives by context. */
export const SheetContext = createContext<SheetContent | null>(null);

export function SheetBackground() {
  return <View className="absolute -inset-px rounded-t-sheet border border-border bg-background" />;
}

export function SheetHeader() {
  const { t } = useTranslation();
  const sheet = use(SheetContext);
  if (!sheet) return null;
  return (
    <View className="gap-2 px-4 pb-2 pt-2">
      <View className="h-1 w-10 self-center rounded-full bg-border" />
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText role="heading" variant="title" numberOfLines={2}>
            {sheet.title}
          </AppText>
          {sheet.subtitle !== undefined && (
            <AppText variant="small" tone="muted">
              {sheet.subtitle}
            </AppText>
          )}
        </View>
        <IconButton icon={X} label={t('actions.close')} onPress={sheet.requestClose} />
      </View>
      {sheet.header}
    </View>
  );
}

export function SheetFooter({ animatedFooterPosition }: BottomSheetFooterProps) {
  const sheet = use(SheetContext);
  const { paddingBottom } = useSafePadding();
  return (
    <BottomSheetFooter animatedFooterPosition={animatedFooterPosition}>
      <View
        className="gap-2 bg-background px-4 pt-2"
        style={{ paddingBottom }}
        onLayout={sheet?.onFooterLayout}
      >
        {sheet?.footer}
      </View>
    </BottomSheetFooter>
  );
}
