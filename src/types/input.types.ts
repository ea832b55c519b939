import * as z from 'zod';

import { decimalStringSchema, lengthMmSchema, type DecimalString } from './value.types';

/**
 * The state of a numeric field. `text` can be a rounded rendering of a stored value, so
 * `exactValue` holds that value until the user types.
 */
export const numberInputSchema = z.object({
  text: z.string(),
  exactValue: decimalStringSchema.nullable(),
});

/** The state of a length field. For `ftin`, `text` holds the feet. */
export const lengthInputSchema = z.object({
  text: z.string(),
  inchesText: z.string(),
  exactMm: lengthMmSchema.nullable(),
});

export type NumberInput = z.infer<typeof numberInputSchema>;
export type LengthInput = z.infer<typeof lengthInputSchema>;

export type InputProblem =
  | { code: 'required' | 'notANumber' | 'notInches' | 'notPositive' | 'outOfRange' }
  | { code: 'tooManyDecimals'; maxDecimalPlaces: number }
  | { code: 'ambiguous'; readings: readonly DecimalString[] };

export type ParseResult<Value, Problem = InputProblem> =
  { value: Value; problem?: undefined } | { value?: undefined; problem: Problem };
