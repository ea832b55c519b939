import * as z from 'zod';

export const UNITS = ['ftin', 'yd', 'm', 'cm', 'mm'] as const;
export const AREA_BASES = ['net', 'gross', 'loaded'] as const;

export const MAX_LENGTH_MM = 1_000_000;
export const MAX_BUFFER_PCT = 100;
export const MAX_LOAD_FACTOR_PCT = 200;

export const unitSchema = z.enum(UNITS);
export const areaBasisSchema = z.enum(AREA_BASES);
export const lengthMmSchema = z.number().positive().max(MAX_LENGTH_MM);

/** Prices and percentages are strings, so that they never pass through binary floating point. */
export const decimalStringSchema = z
  .string()
  .max(60)
  .regex(/^\d+(\.\d+)?$/);
export const bufferPctSchema = decimalStringSchema.refine((pct) => Number(pct) <= MAX_BUFFER_PCT);
export const loadFactorPctSchema = decimalStringSchema.refine(
  (pct) => Number(pct) <= MAX_LOAD_FACTOR_PCT,
);

export type Unit = z.infer<typeof unitSchema>;
export type AreaBasis = z.infer<typeof areaBasisSchema>;
/** A non-negative decimal with a point separator and no grouping, such as `"1250.5"`. */
export type DecimalString = string;
