import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { Easing } from 'react-native-reanimated';

import { useBackButton, useSafePadding } from '@/hooks/app/useDevice';
import { useFeedback } from '@/hooks/app/useFeedback';
import { FieldScrollerContext, useFieldScrolling } from '@/hooks/app/useFieldScrolling';
import { useLayoutSize } from '@/hooks/app/useLayoutSize';
import { useSheetRegistration } from '@/hooks/app/useOverlays';

import { Overlay } from './Overlay';
import { SheetBackground, SheetContext, SheetFooter, SheetHeader } from './SheetParts';

const ANIMATION_CONFIG = { duration: 220, easing: Easing.out(Easing.cubic) };
/** Below 100, because the library does not move a sheet to position 0 when its container resizes. */
const MAX_HEIGHT_PCT = 99;
const FULL_HEIGHT_SNAP_POINTS = [`${MAX_HEIGHT_PCT}%`];

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Fixed below the title. */
  header?: ReactNode;
  /** Fixed at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Otherwise the sheet is as tall as its content. */
  isFullHeight?: boolean;
  /** Closing then asks first, and the swipe down is off. */
  hasUnsavedChanges?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. Render it as a sibling after its `Screen`. */
export function Sheet({
  isFullHeight = false,
  hasUnsavedChanges = false,
  onClose,
  children,
  ...content
}: SheetProps) {
  const [isOpen, setIsOpen] = useState(false);
  const isScreenFocused = useIsFocused();
  const isCovered = useSheetRegistration(isScreenFocused);
  const { confirmDiscard } = useFeedback();
  const { paddingTop, paddingBottom } = useSafePadding();
  const { size: overlaySize, onLayout: onOverlayLayout } = useLayoutSize();
  const { size: footerSize, onLayout: onFooterLayout } = useLayoutSize();
  const bottomSpacePx = content.footer && footerSize ? footerSize.heightPx : paddingBottom;
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const { contentRef, scrollProps, fieldScroller } = useFieldScrolling(scrollRef, bottomSpacePx);

  function requestClose() {
    if (hasUnsavedChanges)
      void confirmDiscard().then((isConfirmed) => {
        if (isConfirmed) onClose();
      });
    else onClose();
  }

  useBackButton(requestClose, isScreenFocused);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Overlay
      role="dialog"
      label={content.title}
      isHidden={isCovered}
      onLayout={onOverlayLayout}
      onDismiss={requestClose}
    >
      <SheetContext value={{ ...content, isOpen, onFooterLayout, requestClose }}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={paddingTop}
          maxDynamicContentSize={
            overlaySize
              ? Math.floor(((overlaySize.heightPx - paddingTop) * MAX_HEIGHT_PCT) / 100)
              : undefined
          }
          snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
          enableDynamicSizing={!isFullHeight}
          enablePanDownToClose={!hasUnsavedChanges}
          keyboardBlurBehavior="restore"
          backgroundComponent={SheetBackground}
          handleComponent={SheetHeader}
          footerComponent={content.footer ? SheetFooter : undefined}
          animationConfigs={ANIMATION_CONFIG}
          onChange={(snapIndex) => setIsOpen(snapIndex >= 0)}
          onClose={onClose}
        >
          <BottomSheetScrollView ref={scrollRef} {...scrollProps}>
            <View
              ref={contentRef}
              collapsable={false}
              className="gap-4 px-4 pt-2"
              style={{ paddingBottom: bottomSpacePx + 8 }}
            >
              <FieldScrollerContext value={fieldScroller}>{children}</FieldScrollerContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </SheetContext>
    </Overlay>
  );
}
