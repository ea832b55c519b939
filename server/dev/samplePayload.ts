import {
  EXAMPLE_PAYLOAD,
  EXAMPLE_ROOM,
  EXAMPLE_ROOM_SUMMARY,
} from '../src/shares/examplePayload.js';
import type { SharePayload } from '../src/shares/share.schemas.js';

/** Repeats the example room to give a payload of realistic size. The totals are not recalculated. */
export function createSamplePayload(roomCount: number): SharePayload {
  const rooms = Array.from({ length: roomCount }, (_, index) => ({
    ...EXAMPLE_ROOM,
    id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
    label: `Room ${index + 1}`,
  }));

  return {
    ...EXAMPLE_PAYLOAD,
    project: { ...EXAMPLE_PAYLOAD.project, roomOrder: rooms.map(({ id }) => id) },
    rooms,
    summary: {
      ...EXAMPLE_PAYLOAD.summary,
      roomCount: `${roomCount} rooms`,
      rooms: rooms.map(({ label }) => ({ ...EXAMPLE_ROOM_SUMMARY, label })),
    },
  };
}
