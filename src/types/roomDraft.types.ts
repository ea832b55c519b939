import * as z from 'zod';

import { drawingSchema } from './drawing.types';
import { lengthInputSchema, numberInputSchema } from './input.types';
import { SHAPE_KINDS, wallSideSchema } from './room.types';
import { unitSchema } from './value.types';

/** The state of the room editor, with text as typed. Both shape modes are kept until saving. */
export const roomDraftSchema = z.object({
  id: z.uuid(),
  projectId: z.uuid(),
  label: z.string(),
  spaceTypeId: z.uuid().nullable(),
  inputUnit: unitSchema,
  shapeKind: z.enum(SHAPE_KINDS),
  length: lengthInputSchema,
  width: lengthInputSchema,
  rectangleWalls: z.array(wallSideSchema),
  /** The last outline that the user confirmed with "Done". */
  polygon: drawingSchema.nullable(),
  /** The outline on the canvas. Null while the drawing screen is closed. */
  activeDrawing: drawingSchema.nullable(),
  /** Wall thickness text that does not parse. A null `sideIndex` means all sides. */
  invalidThickness: z.object({ sideIndex: z.int().nullable(), text: z.string() }).nullable(),
  price: numberInputSchema,
  priceUnit: unitSchema,
  buffer: numberInputSchema,
  /** Choosing a space type fills only the fields that the user has not typed. */
  isLabelTyped: z.boolean(),
  isPriceTyped: z.boolean(),
  isBufferTyped: z.boolean(),
});

export type RoomDraft = z.infer<typeof roomDraftSchema>;
