import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { AppContext } from '@/hooks/app/useAppContext';
import { createServices } from '@/services/createServices';
import { createStores } from '@/stores/createStores';
import type { ProjectContents } from '@/types/project.types';
import {
  createMemoryAdapters,
  createMemoryDevice,
  type MemoryDevice,
} from '@dev/adapters/memoryAdapters';

import { buildStoredEntries } from './storedEntries';

const FRAME_MS = 17;

interface RenderOptions {
  path?: string;
  /** Stored on a new device. Ignored when `device` is given. */
  projects?: readonly ProjectContents[];
  device?: MemoryDevice;
}

/** Runs pending promises and the fake timers that are due within `durationMs`. */
export async function advanceTime(durationMs = FRAME_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the app with its real router, stores and services on an in-memory device. */
export async function renderApp({
  path = '/',
  projects = [],
  device = createMemoryDevice(buildStoredEntries(projects)),
}: RenderOptions = {}): Promise<MemoryDevice> {
  const services = createServices(createMemoryAdapters(device));
  const appContext = { services, stores: createStores(services) };
  renderRouter('./src/app', {
    initialUrl: path,
    wrapper: ({ children }: { children: ReactNode }) => (
      <AppContext value={appContext}>{children}</AppContext>
    ),
  });
  // The first pass loads the projects, and the second the rooms that their screens request.
  await advanceTime();
  await advanceTime();
  return device;
}

export function renderProject(contents: ProjectContents) {
  return renderApp({ projects: [contents], path: `/projects/${contents.project.id}` });
}

/** Ends the app without warning, and starts it again on the same device. */
export function restartApp(device: MemoryDevice, path?: string) {
  screen.unmount();
  return renderApp({ device, path });
}

async function pressControl(role: 'button' | 'radio', name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export const pressButton = (name: string | RegExp) => pressControl('button', name);
export const selectOption = (name: string | RegExp) => pressControl('radio', name);

/** Focuses, fills and leaves each field, by its accessible name, in order. */
export async function fillFields(textsByName: Record<string, string>) {
  for (const [name, text] of Object.entries(textsByName)) {
    const field = await screen.findByLabelText(name);
    fireEvent(field, 'focus', { nativeEvent: {} });
    fireEvent.changeText(field, text);
    fireEvent(field, 'blur', { nativeEvent: {} });
    await advanceTime();
  }
}

/** Android's back button, which navigates back unless the app intercepts it. */
export async function pressBackButton(device: MemoryDevice) {
  act(() => {
    if (!device.backButton.press()) router.back();
  });
  await advanceTime();
}

/** The text of every element with `testID`, in the order of the tree. */
export const getTexts = (testID: string) =>
  screen.queryAllByTestId(testID).map(({ children }) => children[0]);
