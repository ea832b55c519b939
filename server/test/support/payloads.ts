import { EXAMPLE_PAYLOAD, EXAMPLE_ROOM_SUMMARY } from '../../src/shares/examplePayload.js';

interface PayloadOverrides {
  project?: object;
  summary?: object;
  roomSummary?: object;
}

/** Returns EXAMPLE_PAYLOAD with some fields replaced. They are untyped so that they can be invalid. */
export function createPayload({ project, summary, roomSummary }: PayloadOverrides): object {
  return {
    ...EXAMPLE_PAYLOAD,
    project: { ...EXAMPLE_PAYLOAD.project, ...project },
    summary: {
      ...EXAMPLE_PAYLOAD.summary,
      rooms: [{ ...EXAMPLE_ROOM_SUMMARY, ...roomSummary }],
      ...summary,
    },
  };
}
