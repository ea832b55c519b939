import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '@/lib/drawing/viewport';

/** Pass `onLayout` to a view. `size` is null until the view is measured. */
export function useLayoutSize() {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width > 0) setSize({ widthPx: layout.width, heightPx: layout.height });
  }, []);
  return { size, onLayout };
}
