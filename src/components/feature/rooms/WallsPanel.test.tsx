import { screen } from '@testing-library/react-native';

import { buildProject, buildRectangleRoom, buildWalls } from '@dev/testing/builders';
import {
  fillFields,
  pressBackButton,
  pressButton,
  renderProject,
  selectOption,
} from '@dev/testing/renderApp';

const getGrossArea = () => screen.getByTestId('room-gross');

async function openWalls(room = buildRectangleRoom(4000, 4000), fields = {}) {
  const device = await renderProject(buildProject(fields, [room]));
  await pressButton(/^Room,/);
  await pressButton(/^Walls/);
  return device;
}

test('acceptance 6: 4 × 4 m is 19.36 sq m gross with exterior walls, and 18.92 with one shared', async () => {
  await openWalls();
  await selectOption('Exterior');
  await fillFields({ Thickness: '200' });
  expect(getGrossArea()).toHaveTextContent('19.36 sq m');
  await pressButton(/^Side A/);
  await selectOption('Shared');
  expect(getGrossArea()).toHaveTextContent('18.92 sq m');
});

test('10 × 10 ft with 6 in exterior walls is 121.00 sq ft gross', async () => {
  await openWalls(buildRectangleRoom(3048, 3048, { inputUnit: 'ftin' }), { displayUnit: 'ftin' });
  await fillFields({ Thickness: '6' });
  await selectOption('Exterior');
  expect(getGrossArea()).toHaveTextContent('121.00 sq ft');
});

test('a wall that is too thick states the limit and shows no area', async () => {
  await openWalls();
  await fillFields({ Thickness: '2400' });
  expect(screen.getByText('Walls can be up to 2,000 mm thick')).toBeOnTheScreen();
  expect(getGrossArea()).toHaveTextContent('–');
});

describe('after 200 is typed, digit by digit, and refused as inches', () => {
  beforeEach(async () => {
    await openWalls(
      buildRectangleRoom(4000, 4000, { inputUnit: 'ftin', walls: buildWalls(4, 100) }),
    );
    for (const text of ['2', '20', '200']) await fillFields({ Thickness: text });
    await pressButton('Back');
  });

  test('dropping the entry leaves the earlier thickness', async () => {
    await selectOption('Drawn');
    await pressButton('Done');
    expect(getGrossArea()).toHaveTextContent('17.64 sq m');
  });

  test('switching to metres reads it as millimetres', async () => {
    await selectOption('m');
    expect(getGrossArea()).toHaveTextContent('19.36 sq m');
  });
});

test('the back button returns to the room form', async () => {
  await pressBackButton(await openWalls());
  expect(screen.getByLabelText('Room name')).toBeOnTheScreen();
});

describe('a rectangle switched to Drawn', () => {
  beforeEach(async () => {
    await renderProject(
      buildProject({}, [buildRectangleRoom(4000, 4000, { walls: buildWalls(4, 200) })]),
    );
    await pressButton(/^Room,/);
    await selectOption('Drawn');
    await pressButton('Done');
  });

  test('keeps its walls', () => {
    expect(screen.getByRole('radio', { name: 'Drawn' })).toBeChecked();
    expect(getGrossArea()).toHaveTextContent('19.36 sq m');
  });

  test('has its measurements again when switched back', async () => {
    await selectOption('Rectangle');
    expect(screen.getByLabelText('Length')).toHaveDisplayValue('4');
  });
});
