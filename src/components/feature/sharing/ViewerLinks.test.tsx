import { act, screen } from '@testing-library/react-native';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { Linking, Platform } from 'react-native';

import { createMemoryDevice } from '@dev/adapters/memoryAdapters';
import { buildSnapshot, OWNER_EMAIL } from '@dev/adapters/memoryApiScenarios';
import { HOUSE } from '@dev/sampleProjects';
import { advanceTime, pressButton, renderApp } from '@dev/testing/renderApp';

const SHARE_ID = 'k3Vq8xT2mPz7LwB5nRc9Yd';
const WEB_URL = `https://floorsum.example/s/${SHARE_ID}`;
const REVOKED_TITLE = 'This estimate is no longer shared';

jest.mock('expo-linking', () => ({
  createURL: (path) => `floorsum://${path}`,
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(),
}));

const linkListeners = new Set();

/** A null `path` makes the router ask the operating system for the URL, as it does on a phone. */
async function launchApp(
  url,
  { initialUrlPromise = Promise.resolve(url), device = createMemoryDevice() } = {},
) {
  jest.mocked(getLinkingURL).mockReturnValue(url);
  jest
    .mocked(clearInitialURL)
    .mockImplementation(() => jest.mocked(getLinkingURL).mockReturnValue(null));
  jest.spyOn(Linking, 'getInitialURL').mockReturnValue(initialUrlPromise);
  jest.mocked(addEventListener).mockImplementation((_, listener) => {
    linkListeners.add(listener);
    return { remove: () => linkListeners.delete(listener) };
  });
  device.api.storeShare(OWNER_EMAIL, buildSnapshot(HOUSE).payload, SHARE_ID);
  await renderApp({ device, path: null });
  await advanceTime();
  return device;
}

async function openUrl(url) {
  await act(async () => {
    for (const listener of [...linkListeners]) await listener({ url });
  });
  await advanceTime();
}

describe.each([WEB_URL, `${WEB_URL}?utm_source=mail`, `floorsum://s/${SHARE_ID}`])('%s', (url) => {
  test('opens the viewer on a cold start', async () => {
    await launchApp(url);
    expect(screen.getByTestId('total-headline')).toHaveTextContent('$3,710.92');
  });

  test('opens the viewer on a warm start', async () => {
    await launchApp(null);
    await screen.findByText('No projects yet');
    await openUrl(url);
    expect(screen.getByTestId('total-headline')).toHaveTextContent('$3,710.92');
  });
});

test("a cold start opens the link when getInitialURL exceeds the router's timeout", async () => {
  await launchApp(WEB_URL, { initialUrlPromise: new Promise(() => undefined) });
  expect(await screen.findByText('View only')).toBeOnTheScreen();
});

test('a link that arrives while stored data is loading opens afterwards', async () => {
  const device = createMemoryDevice();
  device.storage.getAllKeys = () => new Promise((resolve) => setTimeout(resolve, 1000, []));
  await launchApp(null, { device });
  await openUrl(WEB_URL);
  await advanceTime(1000);
  expect(await screen.findByText('View only')).toBeOnTheScreen();
});

test('a link opens after a failed load of stored data is retried', async () => {
  const device = createMemoryDevice();
  jest.spyOn(device.storage, 'getAllKeys').mockRejectedValueOnce(new Error('getAllKeys failed'));
  await launchApp(WEB_URL, { device });
  await pressButton('Try again');
  expect(await screen.findByText('View only')).toBeOnTheScreen();
});

test('the cached launch link is cleared on Android only', async () => {
  await launchApp(WEB_URL);
  expect(getLinkingURL()).toBe(Platform.select({ android: null, ios: WEB_URL }));
});

test('closing the viewer after a cold start shows the project list', async () => {
  await launchApp(WEB_URL);
  await pressButton('Close');
  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
});

test('closing the viewer after a warm start returns to the screen that was open', async () => {
  await launchApp(null);
  await pressButton('Settings');
  await openUrl(WEB_URL);
  await pressButton('Close');
  expect(screen).toHavePathname('/settings');
});

test('a second link replaces the estimate on screen', async () => {
  await launchApp(WEB_URL);
  await openUrl('floorsum://s/unknown');
  expect(screen.getByText("We can't find this estimate")).toBeOnTheScreen();
});

test('reopening a revoked link over its open viewer reports the revocation', async () => {
  const { api } = await launchApp(WEB_URL);
  api.sharesById.get(SHARE_ID).payload = null;
  await openUrl(WEB_URL);
  expect(screen.getByText(REVOKED_TITLE)).toBeOnTheScreen();
});

test('reopening a link shows no earlier snapshot while it loads', async () => {
  const { api } = await launchApp(WEB_URL);
  await pressButton('Close');
  api.latencyMs = 2000;
  await openUrl(WEB_URL);
  expect(screen.getByText('Shared estimate')).toBeOnTheScreen();
  expect(screen.queryByText('Maple Street')).toBeNull();
});
