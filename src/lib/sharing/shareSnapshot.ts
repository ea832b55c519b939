import { calculateRoomEstimate, combineEstimates, sumEstimates } from '@/lib/estimate/estimate';
import { calculateFigures } from '@/lib/estimate/figures';
import type { Formatter } from '@/lib/format/formatter';
import type { SlicedTask } from '@/lib/slicedTask';
import { i18n } from '@/locales/i18n';
import type { ProjectContents } from '@/types/project.types';
import {
  SHARE_SCHEMA_VERSION,
  sharedProjectSchema,
  type ApiSchemas,
  type SharePayload,
} from '@/types/share.types';
import type { SpaceType } from '@/types/spaceType.types';

import { formatShareDate } from './shareDates';
import { formatHeadline, summarizeRoom, summarizeTotals } from './shareSummary';

interface ShareSnapshot {
  payload: SharePayload;
  sharedAt: string;
  sharedTotal: string;
}

/** Builds the payload for a link, and the share state to store once the server has accepted it. */
export function* buildShareSnapshot(
  { project, rooms }: ProjectContents,
  spaceTypesById: ReadonlyMap<string, SpaceType>,
  formatter: Formatter,
): SlicedTask<ShareSnapshot> {
  // If the clock was set back, an earlier time would mark the new link as out of date.
  const sharedAt = new Date(Math.max(Date.now(), Date.parse(project.updatedAt))).toISOString();
  const usedSpaceTypes = new Set<SpaceType>();
  const roomSummaries: ApiSchemas['RoomSummary'][] = [];
  let total = sumEstimates([]);

  for (const room of rooms) {
    const estimate = calculateRoomEstimate(project, room);
    total = combineEstimates(total, 'plus', estimate);
    const spaceType = room.spaceTypeId === null ? undefined : spaceTypesById.get(room.spaceTypeId);
    if (spaceType) usedSpaceTypes.add(spaceType);
    roomSummaries.push({
      ...summarizeRoom(room, project, calculateFigures(project, estimate), formatter),
      spaceTypeName: spaceType?.name ?? null,
    });
    yield roomSummaries.length / rooms.length;
  }

  const figures = calculateFigures(project, total);
  const payload = {
    schemaVersion: SHARE_SCHEMA_VERSION,
    project: sharedProjectSchema.parse({ ...project, roomOrder: rooms.map(({ id }) => id) }),
    rooms: [...rooms],
    // A space type's default price and buffer are private.
    spaceTypes: [...usedSpaceTypes].map(({ id, name }) => ({ id, name })),
    summary: {
      date: formatShareDate(sharedAt),
      roomCount: i18n.t('roomCount', { count: rooms.length }),
      ...summarizeTotals(project, figures, formatter),
      rooms: roomSummaries,
    },
  };
  return { payload, sharedAt, sharedTotal: formatHeadline(project, figures, formatter) };
}
