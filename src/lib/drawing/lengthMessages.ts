import type { Formatter } from '@/lib/format/formatter';
import { getSideLetter } from '@/lib/format/sideLetter';
import { i18n } from '@/locales/i18n';
import type { Drawing } from '@/types/drawing.types';
import type { Unit } from '@/types/value.types';

import { getSideLength } from './edits';
import { isSideDetermined } from './parallelSides';
import type { SideLengthChange } from './sideLength';

const t = i18n.getFixedT(null, 'drawing');

export function listSideLetters(sideIndexes: readonly number[]): string {
  return sideIndexes.map(getSideLetter).join(', ');
}

/** Names the other sides that a typed length changes. */
export function describeSideChange(
  { drawing, resizedSideIndexes, turnedSideIndex }: SideLengthChange,
  unit: Unit,
  { formatLength }: Formatter,
): string {
  const sideIndex = turnedSideIndex ?? resizedSideIndexes[0];
  if (sideIndex === undefined) return t('entry.noOtherChange');
  if (resizedSideIndexes.length > 1) {
    return t('entry.sidesChange', { sides: listSideLetters(resizedSideIndexes) });
  }
  const length = formatLength(getSideLength(drawing, sideIndex), unit);
  const messageKey = turnedSideIndex === null ? 'entry.sideChange' : 'entry.sideTurn';
  return t(messageKey, { side: getSideLetter(sideIndex), length });
}

/** States a side's length and where that length came from. */
export function describeCurrentLength(
  drawing: Drawing,
  sideIndex: number,
  unit: Unit,
  { formatLength }: Formatter,
): string {
  const length = formatLength(getSideLength(drawing, sideIndex), unit);
  if (drawing.typedSideIndexes.includes(sideIndex)) return t('entry.current.typed', { length });
  return t(`entry.current.${isSideDetermined(drawing, sideIndex) ? 'calculated' : 'drawn'}`, {
    length,
  });
}
