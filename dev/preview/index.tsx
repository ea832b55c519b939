import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

import { AppRoot } from '@/AppRoot';

import { createBrowserAdapters } from './browserAdapters';

// react-native-web lacks these two functions of React Native's text input.
Object.assign(HTMLInputElement.prototype, {
  setSelection(this: HTMLInputElement, startIndex: number, endIndex: number) {
    this.setSelectionRange(startIndex, endIndex);
  },
});
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => document.querySelector('input:focus'),
});

// A browser follows a touch with a click, which could land on a panel that the touch opened.
document.addEventListener(
  'touchend',
  (event) => {
    if (event.target instanceof Element && event.target.closest('[data-testid="drawing-canvas"]'))
      event.preventDefault();
  },
  { passive: false },
);

const adapters = createBrowserAdapters();

registerRootComponent(() => <AppRoot adapters={adapters} />);
