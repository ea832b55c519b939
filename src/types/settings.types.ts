import * as z from 'zod';

import { currencySchema } from './currency.types';
import { areaBasisSchema, bufferPctSchema, loadFactorPctSchema, unitSchema } from './value.types';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export const settingsSchema = z.object({
  defaultUnit: unitSchema,
  defaultCurrency: currencySchema,
  defaultBufferPct: bufferPctSchema,
  defaultAreaBasis: areaBasisSchema,
  defaultLoadFactorPct: loadFactorPctSchema,
  appearance: z.enum(APPEARANCES),
});

export type Settings = z.infer<typeof settingsSchema>;
