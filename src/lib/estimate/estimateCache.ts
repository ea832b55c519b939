import { runInSlices } from '@/lib/slicedTask';
import type { Pricing, ProjectContents } from '@/types/project.types';
import type { Room } from '@/types/room.types';

import { calculateProjectEstimate, combineEstimates, type Estimate } from './estimate';
import { calculateSlicedEstimate, MAX_IMMEDIATE_ROOM_COUNT } from './slicedEstimate';

interface CacheEntry {
  pricingKey: string;
  rooms: readonly Room[];
  estimate: Estimate;
}

export interface EstimateCache {
  getEstimate: (contents: ProjectContents) => Estimate;
  /** Fills the cache for a large project in slices, so that `getEstimate` does not block. */
  prepareEstimate: (contents: ProjectContents) => Promise<void>;
  removeEstimate: (projectId: string) => void;
}

/** Equal for two pricings exactly when they give the same estimates. */
function getPricingKey(pricing: Pricing): string {
  const { displayUnit, currency, pricePerUnit, bufferPct, areaBasis, loadFactorPct } = pricing;
  return [displayUnit, currency, pricePerUnit, bufferPct, areaBasis, loadFactorPct].join(':');
}

/** Returns what remains of each list without their common prefix and suffix. */
function diffRooms(previous: readonly Room[], next: readonly Room[]) {
  let startIndex = 0;
  let previousEnd = previous.length;
  let nextEnd = next.length;
  while (startIndex < previousEnd && previous[startIndex] === next[startIndex]) startIndex += 1;
  while (
    previousEnd > startIndex &&
    nextEnd > startIndex &&
    previous[previousEnd - 1] === next[nextEnd - 1]
  ) {
    previousEnd -= 1;
    nextEnd -= 1;
  }
  return {
    removedRooms: previous.slice(startIndex, previousEnd),
    addedRooms: next.slice(startIndex, nextEnd),
  };
}

function updateEstimate(entry: CacheEntry, { project, rooms }: ProjectContents): Estimate {
  if (entry.rooms === rooms) return entry.estimate;
  const { removedRooms, addedRooms } = diffRooms(entry.rooms, rooms);
  // A room in both lists was only moved, and does not change the total.
  const removedSet = new Set(removedRooms);
  const addedSet = new Set(addedRooms);
  const removed = calculateProjectEstimate(
    project,
    removedRooms.filter((room) => !addedSet.has(room)),
  );
  const added = calculateProjectEstimate(
    project,
    addedRooms.filter((room) => !removedSet.has(room)),
  );
  return combineEstimates(combineEstimates(entry.estimate, 'minus', removed), 'plus', added);
}

/**
 * Keeps each project's last total and recalculates only the rooms that changed. Decimal addition
 * is exact, so the result equals a full recalculation.
 */
export function createEstimateCache(): EstimateCache {
  const entriesByProjectId = new Map<string, CacheEntry>();
  return {
    getEstimate(contents) {
      const { project, rooms } = contents;
      const pricingKey = getPricingKey(project);
      const entry = entriesByProjectId.get(project.id);
      const estimate =
        entry?.pricingKey === pricingKey
          ? updateEstimate(entry, contents)
          : calculateProjectEstimate(project, rooms);
      entriesByProjectId.set(project.id, { pricingKey, rooms, estimate });
      return estimate;
    },

    async prepareEstimate({ project, rooms }) {
      const pricingKey = getPricingKey(project);
      const entry = entriesByProjectId.get(project.id);
      const isCached = entry?.pricingKey === pricingKey && entry.rooms === rooms;
      if (isCached || rooms.length <= MAX_IMMEDIATE_ROOM_COUNT) return;
      const estimate = await runInSlices(calculateSlicedEstimate(project, rooms));
      entriesByProjectId.set(project.id, { pricingKey, rooms, estimate });
    },

    removeEstimate: (projectId) => entriesByProjectId.delete(projectId),
  };
}
