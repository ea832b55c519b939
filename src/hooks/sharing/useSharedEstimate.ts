import { useQuery, useQueryClient } from '@tanstack/react-query';
import { addEventListener as addLinkListener } from 'expo-linking';
import { useEffect } from 'react';

import { useServices } from '@/hooks/app/useAppContext';
import { parseSharePayload } from '@/lib/sharing/sharePayload';
import { runInSlices } from '@/lib/slicedTask';
import { classifyApiError } from '@/services/apiError';

const getQueryKey = (shareId: string) => ['sharedEstimate', shareId];

function getErrorStatus(error: Error) {
  const { kind } = classifyApiError(error);
  return kind === 'connection' || kind === 'notFound' ? kind : 'server';
}

/**
 * Loads a link's snapshot each time the link is opened. It is also checked when the app returns to
 * the foreground, and if only that check fails, the snapshot that is on screen stays.
 */
export function useSharedEstimate(shareId: string) {
  const { shares } = useServices();
  const queryClient = useQueryClient();
  const { data, error, refetch } = useQuery({
    queryKey: getQueryKey(shareId),
    queryFn: async ({ signal }) => {
      const share = await shares.fetchShare(shareId, signal);
      if (share.revoked) return { status: 'revoked' } as const;
      const parsedPayload = await runInSlices(parseSharePayload(share.payload), { signal });
      return { ...parsedPayload, sharedAt: share.updatedAt };
    },
    // A deep comparison of thousands of rooms would block the JavaScript thread.
    structuralSharing: false,
  });

  // The router keeps the screen mounted when its own link is opened again.
  useEffect(() => {
    const subscription = addLinkListener('url', ({ url }) => {
      if (url.includes(shareId)) void queryClient.resetQueries({ queryKey: getQueryKey(shareId) });
    });
    return () => subscription.remove();
  }, [queryClient, shareId]);

  return {
    result: data ?? ({ status: error ? getErrorStatus(error) : 'loading' } as const),
    reloadEstimate: () => refetch(),
  };
}
