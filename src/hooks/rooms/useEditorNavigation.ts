import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { navigateBack } from '@/hooks/app/navigation';
import { useFormatter } from '@/hooks/app/useAppContext';
import { useFeedback } from '@/hooks/app/useFeedback';
import { useHasOpenSheet } from '@/hooks/app/useOverlays';
import { createInitialDrawing } from '@/lib/rooms/roomDraft';
import type { Drawing } from '@/types/drawing.types';

import type { RoomEditor } from './useRoomDraft';

export type EditorPanel = 'main' | 'walls' | 'pricing';
export type EditorNavigation = ReturnType<typeof useEditorNavigation>;

/** Moves between the editor's panels and the drawing, and guards every way out of the editor. */
export function useEditorNavigation({
  draft,
  hasUnsavedChanges,
  updateDraft,
  discardDraft,
}: RoomEditor) {
  const navigation = useNavigation();
  const { locale } = useFormatter();
  const { confirmDiscard } = useFeedback();
  const hasOpenSheet = useHasOpenSheet();
  const [panel, setPanel] = useState<EditorPanel>('main');
  const isLeavingRef = useRef(false);
  const isDrawing = draft.activeDrawing !== null;

  function openPanel(nextPanel: EditorPanel) {
    Keyboard.dismiss();
    setPanel(nextPanel);
  }

  async function cancelDrawing() {
    const isChanged =
      JSON.stringify(draft.activeDrawing?.vertices) !==
      JSON.stringify(createInitialDrawing(draft, locale).vertices);
    if (!isChanged || (await confirmDiscard())) updateDraft({ activeDrawing: null });
  }

  async function handleBackAction(leaveEditor: () => void) {
    if (isLeavingRef.current) leaveEditor();
    else if (isDrawing) await cancelDrawing();
    else if (panel !== 'main') openPanel('main');
    else if (await confirmDiscard()) {
      await discardDraft();
      leaveEditor();
    }
  }

  usePreventRemove(hasUnsavedChanges || panel !== 'main', ({ data }) => {
    void handleBackAction(() => navigation.dispatch(data.action));
  });

  // The iOS back swipe would take horizontal drags away from the canvas.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !isDrawing && !hasOpenSheet });
  }, [hasOpenSheet, isDrawing, navigation]);

  return {
    panel,
    openPanel,
    cancelDrawing,
    openDrawing: () => {
      Keyboard.dismiss();
      updateDraft({ activeDrawing: createInitialDrawing(draft, locale) });
    },
    finishDrawing: (polygon: Drawing) =>
      updateDraft({ shapeKind: 'polygon', polygon, activeDrawing: null, invalidThickness: null }),
    /** Leaves without asking. A second call, from a double tap, does nothing. */
    closeEditor: () => {
      if (isLeavingRef.current) return;
      isLeavingRef.current = true;
      Keyboard.dismiss();
      navigateBack();
    },
  };
}
