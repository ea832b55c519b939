import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  fillFields,
  pressButton,
  renderApp,
  restartApp,
  selectOption,
} from '@dev/testing/renderApp';

const renderCalculator = () => renderApp({ path: '/calculator' });

async function enterMeters(length, width) {
  await selectOption('m');
  await fillFields({ Length: length, Width: width });
}

test('acceptance 2: 10 ft 6 in by 12 ft 0 in is 126.00 sq ft', async () => {
  await renderCalculator();
  await fillFields({
    'Length, feet': '10',
    'Length, inches': '6',
    'Width, feet': '12',
    'Width, inches': '0',
  });
  expect(screen.getByTestId('calculator-area')).toHaveTextContent('126.00 sq ft');
});

test('acceptance 8: "Save as project" opens a project with the calculated room', async () => {
  await renderCalculator();
  await enterMeters('5', '5');
  await pressButton('Save as project');
  expect(screen.getByText('1 room · Saved')).toBeOnTheScreen();
  expect(screen.getByTestId('total-area')).toHaveTextContent('25.00 sq m');
});

test('a double tap on "Save as project" creates one project', async () => {
  const device = await renderCalculator();
  await enterMeters('5', '5');
  const button = screen.getByRole('button', { name: 'Save as project' });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();
  await restartApp(device);
  expect(screen.getByText('1 estimate')).toBeOnTheScreen();
});

test('reads a comma as the decimal separator', async () => {
  await renderCalculator();
  await enterMeters('3,5', '4');
  expect(screen.getByTestId('calculator-area')).toHaveTextContent('14.00 sq m');
});

test('reads a fraction of an inch', async () => {
  await renderCalculator();
  await fillFields({ 'Length, feet': '10', 'Length, inches': '6 3/4', 'Width, feet': '12' });
  expect(screen.getByTestId('calculator-area')).toHaveTextContent('126.75 sq ft');
});

test('rolls 238 inches into feet with a notice', async () => {
  await renderCalculator();
  await fillFields({ 'Length, feet': '0', 'Length, inches': '238' });
  expect(screen.getByLabelText('Length, feet')).toHaveDisplayValue('19');
  expect(screen.getByLabelText('Length, inches')).toHaveDisplayValue('10');
  expect(screen.getByText('238 in was rolled into feet: 19 ft 10 in')).toBeOnTheScreen();
});

test('splits pasted feet and inches into both fields', async () => {
  await renderCalculator();
  await fillFields({ 'Length, feet': `10'6"` });
  expect(screen.getByLabelText('Length, feet')).toHaveDisplayValue('10');
  expect(screen.getByLabelText('Length, inches')).toHaveDisplayValue('6');
});

test('offers both readings of an ambiguous number', async () => {
  await renderCalculator();
  await enterMeters('1,250', '4');
  expect(screen.getByRole('button', { name: 'Use 1250' })).toBeOnTheScreen();
  await pressButton('Use 1.25');
  expect(screen.getByTestId('calculator-area')).toHaveTextContent('5.00 sq m');
});

test('replaces the result with a dash while a field is invalid', async () => {
  await renderCalculator();
  await enterMeters('3', '4');
  await fillFields({ Length: '12abc' });
  expect(screen.getByText('Use digits only, like 12 or 3.5')).toBeOnTheScreen();
  expect(screen.getByTestId('calculator-area')).toHaveTextContent('–');
});

test('keeps the last inputs after a restart', async () => {
  const device = await renderCalculator();
  await enterMeters('3', '4');
  await fillFields({ 'Price per sq m': '40' });
  await selectOption('15%');
  await restartApp(device, '/calculator');
  expect(screen.getByTestId('calculator-cost')).toHaveTextContent('$552.00');
});

test('shows the cost in a chosen currency', async () => {
  await renderCalculator();
  await enterMeters('3', '4');
  await fillFields({ 'Price per sq m': '40' });
  await pressButton('Currency: USD');
  await fillFields({ 'Search currencies': 'EUR' });
  await selectOption('Euro, EUR');
  expect(screen.getByTestId('calculator-cost')).toHaveTextContent('€528.00');
});

test('keeps a chosen display unit when the input unit changes', async () => {
  await renderCalculator();
  await pressButton('Show areas in: sq ft');
  await selectOption(/^Square feet/);
  await enterMeters('3', '4');
  expect(screen.getByTestId('calculator-area')).toHaveTextContent('129.17 sq ft');
});

test('"Convert" keeps the cost after a unit change', async () => {
  await renderCalculator();
  await enterMeters('3', '4');
  await fillFields({ 'Price per sq m': '40' });
  await selectOption('ft + in');
  await pressButton('Convert');
  expect(screen.getByTestId('calculator-cost')).toHaveTextContent('$528.00');
});
