import { screen } from '@testing-library/react-native';

import { HOUSE } from '@dev/sampleProjects';
import { buildProject } from '@dev/testing/builders';
import {
  fillFields,
  pressButton,
  renderApp,
  renderProject,
  restartApp,
  selectOption,
} from '@dev/testing/renderApp';

const HOUSE_PATH = `/projects/${HOUSE.project.id}`;
const renderSpaceTypes = () => renderApp({ path: '/space-types', projects: [HOUSE] });

async function addCarpetType() {
  await pressButton('New type');
  await selectOption('sq yd');
  await fillFields({ Name: 'Carpet', 'Default price per sq yd': '27' });
  await selectOption('20%');
  await pressButton('Add type');
}

test('the built-in types include Wall and Ceiling', async () => {
  await renderSpaceTypes();
  expect(screen.getByText('Wall')).toBeOnTheScreen();
  expect(screen.getByText('Ceiling')).toBeOnTheScreen();
});

test('a new type is stored with its defaults', async () => {
  const device = await renderSpaceTypes();
  await addCarpetType();
  await restartApp(device, '/space-types');
  expect(screen.getByText('20% buffer · 27.00 per sq yd')).toBeOnTheScreen();
});

test('a name that is taken is refused', async () => {
  await renderSpaceTypes();
  await pressButton('New type');
  await fillFields({ Name: 'kitchen' });
  await pressButton('Add type');
  expect(screen.getByText('You already have a type with this name')).toBeOnTheScreen();
});

test("renaming a type renames its rooms' tag", async () => {
  const device = await renderSpaceTypes();
  await pressButton(/^Hallway/);
  await fillFields({ Name: 'Passage' });
  await pressButton('Save type');
  await restartApp(device, HOUSE_PATH);
  expect(screen.getByText('Passage')).toBeOnTheScreen();
});

test("changing a type's defaults leaves existing rooms alone", async () => {
  const device = await renderSpaceTypes();
  await pressButton(/^Hallway/);
  await fillFields({ 'Default price per sq ft': '99' });
  await pressButton('Save type');
  await restartApp(device, HOUSE_PATH);
  expect(screen.getByTestId('total-headline')).toHaveTextContent('$3,710.92');
});

test('deleting says how many rooms use the type', async () => {
  await renderSpaceTypes();
  await pressButton(/^Hallway/);
  await pressButton('Delete type');
  expect(screen.getByText(/^1 room uses this type/)).toBeOnTheScreen();
});

test('deleting a type sets its rooms to none', async () => {
  const device = await renderSpaceTypes();
  await pressButton(/^Hallway/);
  await pressButton('Delete type');
  await pressButton('Delete');
  await restartApp(device, HOUSE_PATH);
  await pressButton(/^Hall,/);
  expect(screen.getByRole('button', { name: 'Space type: None' })).toBeOnTheScreen();
});

describe('a type added from the room editor', () => {
  beforeEach(async () => {
    await renderProject(buildProject({ displayUnit: 'ftin', pricePerUnit: '4' }));
    await pressButton('Add room');
    await fillFields({ 'Length, feet': '10', 'Width, feet': '10' });
  });

  async function chooseCarpetType() {
    await pressButton('Space type: None');
    await addCarpetType();
  }

  test('names the room', async () => {
    await chooseCarpetType();
    expect(screen.getByLabelText('Room name')).toHaveDisplayValue('Carpet');
  });

  test("prices the typed measurements in the project's unit", async () => {
    await chooseCarpetType();
    expect(screen.getByTestId('room-cost')).toHaveTextContent('$360.00');
  });

  test('keeps a price that the user typed', async () => {
    await pressButton(/^Price and buffer/);
    await fillFields({ 'Price per sq ft': '5' });
    await pressButton('Back');
    await chooseCarpetType();
    expect(screen.getByTestId('room-cost')).toHaveTextContent('$600.00');
  });

  test('takes its defaults away when a saved room changes type', async () => {
    await chooseCarpetType();
    await pressButton('Save room');
    await pressButton(/^Carpet,/);
    await pressButton('Space type: Carpet');
    await selectOption('None');
    expect(screen.getByTestId('room-cost')).toHaveTextContent('$400.00');
  });
});
