import * as z from 'zod';

import { vertexSchema, wallSideSchema } from './room.types';

/** An outline being edited. Unlike a room's polygon, it may be open or self-intersecting. */
export const drawingSchema = z.object({
  vertices: z.array(vertexSchema),
  walls: z.array(wallSideSchema),
  typedSideIndexes: z.array(z.int().nonnegative()),
  isClosed: z.boolean(),
});

export type Drawing = z.infer<typeof drawingSchema>;
