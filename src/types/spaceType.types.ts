import * as z from 'zod';

import { bufferPctSchema, decimalStringSchema, unitSchema } from './value.types';

const MAX_SPACE_TYPE_NAME_LENGTH = 40;

export const spaceTypeNameSchema = z.string().trim().min(1).max(MAX_SPACE_TYPE_NAME_LENGTH);

export const spaceTypeSchema = z.object({
  id: z.uuid(),
  name: spaceTypeNameSchema,
  builtIn: z.boolean(),
  defaultBufferPct: bufferPctSchema.nullable(),
  defaultPrice: decimalStringSchema.nullable(),
  defaultPriceUnit: unitSchema.nullable(),
});

export type SpaceType = z.infer<typeof spaceTypeSchema>;
