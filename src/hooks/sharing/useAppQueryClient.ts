import { focusManager, QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** A request fails at once instead of waiting for a connection, and no result outlives its screen. */
const REQUEST_OPTIONS = { networkMode: 'always', retry: false, gcTime: 0 } as const;

/** Creates the query client, which refetches open queries when the app returns to the foreground. */
export function useAppQueryClient(): QueryClient {
  const [queryClient] = useState(
    () =>
      new QueryClient({ defaultOptions: { queries: REQUEST_OPTIONS, mutations: REQUEST_OPTIONS } }),
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      focusManager.setFocused(status === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return queryClient;
}
