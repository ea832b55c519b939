import { wrapIndex } from '@/lib/geometry/cyclic';
import { parseLengthInput } from '@/lib/input/lengthInput';
import type { Drawing } from '@/types/drawing.types';
import type { LengthInput } from '@/types/input.types';
import type { DeviceLocale } from '@/types/locale.types';
import type { Unit } from '@/types/value.types';

import { findUndeterminedSide } from './determinacy';
import type { EditorState, LengthEntry } from './editorState';
import { isOutlineVisible, updateView } from './editorView';
import { getSideCount } from './edits';
import { setSideLength, type SideLengthChange } from './sideLength';

/** What the text in the length entry would do. `refused` is a valid length that does not fit. */
export type EntryOutcome =
  | { status: 'blank' | 'invalid' | 'refused'; change?: undefined }
  | { status: 'ready'; change: SideLengthChange };

export function evaluateLengthEntry(
  drawing: Drawing,
  { sideIndex, typedInput }: LengthEntry,
  unit: Unit,
  locale: DeviceLocale,
): EntryOutcome {
  if (!typedInput) return { status: 'blank' };
  const { value: lengthMm, problem } = parseLengthInput(typedInput, unit, locale);
  if (problem) return { status: 'invalid' };
  const change = setSideLength(drawing, sideIndex, lengthMm);
  return change ? { status: 'ready', change } : { status: 'refused' };
}

/** `sideIndex` wraps around. A view that is zoomed in on a detail keeps its scale. */
export function openLengthEntry(state: EditorState, sideIndex: number): EditorState {
  const sideCount = getSideCount(state.history.present);
  return updateView({
    ...state,
    lengthEntry: {
      sideIndex: wrapIndex(sideIndex, sideCount),
      typedInput: null,
      isRejected: false,
    },
    selectedVertexIndex: null,
    viewTarget:
      state.viewTarget === 'outline' || isOutlineVisible(state) ? 'outline' : 'editedSide',
  });
}

export function closeLengthEntry(state: EditorState): EditorState {
  return updateView({ ...state, lengthEntry: null });
}

/** Opens the first side that needs a length, or the first side when none does. */
export function startLengthEntry(state: EditorState): EditorState {
  return openLengthEntry(state, findUndeterminedSide(state.history.present, 0) ?? 0);
}

/** Returns the next side other than `sideIndex` that needs a length, or null. */
export function findNextSide(drawing: Drawing, sideIndex: number): number | null {
  const nextIndex = findUndeterminedSide(drawing, sideIndex + 1);
  return nextIndex === sideIndex ? null : nextIndex;
}

export function advanceLengthEntry(state: EditorState): EditorState {
  if (!state.lengthEntry) return state;
  const sideIndex = findNextSide(state.history.present, state.lengthEntry.sideIndex);
  return sideIndex === null ? closeLengthEntry(state) : openLengthEntry(state, sideIndex);
}

function updateEntry(state: EditorState, changes: Partial<LengthEntry>): EditorState {
  return state.lengthEntry
    ? { ...state, lengthEntry: { ...state.lengthEntry, ...changes } }
    : state;
}

export function typeLength(state: EditorState, input: LengthInput): EditorState {
  const isBlank = input.text === '' && input.inchesText === '';
  return updateEntry(state, { typedInput: isBlank ? null : input, isRejected: false });
}

export function rejectLengthEntry(state: EditorState): EditorState {
  return updateEntry(state, { isRejected: true });
}
