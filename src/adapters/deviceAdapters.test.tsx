import * as NetInfo from '@react-native-community/netinfo';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Appearance, BackHandler } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { createDeviceAdapters } from './deviceAdapters';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { apiUrl: 'https://floorsum.example' } },
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('storage returns written values, and null for a removed key', async () => {
  const { storage } = createDeviceAdapters();
  await storage.setItems([
    ['first', '1'],
    ['second', '2'],
  ]);
  await storage.removeItems(['second']);
  expect(await storage.getItems(['first', 'second'])).toEqual(
    new Map([
      ['first', '1'],
      ['second', null],
    ]),
  );
});

test('the HTTP client uses the API URL of the app configuration', () => {
  expect(createDeviceAdapters().httpClient.defaults.baseURL).toBe('https://floorsum.example');
});

test.each([
  [false, true],
  [true, false],
  [null, false],
])('isConnected %s means isOffline %s', async (isConnected, expected) => {
  NetInfo.fetch.mockResolvedValueOnce({ isConnected });
  expect(await createDeviceAdapters().isOffline()).toBe(expected);
});

test('no reachability probe runs', () => {
  createDeviceAdapters();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('a cancelled file picker gives null', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await createDeviceAdapters().files.pickFile()).toBeNull();
});

test('a picked file has its name, size and bytes', async () => {
  const file = new File(Paths.cache, 'picked');
  file.write('a,b');
  getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ name: 'site.csv', uri: file.uri }],
  });
  const pickedFile = await createDeviceAdapters().files.pickFile();
  expect(pickedFile).toMatchObject({ name: 'site.csv', sizeBytes: 3 });
  expect([...(await pickedFile.readBytes())]).toEqual([97, 44, 98]);
});

test('a second export under the same name shares the new text', async () => {
  const { files } = createDeviceAdapters();
  await files.shareCsvFile('Loft.csv', 'first');
  await files.shareCsvFile('Loft.csv', 'second');
  expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe('second');
});

test('an intercepted back button press does not reach the navigator', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const handler = jest.fn();
  createDeviceAdapters().interceptBackButton(handler);
  expect(addEventListener.mock.lastCall[1]()).toBe(true);
  expect(handler).toHaveBeenCalledTimes(1);
});

test('the keyboard counts as visible from the start of its animation', () => {
  const { keyboard } = createDeviceAdapters();
  new Map(KeyboardEvents.addListener.mock.calls).get('keyboardWillShow')();
  expect(keyboard.isVisible()).toBe(true);
});

test('the system appearance removes the override', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  createDeviceAdapters().setAppearance('system');
  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});
