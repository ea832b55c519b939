import { useEffect, useMemo, useState } from 'react';

import { calculateProjectEstimate, type Estimate } from '@/lib/estimate/estimate';
import { calculateSlicedEstimate, MAX_IMMEDIATE_ROOM_COUNT } from '@/lib/estimate/slicedEstimate';
import { runInSlices, type SlicedTask } from '@/lib/slicedTask';
import type { Pricing } from '@/types/project.types';
import type { Room } from '@/types/room.types';

/** Lets the keystroke that changed the requests render before the first slice runs. */
const START_DELAY_MS = 50;

interface EstimateRequest {
  pricing: Pricing;
  rooms: readonly Room[];
}

function* calculateEstimates(requests: readonly EstimateRequest[]): SlicedTask<Estimate[]> {
  const estimates: Estimate[] = [];
  for (const { pricing, rooms } of requests) {
    estimates.push(yield* calculateSlicedEstimate(pricing, rooms));
  }
  return estimates;
}

/**
 * Returns one estimate per request. For many rooms, the work is spread over several turns of the
 * event loop so that typing stays responsive, and the result is null until it ends.
 * `requests` must be memoized.
 */
export function useSlicedEstimates(requests: readonly EstimateRequest[]): Estimate[] | null {
  const [sliced, setSliced] = useState<{ requests: typeof requests; estimates: Estimate[] }>();

  const immediateEstimates = useMemo(() => {
    const roomCount = requests.reduce((sum, { rooms }) => sum + rooms.length, 0);
    if (roomCount > MAX_IMMEDIATE_ROOM_COUNT) return null;
    return requests.map(({ pricing, rooms }) => calculateProjectEstimate(pricing, rooms));
  }, [requests]);

  useEffect(() => {
    if (immediateEstimates) return;
    const controller = new AbortController();
    const timeoutId = setTimeout(() => {
      runInSlices(calculateEstimates(requests), { signal: controller.signal }).then(
        (estimates) => setSliced({ requests, estimates }),
        (error: unknown) => {
          if (!controller.signal.aborted) throw error;
        },
      );
    }, START_DELAY_MS);
    return () => {
      clearTimeout(timeoutId);
      controller.abort();
    };
  }, [immediateEstimates, requests]);

  return immediateEstimates ?? (sliced?.requests === requests ? sliced.estimates : null);
}
