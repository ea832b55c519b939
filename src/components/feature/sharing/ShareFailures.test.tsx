import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import {
  addSharedProject,
  createSignedInDevice,
  OTHER_EMAIL,
  readStoredProject,
} from '@dev/adapters/memoryApiScenarios';
import { HOUSE } from '@dev/sampleProjects';
import { advanceTime, pressButton, renderApp } from '@dev/testing/renderApp';

const PROJECT_ID = HOUSE.project.id;
const SHARE_PATH = `/projects/${PROJECT_ID}/share`;

const SERVER_TITLE = "Sharing isn't available right now";
const FAILURES = [
  ['a network error', { fault: 'networkError' }, 'Needs a connection'],
  ['a 10 s timeout', { latencyMs: 10_000 }, 'Needs a connection'],
  ['400', { fault: { status: 400 } }, "The server didn't accept this"],
  ['413', { fault: { status: 413 } }, 'This project is too large to share'],
  ['429', { fault: { status: 429, headers: { 'retry-after': '61' } } }, 'Try again in 2 minutes.'],
  ['500', { fault: { status: 500 } }, SERVER_TITLE],
  ['a Wi-Fi login page', { fault: { status: 200, body: '<html></html>' } }, SERVER_TITLE],
];

function renderShareScreen({ isShared = false, ownerEmail = undefined } = {}) {
  const device = createSignedInDevice([HOUSE]);
  if (isShared) addSharedProject(device, HOUSE, ownerEmail);
  return renderApp({ device, path: SHARE_PATH });
}

test('acceptance 11: creating a link offline needs a connection and shares nothing', async () => {
  const device = await renderApp({ projects: [HOUSE], path: SHARE_PATH });
  device.isOffline = true;
  await pressButton('Create link');
  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  expect(screen.getByText('Not shared')).toBeOnTheScreen();
  expect(readStoredProject(device, PROJECT_ID)).toEqual(HOUSE.project);
});

test('nothing is sent when the connection returns', async () => {
  const device = await renderShareScreen();
  device.isOffline = true;
  onlineManager.setOnline(false);
  await pressButton('Create link');
  device.isOffline = false;
  onlineManager.setOnline(true);
  await advanceTime(60_000);
  expect(device.api.requestLines).toEqual([]);
});

describe.each([
  ['creating a link', false, ['Create link']],
  ['updating a link', true, ['Update link']],
  ['revoking a link', true, ['Stop sharing', 'Stop sharing']],
])('%s', (_, isShared, buttonNames) => {
  test.each(FAILURES)(
    'reports %s, without a retry or a write',
    async (_, apiState, expectedText) => {
      const device = await renderShareScreen({ isShared });
      Object.assign(device.api, apiState);
      for (const buttonName of buttonNames) await pressButton(buttonName);
      await advanceTime(10_000);
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      expect(device.api.requestLines).toHaveLength(1);
      expect(device.storage.writtenKeys).toEqual([]);
    },
  );
});

test('a response just within 10 s succeeds', async () => {
  const device = await renderShareScreen();
  device.api.latencyMs = 9999;
  await pressButton('Create link');
  await advanceTime(10_000);
  expect(screen.getByText('Link created')).toBeOnTheScreen();
});

test('403 offers the other account, and leaves the share state unchanged', async () => {
  const device = await renderShareScreen({ isShared: true, ownerEmail: OTHER_EMAIL });
  await pressButton('Update link');
  expect(screen.getByRole('button', { name: 'Sign in with that email' })).toBeOnTheScreen();
  expect(device.storage.writtenKeys).toEqual([]);
});

test('404 leaves the share state unchanged until "Create new link"', async () => {
  const device = await renderShareScreen({ isShared: true });
  device.api.sharesById.clear();
  await pressButton('Update link');
  expect(device.storage.writtenKeys).toEqual([]);
  await pressButton('Create new link');
  expect([...device.api.sharesById.keys()]).toEqual([
    readStoredProject(device, PROJECT_ID).shareId,
  ]);
});

test.each([403, 404])('%i from creating a link is a server problem', async (status) => {
  const device = await renderShareScreen();
  device.api.fault = { status };
  await pressButton('Create link');
  expect(screen.getByText(SERVER_TITLE)).toBeOnTheScreen();
});

test('a 401 that arrives after leaving Share is reported instead of opening sign-in', async () => {
  const device = await renderShareScreen();
  Object.assign(device.api, { latencyMs: 2000, fault: { status: 401 } });
  await pressButton('Create link');
  await pressButton('Back');
  await advanceTime(2000);
  expect(
    screen.getByText("No link was created for “Maple Street”. You're signed out."),
  ).toBeOnTheScreen();
  expect(screen).toHavePathname('/');
});

test('a new link that cannot be stored on the phone is revoked', async () => {
  const device = await renderShareScreen();
  device.storage.remainingWriteCount = 0;
  await pressButton('Create link');
  await pressButton('Cancel');
  expect([...device.api.sharesById.values()]).toMatchObject([{ payload: null }]);
  expect(screen.getByText('Not shared')).toBeOnTheScreen();
});
