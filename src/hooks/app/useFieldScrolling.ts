import { createContext, useCallback, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, View } from 'react-native';

const FIELD_MARGIN_PX = 8;

interface Scrollable {
  scrollTo: (position: { y: number; animated: boolean }) => void;
}

/** A field reports its frame when it gains the focus, and null when it loses it. */
export const FocusedFieldContext = createContext<(field: View | null) => void>(() => undefined);

/**
 * Keeps the focused field, with its label and message, inside a scroll view whose height changes
 * with the keyboard. `obscuredHeightPx` is the height of a footer that overlaps the scroll view.
 */
export function useFieldScrolling(scrollRef: RefObject<Scrollable | null>, obscuredHeightPx = 0) {
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const viewportRef = useRef({ offsetPx: 0, heightPx: 0 });

  const revealFocusedField = useCallback(() => {
    if (!contentRef.current || viewportRef.current.heightPx === 0) return;
    focusedFieldRef.current?.measureLayout(
      contentRef.current,
      (_x, topPx, _width, fieldHeightPx) => {
        const { offsetPx, heightPx } = viewportRef.current;
        const minOffsetPx = topPx + fieldHeightPx + FIELD_MARGIN_PX - heightPx + obscuredHeightPx;
        const maxOffsetPx = topPx - FIELD_MARGIN_PX;
        const y = Math.max(0, minOffsetPx, Math.min(offsetPx, maxOffsetPx));
        if (y !== offsetPx) scrollRef.current?.scrollTo({ y, animated: false });
      },
    );
  }, [obscuredHeightPx, scrollRef]);

  const setFocusedField = useCallback(
    (field: View | null) => {
      focusedFieldRef.current = field;
      revealFocusedField();
    },
    [revealFocusedField],
  );

  const scrollToTop = useCallback(() => {
    viewportRef.current.offsetPx = 0;
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollRef]);

  const scrollProps = {
    keyboardShouldPersistTaps: 'handled',
    onContentSizeChange: revealFocusedField,
    onLayout: ({ nativeEvent }: LayoutChangeEvent) => {
      viewportRef.current.heightPx = nativeEvent.layout.height;
      revealFocusedField();
    },
    onScroll: ({ nativeEvent }: { nativeEvent: NativeScrollEvent }) => {
      viewportRef.current.offsetPx = nativeEvent.contentOffset.y;
    },
  } as const;

  return { contentRef, scrollProps, setFocusedField, scrollToTop };
}
