import { createStore } from 'zustand/vanilla';

import type { KeyboardObserver } from '@/adapters/adapter.types';

const LAYOUTS = {
  numeric: { columnCount: 3, keys: '123456789.0⌫' },
  text: { columnCount: 10, keys: '1234567890qwertyuiopasdfghjkl⌫zxcvbnm,.↵' },
};

function drawKeys(keyboard: HTMLElement, input: HTMLInputElement) {
  const isNumeric = input.inputMode === 'decimal' || input.inputMode === 'numeric';
  const { columnCount, keys } = LAYOUTS[isNumeric ? 'numeric' : 'text'];
  keyboard.style.gridTemplateColumns = `repeat(${columnCount}, 1fr)`;
  keyboard.innerHTML = keys.replace(/./g, '<span data-key="$&"></span>');
}

/** A picture of a phone's keyboard that takes the same space while an input has the focus. */
export function createBrowserKeyboard(): KeyboardObserver {
  const visibility = createStore<boolean>(() => false);
  const keyboard = Object.assign(document.createElement('div'), {
    id: 'keyboard',
    hidden: true,
    ariaHidden: 'true',
  });
  document.body.append(keyboard);
  let focusedInput: HTMLInputElement | null = null;

  function updateKeyboard() {
    const input =
      document.activeElement instanceof HTMLInputElement ? document.activeElement : null;
    if (input === focusedInput) return;
    focusedInput = input;
    if (input) drawKeys(keyboard, input);
    keyboard.hidden = !input;
    visibility.setState(input !== null);
  }

  // The delay keeps the keyboard up while the focus moves from one input to the next.
  document.addEventListener('focusin', () => setTimeout(updateKeyboard));
  document.addEventListener('focusout', () => setTimeout(updateKeyboard));
  // Removing the focused input fires no focus event.
  new MutationObserver(() => {
    if (focusedInput?.isConnected === false) setTimeout(updateKeyboard);
  }).observe(document.body, { childList: true, subtree: true });

  // On a phone, a tap on a button keeps the focus, and a tap that focuses keeps the selection.
  document.addEventListener('mousedown', (event) => {
    const { target } = event;
    if (!(target instanceof Element) || target === focusedInput) return;
    if (target.closest('input, [tabindex], #keyboard')) event.preventDefault();
    if (target instanceof HTMLInputElement) target.focus();
  });

  // A browser scrolls clipped containers to reveal a focused input. A phone scrolls only scroll views.
  document.addEventListener(
    'scroll',
    ({ target }) => {
      if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden')
        target.scrollTop = 0;
    },
    { capture: true },
  );

  return { isVisible: visibility.getState, subscribe: visibility.subscribe };
}
