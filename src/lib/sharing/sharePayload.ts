import * as z from 'zod';

import { calculateFigures, type Figures } from '@/lib/estimate/figures';
import { calculateSlicedEstimate } from '@/lib/estimate/slicedEstimate';
import { validatePolygon } from '@/lib/geometry/validation';
import type { SlicedTask } from '@/lib/slicedTask';
import { roomSchema, type Room } from '@/types/room.types';
import {
  SHARE_SCHEMA_VERSION,
  sharedProjectSchema,
  type PayloadProblem,
  type SharedEstimate,
} from '@/types/share.types';
import { spaceTypeSchema } from '@/types/spaceType.types';

const newerPayloadSchema = z.object({ schemaVersion: z.int().gt(SHARE_SCHEMA_VERSION) });

/** Omits `summary`, whose figures are the sender's claim. Rooms are validated one at a time. */
const payloadSchema = z.object({
  schemaVersion: z.literal(SHARE_SCHEMA_VERSION),
  project: sharedProjectSchema,
  rooms: z.array(z.unknown()),
  spaceTypes: z.array(spaceTypeSchema.pick({ id: true, name: true })),
});

type ParsedPayload =
  { status: 'ready'; estimate: SharedEstimate; figures: Figures } | { status: PayloadProblem };

function parseRoom(value: unknown): Room | null {
  const room = roomSchema.safeParse(value).data;
  if (!room) return null;
  return room.shapeKind === 'polygon' && validatePolygon(room.vertices) ? null : room;
}

/** Validates a received payload and calculates its figures. One invalid room rejects all of it. */
export function* parseSharePayload(value: unknown): SlicedTask<ParsedPayload> {
  if (newerPayloadSchema.safeParse(value).success) return { status: 'newerVersion' };
  const payload = payloadSchema.safeParse(value).data;
  if (!payload) return { status: 'invalidPayload' };

  const { project, spaceTypes } = payload;
  const roomsById = new Map<string, Room>();
  for (const roomValue of payload.rooms) {
    const room = parseRoom(roomValue);
    if (!room || roomsById.has(room.id)) return { status: 'invalidPayload' };
    roomsById.set(room.id, room);
    yield roomsById.size / payload.rooms.length;
  }

  const rooms = [...roomsById.values()];
  const total = yield* calculateSlicedEstimate(project, rooms);
  return {
    status: 'ready',
    estimate: {
      project,
      rooms,
      spaceTypeNamesById: new Map(spaceTypes.map(({ id, name }) => [id, name])),
    },
    figures: calculateFigures(project, total),
  };
}
