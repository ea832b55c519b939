import { screen } from '@testing-library/react-native';

import {
  addSharedProject,
  createSignedInDevice,
  readStoredProject,
} from '@dev/adapters/memoryApiScenarios';
import { HOUSE } from '@dev/sampleProjects';
import { advanceTime, pressButton, renderApp } from '@dev/testing/renderApp';

const PROJECT_ID = HOUSE.project.id;
const SHARE_PATH = `/projects/${PROJECT_ID}/share`;

async function deleteProject() {
  await pressButton('More for Maple Street');
  await pressButton('Delete');
  await pressButton('Delete');
}

async function deleteSharedProject(fault = null) {
  const device = createSignedInDevice();
  addSharedProject(device, HOUSE);
  device.api.fault = fault;
  await renderApp({ device });
  await deleteProject();
  return device;
}

function expectRevokedAndDeleted(device) {
  expect([...device.api.sharesById.values()]).toMatchObject([{ payload: null }]);
  expect(readStoredProject(device, PROJECT_ID)).toBeNull();
}

test('deleting a shared project revokes its link', async () => {
  expectRevokedAndDeleted(await deleteSharedProject());
});

test('undoing the deletion does not bring the link back', async () => {
  const device = await deleteSharedProject();
  await pressButton('Undo');
  expect(readStoredProject(device, PROJECT_ID)).toEqual(HOUSE.project);
});

test('a failed revocation says that the link stays live, and "Keep project" changes nothing', async () => {
  const device = await deleteSharedProject('networkError');
  expect(screen.getByText(/^Needs a connection\. .* its link stays live/)).toBeOnTheScreen();
  await pressButton('Keep project');
  expect(device.storage.writtenKeys).toEqual([]);
});

test('"Delete anyway" deletes the project', async () => {
  const device = await deleteSharedProject({ status: 500 });
  await pressButton('Delete anyway');
  expect(readStoredProject(device, PROJECT_ID)).toBeNull();
});

test('"Try again" repeats the revocation', async () => {
  const device = await deleteSharedProject('networkError');
  device.api.fault = null;
  await pressButton('Try again');
  expectRevokedAndDeleted(device);
});

test.each([401, 403])('%i offers the Share screen, and keeps the project', async (status) => {
  const device = await deleteSharedProject({ status });
  await pressButton('Open Share to sign in');
  expect(screen).toHavePathname(SHARE_PATH);
  expect(device.storage.writtenKeys).toEqual([]);
});

test('404 does not claim that the link stays live', async () => {
  await deleteSharedProject({ status: 404 });
  expect(screen.getByText(/^The server has no record of this link/)).toBeOnTheScreen();
});

test('a link that is still being created is revoked too', async () => {
  const device = await renderApp({ device: createSignedInDevice([HOUSE]), path: SHARE_PATH });
  device.api.latencyMs = 3000;
  await pressButton('Create link');
  await pressButton('Back');
  await deleteProject();
  await advanceTime(6000);
  expectRevokedAndDeleted(device);
});
