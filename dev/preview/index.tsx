import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

import { AppRoot } from '@/AppRoot';

import { createBrowserAdapters } from './browserAdapters';

// react-native-web lacks this function, which the bottom sheet's text input calls on blur.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

const adapters = createBrowserAdapters();

registerRootComponent(() => <AppRoot adapters={adapters} />);
