import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/hooks/app/useAppContext';

/** Undefined when signed out. */
export const useSessionEmail = () =>
  useStore(useStores().session.state, ({ session }) => session?.email);

/**
 * Returns a function that opens the sign-in screen. It resolves once the calling screen has the
 * focus again, to whether a new session started.
 */
export function useSignInRequest() {
  const { state } = useStores().session;
  const onFocusRef = useRef<() => void>(undefined);
  useFocusEffect(useCallback(() => onFocusRef.current?.(), []));

  return async () => {
    const previousSession = state.getState().session;
    await new Promise<void>((resolve) => {
      onFocusRef.current = resolve;
      router.navigate('/sign-in');
    });
    const { session } = state.getState();
    return session !== null && session !== previousSession;
  };
}
