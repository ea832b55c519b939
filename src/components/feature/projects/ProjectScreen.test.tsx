import { screen } from '@testing-library/react-native';

import { createMemoryDevice } from '@dev/adapters/memoryAdapters';
import { HOUSE } from '@dev/sampleProjects';
import { buildProject, buildRectangleRoom, buildWalls } from '@dev/testing/builders';
import {
  fillFields,
  getTexts,
  pressButton,
  renderApp,
  renderProject,
  restartApp,
  selectOption,
} from '@dev/testing/renderApp';
import { buildStoredEntries } from '@dev/testing/storedEntries';

const HOUSE_PATH = `/projects/${HOUSE.project.id}`;
const getHeadline = () => screen.getByTestId('total-headline');

test('acceptance 7: 100 sq m gross with a 25% load factor is 125 sq m', async () => {
  await renderProject(
    buildProject({}, [buildRectangleRoom(9600, 9600, { walls: buildWalls(4, 200) })]),
  );
  await pressButton('Area basis: Net');
  await fillFields({ 'Load factor': '25' });
  await selectOption(/^Loaded/);
  await pressButton('Apply');
  expect(screen.getAllByText('Gross 100.00 sq m')).toHaveLength(2);
  expect(screen.getByTestId('total-area')).toHaveTextContent('125.00 sq m');
});

test('the rooms, the project and its card agree to the cent', async () => {
  const room = buildRectangleRoom(3048, 4572);
  await renderProject(
    buildProject({ displayUnit: 'ftin', pricePerUnit: '1.49', bufferPct: '15' }, [room, room]),
  );
  expect(screen.getAllByText('$257.03')).toHaveLength(2);
  expect(getHeadline()).toHaveTextContent('$514.06');
  await pressButton('Back');
  expect(screen.getByRole('button', { name: /^Project, \$514\.06/ })).toBeOnTheScreen();
});

test('the gross basis counts the rooms that have no walls', async () => {
  const rooms = [
    buildRectangleRoom(3000, 3000),
    buildRectangleRoom(3000, 3000, { walls: buildWalls(4, 200) }),
  ];
  await renderProject(buildProject({ areaBasis: 'gross' }, rooms));
  expect(screen.getByText('1 room has no walls')).toBeOnTheScreen();
});

test('"Add walls" changes only the rooms that have none', async () => {
  const rooms = [
    buildRectangleRoom(4000, 4000),
    buildRectangleRoom(4000, 4000, { walls: buildWalls(4, 200) }),
  ];
  await renderProject(buildProject({ areaBasis: 'gross' }, rooms));
  await pressButton('Add walls');
  await selectOption('Interior');
  await pressButton('Add to 1 room');
  expect(screen.getByTestId('total-area')).toHaveTextContent('37.00 sq m');
});

test('without a price, the large figure is the area', async () => {
  await renderProject(buildProject({}, [buildRectangleRoom(3000, 4000)]));
  expect(getHeadline()).toHaveTextContent('12.00 sq m');
});

test('changing the currency keeps the numbers', async () => {
  await renderProject(HOUSE);
  await pressButton(/^Price per/);
  await pressButton('Currency: USD');
  await fillFields({ 'Search currencies': 'EUR' });
  await selectOption('Euro, EUR');
  await pressButton('Save price');
  expect(getHeadline()).toHaveTextContent('€3,710.92');
});

test("a unit changed in the project form converts rooms' own prices too", async () => {
  const rooms = [
    buildRectangleRoom(3000, 4000),
    buildRectangleRoom(3000, 4000, { priceOverride: '50' }),
  ];
  await renderProject(buildProject({ pricePerUnit: '40' }, rooms));
  await pressButton('More');
  await pressButton('Edit project');
  await selectOption('sq ft');
  await pressButton('Save changes');
  await pressButton('Convert');
  expect(getHeadline()).toHaveTextContent('$1,080.00');
});

describe('after the display unit changes from sq m to sq ft', () => {
  const contents = buildProject({ pricePerUnit: '40' }, [buildRectangleRoom(3000, 4000)]);
  const WARNING = 'Price is per sq ft – review';
  let device;

  beforeEach(async () => {
    device = await renderProject(contents);
    await pressButton('Show areas in: sq m');
    await selectOption(/^Square feet/);
  });

  test('the price stays as entered, with a warning', () => {
    expect(getHeadline()).toHaveTextContent('$5,166.68');
    expect(screen.getByText(WARNING)).toBeOnTheScreen();
  });

  test('the warning survives a restart', async () => {
    await restartApp(device, `/projects/${contents.project.id}`);
    expect(getHeadline()).toHaveTextContent('$5,166.68');
    expect(screen.getByText(WARNING)).toBeOnTheScreen();
  });

  test.each([
    ['Convert', '$480.00'],
    ['Keep', '$5,166.68'],
  ])('"%s" ends the review at %s', async (choice, expectedCost) => {
    await pressButton(choice);
    expect(getHeadline()).toHaveTextContent(expectedCost);
    expect(screen.queryByText(WARNING)).toBeNull();
  });
});

test.each([
  [['Move up'], ['Kitchen', 'Living room', 'Main bedroom', 'Hall']],
  [['Move down'], ['Living room', 'Main bedroom', 'Kitchen', 'Hall']],
  [['Duplicate'], ['Living room', 'Kitchen', 'Kitchen (2)', 'Main bedroom', 'Hall']],
  [['Delete'], ['Living room', 'Main bedroom', 'Hall']],
  [
    ['Delete', 'Undo'],
    ['Living room', 'Kitchen', 'Main bedroom', 'Hall'],
  ],
])('%j on the second room is stored', async (buttonNames, expectedLabels) => {
  const device = await renderProject(HOUSE);
  await pressButton('More for Kitchen');
  for (const name of buttonNames) await pressButton(name);
  await restartApp(device, HOUSE_PATH);
  expect(getTexts('room-label')).toEqual(expectedLabels);
});

describe('with an unreadable room', () => {
  beforeEach(() => {
    const damagedEntry = [`room:${HOUSE.project.id}:${HOUSE.rooms[1].id}`, '{'];
    return renderApp({
      path: HOUSE_PATH,
      device: createMemoryDevice([...buildStoredEntries([HOUSE]), damagedEntry]),
    });
  });

  test('the totals are marked as incomplete', () => {
    expect(screen.getByText('Incomplete total')).toBeOnTheScreen();
  });

  test('the project cannot be duplicated', async () => {
    await pressButton('More');
    await pressButton('Duplicate');
    expect(screen.getByText('“Maple Street” is incomplete')).toBeOnTheScreen();
  });

  test('removing the room completes the totals', async () => {
    await pressButton('Remove');
    await pressButton('Remove');
    expect(screen.getByText('Estimated cost')).toBeOnTheScreen();
  });
});

test.each([
  ['/projects/deleted', "This project isn't on this phone"],
  [`${HOUSE_PATH}/rooms/deleted`, "This room isn't in the project"],
  ['/no/such/page', "This page doesn't exist"],
])('an unknown address explains itself: %s', async (path, expectedTitle) => {
  await renderApp({ path, projects: [HOUSE] });
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});
