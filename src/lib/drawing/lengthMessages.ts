import type { Formatter } from '@/lib/format/formatter';
import { getSideLetter } from '@/lib/format/sideLetter';
import { i18n } from '@/locales/i18n';
import type { Drawing } from '@/types/drawing.types';
import type { Unit } from '@/types/value.types';

import { isCalculatedSlant, isSideDetermined } from './determinacy';
import { getSideLength, isSideTyped } from './edits';
import type { SideLengthChange } from './sideLength';

const t = i18n.getFixedT(null, 'drawing');

const MAX_LISTED_SIDE_COUNT = 8;

export function listSideLetters(sideIndexes: readonly number[]): string {
  return sideIndexes.map(getSideLetter).join(', ');
}

/** Names the other sides that a typed length changes. */
export function describeSideChange(
  { drawing, resizedSideIndexes, rotatedSideIndexes }: SideLengthChange,
  unit: Unit,
  { formatLength }: Formatter,
): string {
  const changedIndexes = [...new Set([...resizedSideIndexes, ...rotatedSideIndexes])].sort(
    (left, right) => left - right,
  );
  const [sideIndex] = changedIndexes;
  if (sideIndex === undefined) return t('entry.noOtherChange');
  if (changedIndexes.length > MAX_LISTED_SIDE_COUNT) {
    return t('entry.manySidesChange', { sideCount: changedIndexes.length });
  }
  if (changedIndexes.length > 1) {
    return t('entry.sidesChange', { sides: listSideLetters(changedIndexes) });
  }
  const length = formatLength(getSideLength(drawing, sideIndex), unit);
  const messageKey = rotatedSideIndexes.length === 0 ? 'entry.sideChange' : 'entry.sideTurn';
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
  if (isSideTyped(drawing, sideIndex) && !isCalculatedSlant(drawing, sideIndex)) {
    return t('entry.current.typed', { length });
  }
  return t(`entry.current.${isSideDetermined(drawing, sideIndex) ? 'calculated' : 'drawn'}`, {
    length,
  });
}
