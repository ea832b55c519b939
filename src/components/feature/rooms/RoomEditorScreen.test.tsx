import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildProject, buildRectangleRoom } from '@dev/testing/builders';
import {
  advanceTime,
  fillFields,
  getTexts,
  pressBackButton,
  pressButton,
  renderApp,
  renderProject,
  restartApp,
  selectOption,
} from '@dev/testing/renderApp';

const STUDY = buildRectangleRoom(4000, 3000, { label: 'Study' });

async function openNewRoom(fields = {}, rooms = []) {
  const device = await renderProject(buildProject(fields, rooms));
  await pressButton('Add room');
  return device;
}

function focusField(device, name) {
  act(() => device.keyboardVisibility.setState(true));
  fireEvent(screen.getByLabelText(name), 'focus');
}

test('acceptance 3: a 10 × 10 ft room at 4.00 with 10% costs $440.00', async () => {
  await renderApp();
  await pressButton('New project');
  await fillFields({ Name: 'Loft', 'Price per sq ft': '4.00' });
  await pressButton('Create project');
  await pressButton('Add room');
  await fillFields({ 'Length, feet': '10', 'Width, feet': '10' });
  await pressButton('Save room');
  expect(screen.getByTestId('total-headline')).toHaveTextContent('$440.00');
});

test('acceptance 4: 3 × 4 m shows as 129.17 sq ft after the display unit changes', async () => {
  await openNewRoom();
  await fillFields({ Length: '3', Width: '4' });
  await pressButton('Show areas in: sq m');
  await selectOption(/^Square feet/);
  expect(screen.getByTestId('room-net')).toHaveTextContent('129.17 sq ft');
});

test('the label is prefilled with the next number', async () => {
  await openNewRoom({}, [STUDY, STUDY]);
  expect(screen.getByLabelText('Room name')).toHaveDisplayValue('Room 3');
});

test('saving without a width says what is missing', async () => {
  await openNewRoom();
  await fillFields({ Length: '3' });
  await pressButton('Save room');
  expect(screen.getByText('Enter a measurement')).toBeOnTheScreen();
});

test('a double tap saves one room', async () => {
  await openNewRoom();
  await fillFields({ Length: '3', Width: '4' });
  const button = screen.getByRole('button', { name: 'Save room' });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();
  expect(getTexts('room-label')).toEqual(['Room 1']);
});

test('"Save and add another" stores the room and starts the next', async () => {
  await openNewRoom();
  await fillFields({ Length: '3', Width: '4' });
  await pressButton('Save and add another');
  await fillFields({ Length: '2', Width: '2' });
  await pressButton('Save room');
  expect(getTexts('room-label')).toEqual(['Room 1', 'Room 2']);
  expect(screen.getByTestId('total-area')).toHaveTextContent('16.00 sq m');
});

test.each([
  ['Width, feet', 'Next'],
  ['Width, inches', 'Save and add another'],
])('with "%s" focused, the toolbar offers "%s"', async (fieldName, buttonName) => {
  focusField(await openNewRoom({ displayUnit: 'ftin' }), fieldName);
  expect(screen.getByRole('button', { name: buttonName })).toBeOnTheScreen();
});

test('the fraction bar completes the focused inches', async () => {
  const device = await openNewRoom({ displayUnit: 'ftin' });
  await fillFields({ 'Length, inches': '4' });
  focusField(device, 'Length, inches');
  await selectOption('½ inch');
  expect(screen.getByLabelText('Length, inches')).toHaveDisplayValue('4½');
});

test('a room reopens in the unit that it was entered in', async () => {
  const device = await openNewRoom();
  await selectOption('ft + in');
  await fillFields({ 'Length, feet': '10', 'Length, inches': '6 3/4', 'Width, feet': '12' });
  await pressButton('Save room');
  await restartApp(device);
  await pressButton(/^Project,/);
  await pressButton(/^Room 1,/);
  expect(screen.getByLabelText('Length, feet')).toHaveDisplayValue('10');
  expect(screen.getByLabelText('Length, inches')).toHaveDisplayValue('6¾');
});

