import { createContext, useCallback, useMemo, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, View } from 'react-native';

const FIELD_MARGIN_PX = 8;

type FieldRef = RefObject<View | null>;

interface Scrollable {
  scrollTo: (position: { y: number; animated: boolean }) => void;
}

interface FieldScroller {
  /** Scrolls to the field once. */
  revealField: (fieldRef: FieldRef | null) => void;
  /** Keeps the field in view until it is replaced, or cleared with null. */
  setFocusedField: (fieldRef: FieldRef | null) => void;
}

/** Null outside a scroll view. */
export const FieldScrollerContext = createContext<FieldScroller | null>(null);

/**
 * Keeps the focused field, with its label and message, inside a scroll view whose height changes
 * with the keyboard. `obscuredHeightPx` is the height of a footer that overlaps the scroll view.
 */
export function useFieldScrolling(scrollRef: RefObject<Scrollable | null>, obscuredHeightPx = 0) {
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<FieldRef>(null);
  const viewportRef = useRef({ offsetPx: 0, heightPx: 0 });

  const scrollToOffset = useCallback(
    (offsetPx: number) => {
      if (offsetPx === viewportRef.current.offsetPx) return;
      scrollRef.current?.scrollTo({ y: offsetPx, animated: false });
      viewportRef.current.offsetPx = offsetPx;
    },
    [scrollRef],
  );

  const fieldScroller = useMemo((): FieldScroller => {
    function revealField(fieldRef: FieldRef | null) {
      if (!contentRef.current || viewportRef.current.heightPx === 0) return;
      fieldRef?.current?.measureLayout(contentRef.current, (_x, topPx, _width, fieldHeightPx) => {
        const { offsetPx, heightPx } = viewportRef.current;
        const minOffsetPx = topPx + fieldHeightPx + FIELD_MARGIN_PX - heightPx + obscuredHeightPx;
        const maxOffsetPx = topPx - FIELD_MARGIN_PX;
        // The top is preferred, because a plan above the field then shows too.
        scrollToOffset(
          minOffsetPx <= 0 ? 0 : Math.max(minOffsetPx, Math.min(offsetPx, maxOffsetPx)),
        );
      });
    }

    function setFocusedField(fieldRef: FieldRef | null) {
      focusedFieldRef.current = fieldRef;
      revealField(fieldRef);
    }

    return { revealField, setFocusedField };
  }, [obscuredHeightPx, scrollToOffset]);

  const revealFocusedField = () => fieldScroller.revealField(focusedFieldRef.current);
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

  return { contentRef, scrollProps, fieldScroller, scrollToOffset };
}
