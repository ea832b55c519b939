import { screen } from '@testing-library/react-native';

import {
  addSharedProject,
  createSignedInDevice,
  OTHER_EMAIL,
  OWNER_EMAIL,
  readStoredProject,
} from '@dev/adapters/memoryApiScenarios';
import { HOUSE } from '@dev/sampleProjects';
import { pressButton, renderApp } from '@dev/testing/renderApp';

const SIGNED_OUT_TEXT = /^Not signed in/;

async function renderSettings(linkOwnerEmail = OWNER_EMAIL) {
  const device = createSignedInDevice();
  const { shareId } = addSharedProject(device, HOUSE, linkOwnerEmail);
  await renderApp({ device, path: '/settings' });
  return { device, shareId };
}

async function deleteAccount() {
  await pressButton('Delete account');
  await screen.findByText('Delete your account?');
  await pressButton('Delete account');
}

test('signing out removes the token from the phone and the server', async () => {
  const { device } = await renderSettings();
  await pressButton('Sign out');
  expect(screen.getByText(SIGNED_OUT_TEXT)).toBeOnTheScreen();
  expect(device.secureStorage.values.size).toBe(0);
  expect(device.api.emailsByToken.size).toBe(0);
});

test('signing out works offline, and keeps the share state', async () => {
  const { device, shareId } = await renderSettings();
  device.isOffline = true;
  await pressButton('Sign out');
  expect(device.secureStorage.values.size).toBe(0);
  expect(readStoredProject(device, HOUSE.project.id).shareId).toBe(shareId);
});

test('a token that cannot be removed leaves the user signed in', async () => {
  const { device } = await renderSettings();
  device.secureStorage.remainingWriteCount = 0;
  await pressButton('Sign out');
  await pressButton('Cancel');
  expect(screen.getByText(OWNER_EMAIL)).toBeOnTheScreen();
});

test('deleting the account revokes its links', async () => {
  const { device, shareId } = await renderSettings();
  await deleteAccount();
  expect(device.api.sharesById.get(shareId).payload).toBeNull();
});

test("deleting the account clears its projects' share state", async () => {
  const { device } = await renderSettings();
  await deleteAccount();
  expect(readStoredProject(device, HOUSE.project.id)).toEqual(HOUSE.project);
});

test('deleting the account signs out', async () => {
  const { device } = await renderSettings();
  await deleteAccount();
  expect(device.secureStorage.values.size).toBe(0);
});

test("deleting the account keeps the share state of another account's link", async () => {
  const { device, shareId } = await renderSettings(OTHER_EMAIL);
  await deleteAccount();
  expect(screen.getByText('Account deleted')).toBeOnTheScreen();
  expect(readStoredProject(device, HOUSE.project.id).shareId).toBe(shareId);
});

test('deleting the account offline changes nothing until "Try again"', async () => {
  const { device } = await renderSettings();
  device.isOffline = true;
  await deleteAccount();
  expect(screen.getByText(/^Needs a connection/)).toBeOnTheScreen();
  expect(device.storage.writtenKeys).toEqual([]);
  device.isOffline = false;
  await pressButton('Try again');
  expect(screen.getByText('Account deleted')).toBeOnTheScreen();
});

test('deleting the account with an expired session says where to sign in', async () => {
  const { device } = await renderSettings();
  device.api.emailsByToken.clear();
  await deleteAccount();
  expect(screen.getByText(/Sign in from a project's Share screen/)).toBeOnTheScreen();
  expect(device.storage.writtenKeys).toEqual([]);
});

test.each([
  ['rejects', () => Promise.reject(new Error('The keychain is locked'))],
  ['holds invalid JSON', () => Promise.resolve(new Map([['session', '{']]))],
])('the app starts signed out when secure storage %s', async (_, getItems) => {
  const device = createSignedInDevice();
  device.secureStorage.getItems = getItems;
  await renderApp({ device, path: '/settings' });
  expect(screen.getByText(SIGNED_OUT_TEXT)).toBeOnTheScreen();
  expect(device.secureStorage.writtenKeys).toEqual([]);
});
