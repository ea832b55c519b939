import { createStore } from 'zustand/vanilla';

interface DialogChoice<Value extends string> {
  value: Value;
  label: string;
  variant?: 'primary' | 'secondary' | 'danger';
}

interface DialogRequest<Value extends string = string> {
  title: string;
  message: string;
  choices: readonly DialogChoice<Value>[];
  /** Defaults to "Cancel". */
  cancelLabel?: string;
}

interface Toast {
  message: string;
  action?: { label: string; onPress: () => unknown };
}

interface OverlayState {
  /** `close` takes the index of the chosen entry of `choices`, or null for a cancellation. */
  dialog: (DialogRequest & { close: (choiceIndex: number | null) => void }) | null;
  toast: Toast | null;
  /** Ids of the open sheets, topmost last. */
  sheetIds: readonly string[];
}

export function createOverlayStore() {
  const state = createStore<OverlayState>(() => ({ dialog: null, toast: null, sheetIds: [] }));

  return {
    state,

    /** Opens a dialog. Resolves to the chosen value, or to null when the user cancels. */
    requestChoice: <Value extends string>(request: DialogRequest<Value>) =>
      new Promise<Value | null>((resolve) => {
        state.getState().dialog?.close(null);
        const close = (choiceIndex: number | null) => {
          state.setState({ dialog: null });
          resolve(choiceIndex === null ? null : (request.choices[choiceIndex]?.value ?? null));
        };
        state.setState({ dialog: { ...request, close } });
      }),

    postToast: (toast: Toast) => state.setState({ toast }),

    dismissToast: () => state.setState({ toast: null }),

    /** Returns the function that unregisters the sheet. */
    registerSheet: (sheetId: string) => {
      state.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
      return () =>
        state.setState(({ sheetIds }) => ({ sheetIds: sheetIds.filter((id) => id !== sheetId) }));
    },
  };
}
