import { useMemo } from 'react';

import { useFormatter } from '@/hooks/app/useAppContext';
import type { Formatter } from '@/lib/format/formatter';
import { getSideLetter } from '@/lib/format/sideLetter';
import type { Unit } from '@/types/value.types';

const MAX_CACHED_LENGTH_COUNT = 2000;

/** Formatting takes decimal arithmetic, and most lengths are the same from frame to frame. */
function createLabelFormat({ formatLength }: Formatter, unit: Unit) {
  const textsByLength = new Map<number, string>();
  return (sideIndex: number, lengthMm: number): string => {
    if (textsByLength.size > MAX_CACHED_LENGTH_COUNT) textsByLength.clear();
    const text = textsByLength.get(lengthMm) ?? formatLength(lengthMm, unit);
    textsByLength.set(lengthMm, text);
    return `${getSideLetter(sideIndex)} ${text}`;
  };
}

/** Returns the function that formats a side's label, such as "C 7 ft". */
export function useSideLabelFormat(unit: Unit) {
  const formatter = useFormatter();
  return useMemo(() => createLabelFormat(formatter, unit), [formatter, unit]);
}
