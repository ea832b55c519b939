import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/app/useAppContext';
import { useFeedback } from '@/hooks/app/useFeedback';
import { commitDrawing } from '@/lib/drawing/editorState';
import { getSideLength } from '@/lib/drawing/edits';
import {
  advanceLengthEntry,
  closeLengthEntry,
  evaluateLengthEntry,
  openLengthEntry,
  rejectLengthEntry,
  typeLength,
} from '@/lib/drawing/lengthEntry';
import { describeSideChange, listSideLetters } from '@/lib/drawing/lengthMessages';
import { createLengthInput } from '@/lib/input/lengthInput';

import type { DrawingEditor } from './useDrawingEditor';

/** The ways to leave a side's length entry. Each of them applies the typed length first. */
export function useLengthActions({ store, dispatch }: DrawingEditor) {
  const { t } = useTranslation('drawing');
  const formatter = useFormatter();
  const { requestChoice } = useFeedback();

  return useMemo(() => {
    /** Calls `onApplied` unless the length cannot be used or the user declines its consequence. */
    function applyTypedLength(onApplied: () => void): void {
      const { history, lengthEntry, unit } = store.getState();
      const outcome =
        lengthEntry && evaluateLengthEntry(history.present, lengthEntry, unit, formatter.locale);
      if (!outcome?.change) {
        if (!outcome || outcome.status === 'blank') onApplied();
        else dispatch(rejectLengthEntry);
        return;
      }

      const { change } = outcome;
      const commitChange = () => {
        dispatch((state) => commitDrawing(state, change.drawing));
        onApplied();
      };
      const count = change.overwrittenSideIndexes.length;
      if (count === 0) {
        commitChange();
        return;
      }

      const sides = listSideLetters(change.overwrittenSideIndexes);
      void requestChoice({
        title: t('entry.overwrite.title', { count, sides }),
        message: t('entry.overwrite.message', {
          count,
          change: describeSideChange(change, unit, formatter),
        }),
        choices: [{ value: 'confirm', label: t('entry.overwrite.confirm', { count, sides }) }],
      }).then((choice) => {
        if (choice === 'confirm') commitChange();
      });
    }

    /** With a blank field, confirms the side's current length as typed. */
    function setLength(): void {
      const { history, lengthEntry, unit } = store.getState();
      if (lengthEntry?.typedInput === null) {
        const lengthMm = getSideLength(history.present, lengthEntry.sideIndex);
        dispatch((state) => typeLength(state, createLengthInput(lengthMm, unit, formatter.locale)));
      }
      applyTypedLength(() => dispatch(closeLengthEntry));
    }

    return {
      applyTypedLength,
      setLength,
      advanceSide: () => applyTypedLength(() => dispatch(advanceLengthEntry)),
      switchSide: (sideIndex: number) =>
        applyTypedLength(() => dispatch((state) => openLengthEntry(state, sideIndex))),
    };
  }, [dispatch, formatter, requestChoice, store, t]);
}
