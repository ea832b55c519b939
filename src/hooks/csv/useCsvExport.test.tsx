import { screen } from '@testing-library/react-native';

import { getProjectKey, getRoomKey } from '@/services/storageKeys';
import { createMemoryDevice, type MemoryDevice } from '@dev/adapters/memoryAdapters';
import { HOUSE } from '@dev/sampleProjects';
import { buildProject, buildRectangleRoom } from '@dev/testing/builders';
import { buildFile, readPreview } from '@dev/testing/csvFiles';
import { pressButton, renderApp, renderProject } from '@dev/testing/renderApp';
import { buildStoredEntries } from '@dev/testing/storedEntries';

const SHED = buildProject({ name: 'Shed' }, [buildRectangleRoom(2000, 3000)]);
const SHED_ROOM_KEY = getRoomKey(SHED.project.id, SHED.rooms[0].id);
const UNREVIEWED = buildProject(
  { name: 'Shed', displayUnit: 'yd', priceUnit: 'ftin', pricePerUnit: '4' },
  SHED.rooms,
);

function renderWithCorruptRecord(key: string, path: string) {
  const device = createMemoryDevice([...buildStoredEntries([HOUSE, SHED]), [key, '{']]);
  return renderApp({ device, path });
}

async function exportFromCard(name: string) {
  await pressButton(`More for ${name}`);
  await pressButton('Export CSV');
}

async function readSharedProjects({ sharedFiles }: MemoryDevice) {
  return (await readPreview(sharedFiles[0].text)).projects.map(({ project }) => project);
}

test('acceptance 9: export, delete and import keep the rooms and the total', async () => {
  const device = await renderApp({
    projects: [buildProject(HOUSE.project, HOUSE.rooms.slice(0, 3))],
  });
  expect(screen.getByText('$3,374.32')).toBeOnTheScreen();
  await exportFromCard('Maple Street');
  await pressButton('More for Maple Street');
  await pressButton('Delete');
  await pressButton('Delete');
  expect(screen.getByText('No projects yet')).toBeOnTheScreen();

  device.pickedFile = buildFile(device.sharedFiles[0].text);
  for (const name of ['Import', 'Choose file', 'Import 1 project', 'Open project']) {
    await pressButton(name);
  }

  const labels = screen.getAllByTestId('room-label').map((label) => label.props.children);
  expect(labels).toEqual(['Living room', 'Kitchen', 'Main bedroom']);
  expect(screen.getByTestId('total-headline')).toHaveTextContent('$3,374.32');
});

describe('exporting one project', () => {
  test('names the file after the project', async () => {
    const device = await renderProject(HOUSE);
    await pressButton('More');
    await pressButton('Export CSV');
    expect(device.sharedFiles).toMatchObject([{ fileName: 'Maple Street.csv' }]);
  });

  test('refuses a project with an unreadable room', async () => {
    const device = await renderWithCorruptRecord(SHED_ROOM_KEY, '/');
    await exportFromCard('Shed');
    expect(screen.getByText(/One of its rooms couldn't be opened/)).toBeOnTheScreen();
    expect(device.sharedFiles).toEqual([]);
  });

  test('exports the converted price after the price review', async () => {
    const device = await renderApp({ projects: [UNREVIEWED] });
    await exportFromCard('Shed');
    await pressButton('Convert');
    expect(await readSharedProjects(device)).toMatchObject([{ pricePerUnit: '36' }]);
  });

  test('exports nothing when the price review is cancelled', async () => {
    const device = await renderApp({ projects: [UNREVIEWED] });
    await exportFromCard('Shed');
    await pressButton('Cancel');
    expect(device.sharedFiles).toEqual([]);
  });

  test('reports a failure and exports on a retry', async () => {
    const device = await renderApp({ projects: [SHED] });
    // The in-memory adapter throws when it cannot append the file.
    Object.freeze(device.sharedFiles);
    await exportFromCard('Shed');
    expect(screen.getByText("Couldn't export")).toBeOnTheScreen();
    device.sharedFiles = [];
    await pressButton('Try again');
    expect(device.sharedFiles).toHaveLength(1);
  });
});

describe('exporting all projects', () => {
  const pressExportAll = () => pressButton(/^Export all projects/);

  test('keeps projects with the same name separate', async () => {
    const projects = [SHED, buildProject({ name: 'Shed' })];
    const device = await renderApp({ projects, path: '/settings' });
    await pressExportAll();
    expect(await readSharedProjects(device)).toMatchObject([
      { name: 'Shed' },
      { name: 'Shed (2)' },
    ]);
  });

  test.each([
    ['an unreadable room', SHED_ROOM_KEY],
    ['an unreadable record', getProjectKey(SHED.project.id)],
  ])('asks before leaving out a project with %s', async (_name, key) => {
    const device = await renderWithCorruptRecord(key, '/settings');
    await pressExportAll();
    expect(screen.getByText("1 project can't be exported")).toBeOnTheScreen();
    await pressButton('Export the other project');
    expect(await readSharedProjects(device)).toMatchObject([{ name: 'Maple Street' }]);
  });

  test('says when there is nothing to export', async () => {
    await renderApp({ path: '/settings' });
    await pressExportAll();
    expect(screen.getByText('There are no projects to export yet')).toBeOnTheScreen();
  });
});
