import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Screen } from '@/components/shared/Screen';
import { useIsShortScreen } from '@/hooks/app/useScreenSize';
import { useDrawingEditor } from '@/hooks/drawing/useDrawingEditor';
import { applyTemplate } from '@/lib/drawing/editorCommands';
import { createTemplateDrawing, type TemplateName } from '@/lib/drawing/templates';
import type { Drawing } from '@/types/drawing.types';
import type { Unit } from '@/types/value.types';

import { BaySheet } from './BaySheet';
import { CanvasControls } from './CanvasControls';
import { DrawingCanvas } from './DrawingCanvas';
import { DrawingHeader } from './DrawingHeader';
import { DrawingReadout } from './DrawingReadout';
import { DrawingToolbar } from './DrawingToolbar';
import { LengthEntryControls } from './LengthEntryControls';
import { LengthEntryPanel } from './LengthEntryPanel';
import { TemplateSheet } from './TemplateSheet';

interface DrawingScreenProps {
  /** Read once. A drawing without vertices is the blank canvas. */
  initialDrawing: Drawing;
  inputUnit: Unit;
  displayUnit: Unit;
  roomLabel: string;
  /** Called after each committed edit, and never during a drag. */
  onChange: (drawing: Drawing) => void;
  /** Called with a closed, valid drawing. */
  onDone: (drawing: Drawing) => void;
  onClose: () => void;
}

export function DrawingScreen({
  initialDrawing,
  inputUnit,
  displayUnit,
  roomLabel,
  onChange,
  onDone,
  onClose,
}: DrawingScreenProps) {
  const editor = useDrawingEditor(initialDrawing, inputUnit, onChange);
  const lengthEntry = useStore(editor.store, (state) => state.lengthEntry);
  const [openSheet, setOpenSheet] = useState<'templates' | 'bay' | null>(null);
  // The keypad and the entry leave a short screen no space for both the header and the plan.
  const isHeaderHidden = useIsShortScreen() && lengthEntry !== null;
  const closeSheet = () => setOpenSheet(null);

  function startFromDrawing(drawing: Drawing) {
    editor.dispatch((state) => applyTemplate(state, drawing));
    closeSheet();
  }

  function selectTemplate(name: TemplateName) {
    if (name === 'bay') setOpenSheet('bay');
    else startFromDrawing(createTemplateDrawing(name, inputUnit));
  }

  return (
    <>
      <Screen
        header={
          !isHeaderHidden && (
            <DrawingHeader
              editor={editor}
              roomLabel={roomLabel}
              onDone={onDone}
              onClose={onClose}
            />
          )
        }
      >
        <View className="min-h-28 flex-1">
          <DrawingCanvas editor={editor} />
          {lengthEntry ? (
            <LengthEntryControls editor={editor} sideIndex={lengthEntry.sideIndex} />
          ) : (
            <>
              <DrawingReadout editor={editor} displayUnit={displayUnit} />
              <CanvasControls editor={editor} />
            </>
          )}
        </View>
        {lengthEntry ? (
          <LengthEntryPanel editor={editor} entry={lengthEntry} displayUnit={displayUnit} />
        ) : (
          <DrawingToolbar
            editor={editor}
            onSelectTemplate={selectTemplate}
            onOpenTemplates={() => setOpenSheet('templates')}
          />
        )}
      </Screen>
      {openSheet === 'templates' && (
        <TemplateSheet onSelect={selectTemplate} onClose={closeSheet} />
      )}
      {openSheet === 'bay' && (
        <BaySheet
          unit={inputUnit}
          drawing={editor.store.getState().history.present}
          onConfirm={startFromDrawing}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
