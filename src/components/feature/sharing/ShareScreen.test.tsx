import { fireEvent, screen } from '@testing-library/react-native';

import {
  addSharedProject,
  createSignedInDevice,
  readStoredProject,
} from '@dev/adapters/memoryApiScenarios';
import { HOUSE } from '@dev/sampleProjects';
import { advanceTime, fillFields, pressButton, renderApp } from '@dev/testing/renderApp';

const PROJECT_ID = HOUSE.project.id;
const SHARE_PATH = `/projects/${PROJECT_ID}/share`;

const renderUnsharedProject = (contents = HOUSE) =>
  renderApp({ device: createSignedInDevice([contents]), path: SHARE_PATH });

async function renderSharedProject(path = SHARE_PATH) {
  const device = createSignedInDevice();
  const link = addSharedProject(device, HOUSE);
  await renderApp({ device, path });
  return { device, ...link };
}

async function renderRepricedProject() {
  const result = await renderSharedProject(`/projects/${PROJECT_ID}`);
  await pressButton(/^Price per sq ft/);
  await fillFields({ 'Price per sq ft': '4' });
  await pressButton('Save price');
  await pressButton('Review link');
  return result;
}

test('"Create link" stores the link and its total, and leaves updatedAt alone', async () => {
  const device = await renderUnsharedProject();
  await pressButton('Create link');
  const [shareId] = device.api.sharesById.keys();
  expect(readStoredProject(device, PROJECT_ID)).toEqual({
    ...HOUSE.project,
    shareId,
    shareUrl: `https://floorsum.example/s/${shareId}`,
    sharedAt: expect.any(String),
    sharedTotal: '$3,710.92',
  });
  expect(screen.getByText(/^Shared today at \d+:\d\d\s[AP]M$/)).toBeOnTheScreen();
});

test('a double tap creates one link', async () => {
  const device = await renderUnsharedProject();
  fireEvent.press(screen.getByRole('button', { name: 'Create link' }));
  fireEvent.press(screen.getByRole('button', { name: 'Create link' }));
  await advanceTime();
  expect(device.api.requestLines).toEqual(['POST /shares']);
});

test('a price entered for another unit is reviewed before anything is sent', async () => {
  const device = await renderUnsharedProject({
    ...HOUSE,
    project: { ...HOUSE.project, priceUnit: 'm' },
  });
  await pressButton('Create link');
  expect(screen.getByText('Price is per sq ft – review')).toBeOnTheScreen();
  expect(device.api.requestLines).toEqual([]);
});

test('a project with an unreadable room is not shared', async () => {
  const device = createSignedInDevice([HOUSE]);
  device.storage.values.set(`room:${PROJECT_ID}:${HOUSE.rooms[0].id}`, '{');
  await renderApp({ device, path: SHARE_PATH });
  await pressButton('Create link');
  expect(screen.getByText('“Maple Street” is incomplete')).toBeOnTheScreen();
  expect(device.api.requestLines).toEqual([]);
});

test('"Copy" copies the URL', async () => {
  const { device, url } = await renderSharedProject();
  await pressButton('Copy');
  expect(device.copiedTexts).toEqual([url]);
});

test('"Send" opens the share sheet with the name and URL, also offline', async () => {
  const { device, url } = await renderSharedProject();
  device.isOffline = true;
  await pressButton('Send');
  expect(device.sentTexts).toEqual([`Estimate for Maple Street: ${url}`]);
});

test("a changed project shows the link's total beside the current one", async () => {
  await renderRepricedProject();
  expect(screen.getByText('Link shows $3,710.92. The project is now $3,562.76.')).toBeOnTheScreen();
});

test('"Update link" overwrites the snapshot of the same link', async () => {
  const { device, shareId } = await renderRepricedProject();
  await pressButton('Update link');
  expect(device.api.sharesById.get(shareId).payload.summary.cost).toBe('$3,562.76');
  expect(screen.queryByText('Changed since you shared it')).toBeNull();
});

test('"Update and send" updates the link and then sends it', async () => {
  const { device, shareId } = await renderRepricedProject();
  await pressButton('Update and send');
  expect(device.api.requestLines).toEqual([`PUT /shares/${shareId}`]);
  expect(device.sentTexts).toHaveLength(1);
});

test('"Update and send" sends nothing when the update fails', async () => {
  const { device } = await renderRepricedProject();
  device.isOffline = true;
  await pressButton('Update and send');
  expect(device.sentTexts).toEqual([]);
});

test('copying an outdated link says that it is outdated', async () => {
  await renderRepricedProject();
  await pressButton('Copy');
  expect(screen.getByText('Link copied. It still shows the earlier version.')).toBeOnTheScreen();
});

test('"Stop sharing" sends nothing before it is confirmed', async () => {
  const { device } = await renderSharedProject();
  await pressButton('Stop sharing');
  expect(device.api.requestLines).toEqual([]);
});

test('"Stop sharing" ends the link on the server and on the phone', async () => {
  const { device, shareId } = await renderSharedProject();
  await pressButton('Stop sharing');
  await pressButton('Stop sharing');
  expect(device.api.sharesById.get(shareId).payload).toBeNull();
  expect(readStoredProject(device, PROJECT_ID)).toEqual(HOUSE.project);
});

test('"Update link" during a revocation does not share the project again', async () => {
  const { device, shareId } = await renderRepricedProject();
  device.api.latencyMs = 2000;
  await pressButton('Stop sharing');
  await pressButton('Stop sharing');
  await pressButton('Update link');
  await advanceTime(4000);
  expect(device.api.requestLines).toEqual([`DELETE /shares/${shareId}`]);
});

test('sharing again creates a new link', async () => {
  const { device, shareId } = await renderSharedProject();
  await pressButton('Stop sharing');
  await pressButton('Stop sharing');
  await pressButton('Create link');
  expect([...device.api.sharesById.keys()]).toEqual([
    shareId,
    readStoredProject(device, PROJECT_ID).shareId,
  ]);
});
