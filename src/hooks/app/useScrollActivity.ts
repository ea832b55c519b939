import { useCallback, useEffect, useRef, useState } from 'react';

const IDLE_TIMEOUT_MS = 500;

/** Pass `onScroll` to a list. `isScrolling` stays true until shortly after its last event. */
export function useScrollActivity() {
  const [isScrolling, setIsScrolling] = useState(false);
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const onScroll = useCallback(() => {
    setIsScrolling(true);
    clearTimeout(timeoutRef.current);
    timeoutRef.current = setTimeout(() => setIsScrolling(false), IDLE_TIMEOUT_MS);
  }, []);

  useEffect(() => () => clearTimeout(timeoutRef.current), []);
  return { isScrolling, onScroll };
}
