import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { mergeClassNames } from '@/components/ui/mergeClassNames';
import { FieldScrollerContext, useFieldScrolling } from '@/hooks/app/useFieldScrolling';

interface ScreenScrollProps {
  /** Stays in place above the scrolling content. */
  fixedHeader?: ReactNode;
  /** A new value scrolls back to the top. */
  contentId?: string;
  className?: string;
  children: ReactNode;
}

/** The scrolling body of a screen, with gutters. Keeps the focused field in view. */
export function ScreenScroll({ fixedHeader, contentId, className, children }: ScreenScrollProps) {
  const scrollRef = useRef<ScrollView>(null);
  const { contentRef, scrollProps, fieldScroller, scrollToOffset } = useFieldScrolling(scrollRef);
  useLayoutEffect(() => scrollToOffset(0), [contentId, scrollToOffset]);
  return (
    <>
      {!!fixedHeader && <View className="px-4 pb-2">{fixedHeader}</View>}
      <ScrollView
        ref={scrollRef}
        className="flex-1"
        contentContainerClassName="grow"
        scrollEventThrottle={32}
        {...scrollProps}
      >
        <View
          ref={contentRef}
          collapsable={false}
          className={mergeClassNames('grow gap-3 px-4 pb-4 pt-1', className)}
        >
          <FieldScrollerContext value={fieldScroller}>{children}</FieldScrollerContext>
        </View>
      </ScrollView>
    </>
  );
}
