import type { SlicedTask } from '@/lib/slicedTask';
import type { Pricing } from '@/types/project.types';
import type { Room } from '@/types/room.types';

import { calculateRoomEstimate, combineEstimates, sumEstimates, type Estimate } from './estimate';

/** Estimating more rooms than this in one task delays touches noticeably. */
export const MAX_IMMEDIATE_ROOM_COUNT = 200;

/** `calculateProjectEstimate` as a task that can be suspended before each room. */
export function* calculateSlicedEstimate(
  pricing: Pricing,
  rooms: readonly Room[],
): SlicedTask<Estimate> {
  let total = sumEstimates([]);
  for (const [roomIndex, room] of rooms.entries()) {
    yield roomIndex / rooms.length;
    total = combineEstimates(total, 'plus', calculateRoomEstimate(pricing, room));
  }
  return total;
}
