import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { InchFractionBar } from '@/components/shared/fields/InchFractionBar';
import { LengthField } from '@/components/shared/fields/LengthField';
import { Button } from '@/components/ui/Button';
import { useFormatter } from '@/hooks/app/useAppContext';
import { useBackButton } from '@/hooks/app/useDevice';
import { useIsNarrowScreen } from '@/hooks/app/useScreenSize';
import { useActiveDialog } from '@/hooks/app/useOverlays';
import type { DrawingEditor } from '@/hooks/drawing/useDrawingEditor';
import { useLengthActions } from '@/hooks/drawing/useLengthActions';
import type { LengthFieldHandle } from '@/hooks/forms/useRectangleFocus';
import { dependsOnSketchedAngle } from '@/lib/drawing/determinacy';
import type { LengthEntry } from '@/lib/drawing/editorState';
import { getSideLength } from '@/lib/drawing/edits';
import {
  closeLengthEntry,
  evaluateLengthEntry,
  findNextSide,
  typeLength,
} from '@/lib/drawing/lengthEntry';
import { getSideLetter } from '@/lib/format/sideLetter';
import { createLengthInput, EMPTY_LENGTH_INPUT } from '@/lib/input/lengthInput';
import type { LengthInput } from '@/types/input.types';
import type { Unit } from '@/types/value.types';

import { LengthPreview } from './LengthPreview';

interface LengthEntryPanelProps {
  editor: DrawingEditor;
  entry: LengthEntry;
  displayUnit: Unit;
}

/**
 * The field starts blank on each side, with the current length as its placeholder. It stays
 * mounted, so the keypad stays up, and no inches are left over from the previous length.
 */
export function LengthEntryPanel({ editor, entry, displayUnit }: LengthEntryPanelProps) {
  const { t } = useTranslation(['drawing', 'common']);
  const { locale } = useFormatter();
  const drawing = useStore(editor.store, (state) => state.history.present);
  const unit = useStore(editor.store, (state) => state.unit);
  const { setLength, advanceSide } = useLengthActions(editor);
  const fieldRef = useRef<LengthFieldHandle>(null);
  const isDialogOpen = useActiveDialog() !== null;
  const isNarrowScreen = useIsNarrowScreen();
  const { sideIndex, typedInput } = entry;

  useBackButton(() => editor.dispatch(closeLengthEntry));
  useEffect(() => {
    if (!isDialogOpen) fieldRef.current?.focus();
  }, [isDialogOpen, sideIndex]);

  const outcome = evaluateLengthEntry(drawing, entry, unit, locale);
  const previewDrawing = outcome.change?.drawing ?? drawing;
  const getAdvanceLabel = () => {
    if (findNextSide(previewDrawing, sideIndex) !== null) return t('common:actions.next');
    return dependsOnSketchedAngle(previewDrawing) ? t('entry.closeUnfinished') : t('entry.finish');
  };
  const currentInput = createLengthInput(getSideLength(drawing, sideIndex), unit, locale);
  const changeInput = (input: LengthInput) => {
    // Adding inches to a side that was typed earlier keeps its feet.
    const keepsFeet =
      !typedInput && input.text === '' && drawing.typedSideIndexes.includes(sideIndex);
    const text = keepsFeet ? currentInput.text : input.text;
    editor.dispatch((state) => typeLength(state, { ...input, text }));
  };
  const buttonProps = {
    size: isNarrowScreen ? 'small' : 'regular',
    className: 'min-h-13',
  } as const;

  return (
    <View className="shrink bg-surface">
      <ScrollView
        keyboardShouldPersistTaps="always"
        alwaysBounceVertical={false}
        className="-mx-px grow-0 rounded-t-sheet border border-b-0 border-border bg-background"
        contentContainerClassName="gap-2 px-4 pt-3.5"
      >
        <LengthField
          ref={fieldRef}
          label={t('entry.label', { side: getSideLetter(sideIndex) })}
          unit={unit}
          value={typedInput ?? EMPTY_LENGTH_INPUT}
          placeholder={typedInput ? undefined : currentInput}
          isSubmitted={entry.isRejected}
          autoFocus
          onChange={changeInput}
          onSubmit={advanceSide}
          trailing={
            <View className="ml-1 flex-row gap-2">
              <Button
                {...buttonProps}
                label={t('entry.set')}
                variant="secondary"
                onPress={setLength}
              />
              <Button {...buttonProps} label={getAdvanceLabel()} onPress={advanceSide} />
            </View>
          }
        />
        <LengthPreview
          drawing={drawing}
          sideIndex={sideIndex}
          outcome={outcome}
          inputUnit={unit}
          displayUnit={displayUnit}
        />
        {unit === 'ftin' && (
          <InchFractionBar value={typedInput ?? currentInput} onChange={changeInput} />
        )}
      </ScrollView>
    </View>
  );
}
