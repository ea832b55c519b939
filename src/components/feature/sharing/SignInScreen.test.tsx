import { screen } from '@testing-library/react-native';

import {
  addSharedProject,
  createSignedInDevice,
  OTHER_EMAIL,
  OWNER_EMAIL,
} from '@dev/adapters/memoryApiScenarios';
import { HOUSE } from '@dev/sampleProjects';
import {
  advanceTime,
  fillFields,
  pressBackButton,
  pressButton,
  renderApp,
  restartApp,
} from '@dev/testing/renderApp';

const SHARE_PATH = `/projects/${HOUSE.project.id}/share`;

async function renderSignIn() {
  const device = await renderApp({ projects: [HOUSE], path: SHARE_PATH });
  await pressButton('Create link');
  return device;
}

async function requestCode(email = OWNER_EMAIL) {
  await fillFields({ Email: email });
  await pressButton('Send code');
}

async function enterCode(device, email = OWNER_EMAIL) {
  await fillFields({ '6-digit code': device.api.codesByEmail.get(email) });
  await advanceTime();
}

test('signing in returns to Share and creates the link that was asked for', async () => {
  const device = await renderSignIn();
  await requestCode();
  await enterCode(device);
  expect(screen).toHavePathname(SHARE_PATH);
  expect([...device.api.sharesById.values()]).toMatchObject([{ ownerEmail: OWNER_EMAIL }]);
});

test('leaving sign-in drops the action, also after a later sign-in', async () => {
  const device = await renderSignIn();
  await pressBackButton(device);
  await pressButton('Sign in');
  await requestCode();
  await enterCode(device);
  expect(device.api.requestLines).toEqual(['POST /auth/request-code', 'POST /auth/verify']);
});

test('the token is kept only in secure storage, and outlives a restart', async () => {
  const device = await renderSignIn();
  await requestCode();
  await enterCode(device);
  await restartApp(device, SHARE_PATH);
  const [token] = device.api.emailsByToken.keys();
  expect(screen.getByText('Signed in as owner@example.com')).toBeOnTheScreen();
  expect([...device.storage.values.values()].join()).not.toContain(token);
});

test('a failed write to secure storage still creates the link', async () => {
  const device = await renderSignIn();
  device.secureStorage.remainingWriteCount = 0;
  await requestCode();
  await enterCode(device);
  expect(screen.getByText('Link created')).toBeOnTheScreen();
});

test('401 asks the same email to sign in again, and then repeats the request', async () => {
  const device = createSignedInDevice();
  addSharedProject(device, HOUSE);
  device.api.emailsByToken.clear();
  await renderApp({ device, path: SHARE_PATH });
  await pressButton('Update link');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(OWNER_EMAIL);
  await pressButton('Send code');
  await enterCode(device);
  expect(screen.getByText('Link updated')).toBeOnTheScreen();
});

test('after a 403, signing in with the account that shared repeats the request', async () => {
  const device = createSignedInDevice();
  const { shareId } = addSharedProject(device, HOUSE, OTHER_EMAIL);
  await renderApp({ device, path: SHARE_PATH });
  await pressButton('Stop sharing');
  await pressButton('Stop sharing');
  await pressButton('Sign in with that email');
  await requestCode(OTHER_EMAIL);
  await enterCode(device, OTHER_EMAIL);
  expect(device.api.sharesById.get(shareId).payload).toBeNull();
});

test('an invalid email is reported without a request', async () => {
  const device = await renderSignIn();
  await requestCode('owner@example');
  expect(screen.getByText('Enter an email like name@example.com')).toBeOnTheScreen();
  expect(device.api.requestLines).toEqual([]);
});

test('the email is trimmed and lower-cased', async () => {
  const device = await renderSignIn();
  await requestCode(' Owner@Example.com ');
  expect([...device.api.codesByEmail.keys()]).toEqual(['owner@example.com']);
});

test.each([
  ['a network error', 'networkError', 'Needs a connection'],
  ['429', { status: 429, headers: { 'retry-after': '1800' } }, 'Try again in 30 minutes.'],
  ['503', { status: 503 }, "Sharing isn't available right now"],
])('%s from requesting a code is reported, and keeps the email', async (_, fault, expectedText) => {
  const device = await renderSignIn();
  device.api.fault = fault;
  await requestCode();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(OWNER_EMAIL);
});

test('a wrong code is refused, and the right one then works', async () => {
  const device = await renderSignIn();
  await requestCode();
  await fillFields({ '6-digit code': '999999' });
  expect(screen.getByText(/^That code is wrong or has expired/)).toBeOnTheScreen();
  await enterCode(device);
  expect(screen).toHavePathname(SHARE_PATH);
});

test('a code entered offline stays in the field for "Verify"', async () => {
  const device = await renderSignIn();
  await requestCode();
  device.isOffline = true;
  await enterCode(device);
  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  device.isOffline = false;
  await pressButton('Verify');
  expect(await screen.findByText('Link created')).toBeOnTheScreen();
});

test('the code field asks for one-time-code autofill and the number pad', async () => {
  await renderSignIn();
  await requestCode();
  expect(screen.getByLabelText('6-digit code').props).toMatchObject({
    autoComplete: 'one-time-code',
    keyboardType: 'number-pad',
  });
});

test('a new code can be requested after 30 s', async () => {
  const device = await renderSignIn();
  await requestCode();
  expect(screen.getByText('Send a new code in 0:30')).toBeOnTheScreen();
  await advanceTime(30_000);
  await pressButton('Send a new code');
  expect(device.api.requestLines).toEqual(['POST /auth/request-code', 'POST /auth/request-code']);
  expect(screen.getByText('Send a new code in 0:30')).toBeOnTheScreen();
});

test.each([
  ['"Use another email"', () => pressButton('Use another email')],
  ["Android's back button", pressBackButton],
])('%s returns from the code to the email', async (_, leaveCodeStep) => {
  const device = await renderSignIn();
  await requestCode();
  await leaveCodeStep(device);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(OWNER_EMAIL);
});