test('4 m saved in feet and back ten times is still 4000 mm', async () => {
  const contents = buildProject({}, [STUDY]);
  const device = await renderProject(contents);
  for (const unit of Array(10).fill(['ft + in', 'm']).flat()) {
    await pressButton(/^Study,/);
    await selectOption(unit);
    await pressButton('Save room');
  }
  const storedValue = device.storage.values.get(
    `room:${contents.project.id}:${contents.rooms[0].id}`,
  );
  expect(JSON.parse(storedValue).data.lengthMm).toBe(4000);
});

test('"Save" on the untouched next room closes the editor', async () => {
  await openNewRoom();
  await fillFields({ Length: '3', Width: '4' });
  await pressButton('Save and add another');
  await pressButton('Save room');
  expect(getTexts('room-label')).toEqual(['Room 1']);
});

test('saving an unchanged room writes nothing', async () => {
  const device = await renderProject(buildProject({}, [STUDY]));
  await pressButton(/^Study,/);
  await pressButton('Save room');
  expect(device.storage.writtenKeys).toEqual([]);
});

test('saving the original values replaces a change that was partly saved', async () => {
  const device = await renderProject(buildProject({}, [STUDY]));
  await pressButton(/^Study,/);
  await fillFields({ 'Room name': 'Den' });
  device.storage.remainingWriteCount = 1;
  await pressButton('Save room');
  await pressButton('Cancel');
  device.storage.remainingWriteCount = Infinity;
  await fillFields({ 'Room name': 'Study' });
  await pressButton('Save room');
  expect(getTexts('room-label')).toEqual(['Study']);
});

test('an untouched editor closes without a question', async () => {
  await openNewRoom();
  await pressButton('Close');
  expect(screen.getByText('Add your first room')).toBeOnTheScreen();
});

describe('with unsaved changes', () => {
  let device;

  beforeEach(async () => {
    device = await openNewRoom();
    await fillFields({ Length: '3,25', Width: '4' });
  });

  test('going back asks first', async () => {
    await pressBackButton(device);
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Length')).toHaveDisplayValue('3,25');
  });

  test('the draft is offered after the app is killed', async () => {
    await restartApp(device);
    await pressButton('Continue');
    expect(await screen.findByLabelText('Length')).toHaveDisplayValue('3,25');
  });

  test.each([[['Close', 'Discard']], [['Save room']]])(
    '%j leaves no draft',
    async (buttonNames) => {
      for (const name of buttonNames) await pressButton(name);
      await restartApp(device);
      expect(screen.queryByText('Unsaved room: Room 1')).toBeNull();
    },
  );

  test('saving the recovered draft returns to its project', async () => {
    await restartApp(device);
    await pressButton('Continue');
    await pressButton('Save room');
    expect(screen.getByTestId('total-area')).toHaveTextContent('13.00 sq m');
  });

  test('a rejected write shows the error and keeps the input', async () => {
    device.storage.remainingWriteCount = 0;
    await pressButton('Save room');
    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    await pressButton('Cancel');
    expect(screen.getByLabelText('Length')).toHaveDisplayValue('3,25');
  });

  test('a rejected write succeeds on retry', async () => {
    device.storage.remainingWriteCount = 0;
    await pressButton('Save room');
    device.storage.remainingWriteCount = Infinity;
    await pressButton('Try again');
    expect(screen.getByTestId('total-area')).toHaveTextContent('13.00 sq m');
  });
});

describe('price and buffer', () => {
  beforeEach(async () => {
    await openNewRoom({ pricePerUnit: '10', bufferPct: '10' });
    await fillFields({ Length: '5', Width: '2' });
    await pressButton(/^Price and buffer/);
  });

  test("are the project's at first", () => {
    expect(screen.getByText("Using the project's price, $10.00")).toBeOnTheScreen();
    expect(screen.getByText("Using the project's buffer, 10%")).toBeOnTheScreen();
  });

  test('can be overridden', async () => {
    await fillFields({ 'Price per sq m': '20' });
    await selectOption('0%');
    expect(screen.getByTestId('room-cost')).toHaveTextContent('$200.00');
  });

  test("can be reset to the project's", async () => {
    await selectOption('20%');
    await pressButton("Use project's 10%");
    expect(screen.getByTestId('room-cost')).toHaveTextContent('$110.00');
  });

  test('are shown again when an invalid one blocks saving', async () => {
    await fillFields({ 'Price per sq m': '12abc' });
    await pressButton('Back');
    await pressButton('Save room');
    expect(screen.getByText('Use digits only, like 12 or 3.5')).toBeOnTheScreen();
  });
});
