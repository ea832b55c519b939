import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildProject, buildRectangleRoom } from '@dev/testing/builders';
import {
  advanceTime,
  fillFields,
  pressBackButton,
  pressButton,
  renderProject,
  selectOption,
} from '@dev/testing/renderApp';

const getArea = () => screen.getByTestId('drawing-area');

async function selectTemplate(name, displayUnit = 'm') {
  const device = await renderProject(buildProject({ displayUnit }));
  await pressButton('Add room');
  await selectOption('Drawn');
  await pressButton(name);
  return device;
}

async function openLengthEntry(templateName, displayUnit = 'm') {
  const device = await selectTemplate(templateName, displayUnit);
  await pressButton('Type side lengths');
  return device;
}

async function submitLength(fieldName, text, buttonName = 'Next') {
  await fillFields({ [fieldName]: text });
  await pressButton(buttonName);
}

test('20, 10, 7 and 6 ft on the L-shape give 278.00 sq ft', async () => {
  await openLengthEntry('L-shape', 'ftin');
  await submitLength('Side A length, feet', '20');
  await submitLength('Side B length, feet', '10');
  await submitLength('Side C length, feet', '7');
  await submitLength('Side D length, feet', '6', 'Finish');
  expect(getArea()).toHaveTextContent('278.00 sq ft');
});

test('5.1 m on a 5 by 4 m drawing gives 20.40 sq m', async () => {
  await openLengthEntry('Rectangle');
  await submitLength('Side A length', '5.1', 'Set');
  expect(getArea()).toHaveTextContent('20.40 sq m');
});

test('shows and speaks the side that will change', async () => {
  await openLengthEntry('L-shape');
  await fillFields({ 'Side A length': '7' });
  await advanceTime(1000);
  expect(screen.getByText('Side C becomes 3 m')).toBeVisible();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Side C becomes 3 m');
});

test('adds an inch fraction to the current length of a blank field', async () => {
  await openLengthEntry('Rectangle', 'ftin');
  await selectOption('½ inch');
  expect(screen.getByText('Side C becomes 15 ft ½ in')).toBeVisible();
});

test('"Set" with a blank field marks the current length as typed', async () => {
  await openLengthEntry('Rectangle');
  await pressButton('Set');
  await pressButton('Type side lengths');
  await pressButton('Previous side');
  expect(screen.getByText('You typed 5 m')).toBeVisible();
});

test('"Done" applies a length that is still in the field', async () => {
  await openLengthEntry('Rectangle');
  await submitLength('Side A length', '5.1', 'Done');
  await pressButton('Save room');
  expect(await screen.findByTestId('total-headline')).toHaveTextContent('20.40 sq m');
});

test('stays on a side whose length is not valid', async () => {
  await openLengthEntry('Rectangle');
  await submitLength('Side A length', '0');
  expect(screen.getByLabelText('Side A length')).toHaveDisplayValue('0');
  expect(screen.getByText('Must be more than 0')).toBeVisible();
});

test('the back button closes the length entry and keeps the drawing open', async () => {
  const device = await openLengthEntry('Rectangle');
  await pressBackButton(device);
  expect(screen.queryByLabelText('Side A length')).toBeNull();
  expect(getArea()).toHaveTextContent('20.00 sq m');
});

describe('a length that would change a typed side', () => {
  beforeEach(async () => {
    await openLengthEntry('Rectangle');
    await submitLength('Side A length', '5');
    await pressButton('Following side');
    await submitLength('Side C length', '6', 'Set');
  });

  test('applies after confirmation', async () => {
    await pressButton('Change side A');
    expect(getArea()).toHaveTextContent('24.00 sq m');
  });

  test('changes nothing when cancelled', async () => {
    await pressButton('Cancel');
    await pressButton('Close length entry');
    expect(getArea()).toHaveTextContent('20.00 sq m');
  });
});

test('inches added to a typed side keep its feet', async () => {
  await openLengthEntry('L-shape', 'ftin');
  await submitLength('Side A length, feet', '20');
  await pressButton('Previous side');
  await fillFields({ 'Side A length, inches': '6' });
  expect(screen.getByLabelText('Side A length, feet')).toHaveDisplayValue('20');
});

describe('a bay added to a 7 × 5 m rectangle', () => {
  beforeEach(async () => {
    await renderProject(buildProject({}, [buildRectangleRoom(7000, 5000)]));
    await pressButton(/^Room,/);
    await selectOption('Drawn');
    await pressButton('Bay');
  });

  test('keeps the size of the room', async () => {
    await fillFields({ Opening: '3', Front: '1', Depth: '1' });
    await pressButton('Draw room with bay');
    await pressButton('Done');
    expect(screen.getByTestId('room-net')).toHaveTextContent('37.00 sq m');
  });

  test('must fit its wall', async () => {
    await fillFields({ Opening: '6' });
    expect(
      screen.getByText('The bay must end before the far corner of its 7 m wall'),
    ).toBeOnTheScreen();
  });
});

describe('bay measurements', () => {
  test('size the bay and its wall', async () => {
    await selectTemplate('Bay');
    await fillFields({ Opening: '2', Front: '1', Depth: '0.5', 'From corner': '1' });
    await pressButton('Draw room with bay');
    expect(getArea()).toHaveTextContent('16.75 sq m');
  });

  test('are refused when the front is wider than the opening', async () => {
    await selectTemplate('Bay');
    await fillFields({ Opening: '2', Front: '3' });
    await pressButton('Draw room with bay');
    expect(screen.getByText("The front can't be wider than the opening")).toBeOnTheScreen();
  });
});
