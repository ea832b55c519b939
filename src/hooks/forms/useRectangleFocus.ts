import { useRef, useState } from 'react';

import type { LengthPart } from '@/lib/input/lengthInput';
import { RECTANGLE_SIDE_INDEXES, type RectangleDimension } from '@/lib/rooms/rectangle';
import type { Unit } from '@/types/value.types';

export interface LengthFieldHandle {
  focus: (part?: LengthPart) => void;
}

interface RectangleInputId {
  dimension: RectangleDimension;
  part: LengthPart;
}

const INPUT_ORDER: readonly RectangleInputId[] = [
  { dimension: 'length', part: 'text' },
  { dimension: 'length', part: 'inchesText' },
  { dimension: 'width', part: 'text' },
  { dimension: 'width', part: 'inchesText' },
];

export type RectangleFocus = ReturnType<typeof useRectangleFocus>;

/** Tracks and moves the focus across the text inputs of a rectangle's length and width. */
export function useRectangleFocus(unit: Unit) {
  const fieldsRef = useRef(new Map<RectangleDimension, LengthFieldHandle | null>());
  const [focusedInput, setFocusedInput] = useState<RectangleInputId | null>(null);
  const inputs = INPUT_ORDER.filter(({ part }) => unit === 'ftin' || part === 'text');
  const nextInput = focusedInput ? inputs[inputs.indexOf(focusedInput) + 1] : undefined;

  return {
    focusedDimension: focusedInput?.dimension ?? null,
    activeSideIndex: focusedInput && RECTANGLE_SIDE_INDEXES[focusedInput.dimension],
    focusLength: () => fieldsRef.current.get('length')?.focus(),
    /** Undefined unless an input other than the last has the focus. */
    focusNextInput:
      nextInput && (() => fieldsRef.current.get(nextInput.dimension)?.focus(nextInput.part)),

    registerField: (dimension: RectangleDimension, field: LengthFieldHandle | null) => {
      fieldsRef.current.set(dimension, field);
    },

    reportFocus: (dimension: RectangleDimension, part: LengthPart | null) => {
      const input = INPUT_ORDER.find((id) => id.dimension === dimension && id.part === part);
      // One field's blur can arrive after the other field's focus.
      setFocusedInput((current) => input ?? (current?.dimension === dimension ? null : current));
    },
  };
}
