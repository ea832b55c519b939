import { useRef, useState } from 'react';

/** Ignores further calls while the promise that `action` returned is pending. */
export function usePendingAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => unknown,
) {
  // State alone would let a second tap through before the next render.
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function runAction(...parameters: Parameters) {
    if (isPendingRef.current) return;
    const result = action(...parameters);
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    setIsPending(true);
    void result.finally(() => {
      isPendingRef.current = false;
      setIsPending(false);
    });
  }

  return { runAction, isPending };
}
