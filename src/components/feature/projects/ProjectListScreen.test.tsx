import { screen } from '@testing-library/react-native';

import { createMemoryDevice } from '@dev/adapters/memoryAdapters';
import { HOUSE, SAMPLE_PROJECTS } from '@dev/sampleProjects';
import {
  fillFields,
  getTexts,
  pressBackButton,
  pressButton,
  renderApp,
  restartApp,
  selectOption,
} from '@dev/testing/renderApp';
import { buildStoredEntries } from '@dev/testing/storedEntries';

async function deleteHouse() {
  await pressButton('More for Maple Street');
  await pressButton('Delete');
  await pressButton('Delete');
}

test('acceptance 1: a fresh install shows the empty state with two buttons', async () => {
  await renderApp();
  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  expect(screen.getByText('New project')).toBeOnTheScreen();
  expect(screen.getByText('Quick calculator')).toBeOnTheScreen();
});

test('a card shows the room count, area and cost', async () => {
  await renderApp({ projects: [HOUSE] });
  expect(screen.getByText('4 rooms · 698.25 sq ft')).toBeOnTheScreen();
  expect(screen.getByText('$3,710.92')).toBeOnTheScreen();
});

test('a renamed project moves to the top', async () => {
  const device = await renderApp({ projects: SAMPLE_PROJECTS });
  await pressButton('More for Garden studio');
  await pressButton('Rename');
  await fillFields({ Name: 'Annex' });
  await pressButton('Save name');
  await restartApp(device);
  expect(getTexts('project-name')).toEqual(['Annex', 'Maple Street', 'Harbor office']);
});

test('a duplicate has a numbered name and the same cost', async () => {
  const device = await renderApp({ projects: [HOUSE] });
  await pressButton('More for Maple Street');
  await pressButton('Duplicate');
  await restartApp(device);
  expect(getTexts('project-name')).toEqual(['Maple Street (2)', 'Maple Street']);
  expect(screen.getAllByText('$3,710.92')).toHaveLength(2);
});

test('cancelling the confirmation keeps the project', async () => {
  await renderApp({ projects: [HOUSE] });
  await pressButton('More for Maple Street');
  await pressButton('Delete');
  await pressButton('Cancel');
  expect(getTexts('project-name')).toEqual(['Maple Street']);
});

test('a deleted project is gone after a restart', async () => {
  const device = await renderApp({ projects: [HOUSE] });
  await deleteHouse();
  await restartApp(device);
  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
});

test('undo restores a deleted project with its rooms', async () => {
  const device = await renderApp({ projects: [HOUSE] });
  await deleteHouse();
  await pressButton('Undo');
  await restartApp(device);
  expect(screen.getByText('$3,710.92')).toBeOnTheScreen();
});

test('search finds a room label, ignoring case and accents', async () => {
  await renderApp({ projects: SAMPLE_PROJECTS });
  await fillFields({ 'Search projects and rooms': 'CAFE' });
  expect(getTexts('project-name')).toEqual(['Harbor office']);
});

test('search finds the rooms of a project that undo restored', async () => {
  await renderApp({ projects: SAMPLE_PROJECTS });
  await fillFields({ 'Search projects and rooms': 'kitchen' });
  await deleteHouse();
  await pressButton('Undo');
  expect(await screen.findByText('Maple Street')).toBeOnTheScreen();
});

test('search says when nothing matches', async () => {
  await renderApp({ projects: SAMPLE_PROJECTS });
  await fillFields({ 'Search projects and rooms': 'attic' });
  expect(screen.getByText('No project or room matches “attic”.')).toBeOnTheScreen();
});

test('a corrupt project is an error card beside the others', async () => {
  await renderApp({
    device: createMemoryDevice([...buildStoredEntries([HOUSE]), ['project:damaged', '{']]),
  });
  expect(screen.getByText("A project couldn't be opened")).toBeOnTheScreen();
  expect(screen.getByText('$3,710.92')).toBeOnTheScreen();
});

test('a failed start opens the projects on retry', async () => {
  const device = createMemoryDevice(buildStoredEntries([HOUSE]));
  jest.spyOn(device.storage, 'getAllKeys').mockRejectedValueOnce(new Error('Database is locked'));
  await renderApp({ device });
  await pressButton('Try again');
  expect(await screen.findByText('$3,710.92')).toBeOnTheScreen();
});

describe('the new project sheet', () => {
  let device;

  beforeEach(async () => {
    device = await renderApp();
    await pressButton('New project');
  });

  test('requires a name', async () => {
    await pressButton('Create project');
    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  });

  test('states the longest name', async () => {
    await fillFields({ Name: 'x'.repeat(61) });
    expect(screen.getByText('Use up to 60 characters')).toBeOnTheScreen();
  });

  test('states the range of the buffer', async () => {
    await selectOption('Other');
    await fillFields({ 'Buffer percentage': '101' });
    expect(screen.getByText('Enter a number from 0 to 100')).toBeOnTheScreen();
  });

  test('finds a currency by name', async () => {
    await pressButton('Currency: USD');
    await fillFields({ 'Search currencies': 'zloty' });
    await selectOption('Polish złoty, PLN');
    expect(screen.getByRole('button', { name: 'Currency: PLN' })).toBeOnTheScreen();
  });

  test('closes on the back button', async () => {
    await pressBackButton(device);
    expect(screen.queryByText('Create project')).toBeNull();
  });

  test('asks before it discards typed text', async () => {
    await fillFields({ Name: 'Loft' });
    await pressBackButton(device);
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Loft');
  });

  test('opens the project with totals of 0', async () => {
    await fillFields({ Name: 'Loft', 'Price per sq ft': '4' });
    await pressButton('Create project');
    expect(screen.getByText('Add your first room')).toBeOnTheScreen();
    expect(screen.getByTestId('total-headline')).toHaveTextContent('$0.00');
  });
});
