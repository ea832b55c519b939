import { convertLengthInput, parseLengthInput } from '@/lib/input/lengthInput';
import type { LengthInput } from '@/types/input.types';
import type { DeviceLocale } from '@/types/locale.types';
import type { RoomShape } from '@/types/room.types';
import type { Unit } from '@/types/value.types';

/** The sides on which a plan shows a rectangle's two dimensions: top and left. */
export const RECTANGLE_SIDE_INDEXES = { length: 0, width: 3 };

export type RectangleDimension = keyof typeof RECTANGLE_SIDE_INDEXES;

export interface RectangleInput extends Record<RectangleDimension, LengthInput> {
  inputUnit: Unit;
}

export function parseRectangleInput(input: RectangleInput, locale: DeviceLocale): RoomShape | null {
  const lengthMm = parseLengthInput(input.length, input.inputUnit, locale).value;
  const widthMm = parseLengthInput(input.width, input.inputUnit, locale).value;
  if (lengthMm === undefined || widthMm === undefined) return null;
  return { shapeKind: 'rect', lengthMm, widthMm, vertices: [] };
}

export function convertRectangleInput(
  input: RectangleInput,
  inputUnit: Unit,
  locale: DeviceLocale,
): RectangleInput {
  return {
    inputUnit,
    length: convertLengthInput(input.length, input.inputUnit, inputUnit, locale),
    width: convertLengthInput(input.width, input.inputUnit, inputUnit, locale),
  };
}
