import { useEffect, useEffectEvent, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { useHaptics } from '@/hooks/app/useDevice';
import {
  createEditorState,
  getVisibleDrawing,
  type EditorState,
  type EditorTransition,
} from '@/lib/drawing/editorState';
import type { Drawing } from '@/types/drawing.types';
import type { Unit } from '@/types/value.types';

/** Components subscribe to the parts of `store` that they show, so a drag re-renders only those. */
export interface DrawingEditor {
  store: StoreApi<EditorState>;
  dispatch: (transition: EditorTransition) => void;
  /** For touch movement, which can arrive faster than the canvas renders. */
  dispatchOnNextFrame: (transition: EditorTransition) => void;
}

function createDrawingEditor(drawing: Drawing, unit: Unit): DrawingEditor {
  const store = createStore(() => createEditorState(drawing, unit));
  const queue: EditorTransition[] = [];

  function flushQueue() {
    store.setState(
      queue.splice(0).reduce((state, transition) => transition(state), store.getState()),
    );
  }

  return {
    store,
    dispatch: (transition) => {
      queue.push(transition);
      flushQueue();
    },
    dispatchOnNextFrame: (transition) => {
      if (queue.length === 0) requestAnimationFrame(flushQueue);
      queue.push(transition);
    },
  };
}

/** Calls `onChange` after each committed edit, and never during a drag. */
export function useDrawingEditor(
  initialDrawing: Drawing,
  unit: Unit,
  onChange: (drawing: Drawing) => void,
): DrawingEditor {
  const [editor] = useState(() => createDrawingEditor(initialDrawing, unit));
  const playHaptic = useHaptics();

  const handleStateChange = useEffectEvent((state: EditorState, previous: EditorState) => {
    if (state.history.present !== previous.history.present) onChange(state.history.present);

    const isHoldStart = state.gesture?.kind === 'hold' && previous.gesture === null;
    const isFreeDrag = state.gesture?.kind === 'drag' && !state.isSnapEnabled;
    if (isHoldStart) playHaptic('impact');
    else if (!isFreeDrag && getVisibleDrawing(state) !== getVisibleDrawing(previous))
      playHaptic('selection');
  });
  useEffect(
    () => editor.store.subscribe((state, previous) => handleStateChange(state, previous)),
    [editor],
  );

  return editor;
}
