import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createMemoryDevice } from '@dev/adapters/memoryAdapters';
import {
  addSharedProject,
  buildSnapshot,
  createSignedInDevice,
  OWNER_EMAIL,
  readStoredProject,
} from '@dev/adapters/memoryApiScenarios';
import { HOUSE } from '@dev/sampleProjects';
import { advanceTime, pressButton, renderApp, restartApp } from '@dev/testing/renderApp';

const REVOKED_TITLE = 'This estimate is no longer shared';
const HOUSE_PAYLOAD = buildSnapshot(HOUSE).payload;

async function renderViewer({ payload = HOUSE_PAYLOAD, isOffline = false, ...apiState } = {}) {
  const device = { ...createMemoryDevice(), isOffline };
  const { shareId } = device.api.storeShare(OWNER_EMAIL, payload);
  Object.assign(device.api, apiState);
  await renderApp({ device, path: `/s/${shareId}` });
  return { device, share: device.api.sharesById.get(shareId) };
}

async function returnToForeground() {
  for (const status of ['background', 'active']) {
    act(() => {
      for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls)
        listener(status);
    });
  }
  await advanceTime();
}

test('acceptance 10: a second device sees matching totals until sharing stops', async () => {
  const sharePath = `/projects/${HOUSE.project.id}/share`;
  const device = await renderApp({ device: createSignedInDevice([HOUSE]), path: sharePath });
  await pressButton('Create link');
  await pressButton('Copy');
  const linkPath = new URL(device.copiedTexts[0]).pathname;

  const secondDevice = { ...createMemoryDevice(), api: device.api };
  await restartApp(secondDevice, linkPath);
  expect(screen.getByText('View only')).toBeOnTheScreen();
  expect(screen.getByTestId('total-headline')).toHaveTextContent('$3,710.92');
  expect(screen.getByTestId('total-area')).toHaveTextContent('698.25 sq ft');

  await restartApp(device, sharePath);
  await pressButton('Stop sharing');
  await pressButton('Stop sharing');
  await restartApp(secondDevice, linkPath);
  expect(screen.getByText(REVOKED_TITLE)).toBeOnTheScreen();
});

test('shows placeholders until the snapshot arrives', async () => {
  await renderViewer({ latencyMs: 2000 });
  expect(screen.getAllByRole('progressbar')).toHaveLength(2);
  await advanceTime(2000);
  expect(screen.getAllByTestId('room-label')).toHaveLength(4);
});

test('viewing stores nothing on the phone', async () => {
  const { device } = await renderViewer();
  expect(screen.getByText('Maple Street')).toBeOnTheScreen();
  expect(device.storage.writtenKeys).toEqual([]);
});

test("a room's details show its quantity, price and walls", async () => {
  await renderViewer();
  await pressButton(/^Kitchen/);
  expect(screen.getByTestId('breakdown-quantity')).toHaveTextContent(/183\.43 sq ft\$1,192\.26/);
  expect(screen.getByText('$6.50')).toBeOnTheScreen();
  expect(screen.getByText('Shared wall, 6 in')).toBeOnTheScreen();
});

test.each([
  ['offline', { isOffline: true }, 'Needs a connection'],
  ['a network error', { fault: 'networkError' }, 'Needs a connection'],
  ['a 10 s timeout', { latencyMs: 10_000 }, 'Needs a connection'],
  ['404', { fault: { status: 404 } }, "We can't find this estimate"],
  ['500', { fault: { status: 500 } }, "Couldn't load this estimate"],
  ['a newer payload', { payload: { schemaVersion: 2 } }, 'Update Floorsum to open this'],
  [
    'an invalid payload',
    { payload: { ...HOUSE_PAYLOAD, rooms: [{}] } },
    "This estimate can't be opened",
  ],
])('reports %s', async (_, setup, expectedText) => {
  await renderViewer(setup);
  await advanceTime(10_000);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('"Try again" loads the snapshot once the phone is online', async () => {
  const { device } = await renderViewer({ isOffline: true });
  device.isOffline = false;
  await pressButton('Try again');
  expect(screen.getByTestId('total-headline')).toHaveTextContent('$3,710.92');
});

test('a link revoked while the app was in the background is no longer shown', async () => {
  const { share } = await renderViewer();
  share.payload = null;
  await returnToForeground();
  expect(screen.getByText(REVOKED_TITLE)).toBeOnTheScreen();
});

test('an open estimate stays when the app returns to the foreground offline', async () => {
  const { device } = await renderViewer();
  device.isOffline = true;
  await returnToForeground();
  expect(screen.getByTestId('total-headline')).toHaveTextContent('$3,710.92');
});

test('a saved copy has new ids, a unique name and no share state', async () => {
  const device = createMemoryDevice();
  await renderApp({ device, path: `/s/${addSharedProject(device, HOUSE).shareId}` });
  await pressButton('Save copy to my projects');
  const copy = readStoredProject(device, screen.getSearchParams().projectId);
  expect(copy).toMatchObject({ name: 'Maple Street (2)', shareId: null, sharedAt: null });
  expect(
    new Set([copy, HOUSE.project].flatMap(({ id, roomOrder }) => [id, ...roomOrder])).size,
  ).toBe(10);
});

test("a saved copy keeps the totals and the sender's space type after a restart", async () => {
  const spaceTypes = [{ id: HOUSE.rooms[0].spaceTypeId, name: 'Oak herringbone' }];
  const { device } = await renderViewer({ payload: { ...HOUSE_PAYLOAD, spaceTypes } });
  await pressButton('Save copy to my projects');
  await restartApp(device, `/projects/${screen.getSearchParams().projectId}`);
  expect(screen.getByTestId('total-headline')).toHaveTextContent('$3,710.92');
  expect(screen.getByText('Oak herringbone')).toBeOnTheScreen();
});

test('a failed save keeps the viewer open', async () => {
  const { device } = await renderViewer();
  device.storage.remainingWriteCount = 0;
  await pressButton('Save copy to my projects');
  expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  await pressButton('Cancel');
  expect(screen.getByText('View only')).toBeOnTheScreen();
});
