import { KeyboardEvents } from 'react-native-keyboard-controller';
import { createStore } from 'zustand/vanilla';

import type { KeyboardObserver } from './adapter.types';

/** Reports a change as the keyboard starts to move, so that the layout changes with it. */
export function createKeyboardObserver(): KeyboardObserver {
  const visibility = createStore<boolean>(() => false);
  KeyboardEvents.addListener('keyboardWillShow', () => visibility.setState(true));
  KeyboardEvents.addListener('keyboardWillHide', () => visibility.setState(false));
  return { isVisible: visibility.getState, subscribe: visibility.subscribe };
}
