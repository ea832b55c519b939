import { screen } from '@testing-library/react-native';

import { buildProject, buildRectangleRoom } from '@dev/testing/builders';
import { fillFields, pressButton, renderProject, selectOption } from '@dev/testing/renderApp';

const FIELDS = { displayUnit: 'ftin', pricePerUnit: '4', bufferPct: '10' };
const LOUNGE = buildRectangleRoom(6096, 3048, { label: 'Lounge' });
const BATH = buildRectangleRoom(3048, 3048, {
  label: 'Bath',
  priceOverride: '6.5',
  bufferOverride: '15',
});

async function openBufferSheet(rooms) {
  await renderProject(buildProject(FIELDS, rooms));
  await pressButton('10% buffer');
}

test('shows area + waste = quantity, in area and money', async () => {
  await openBufferSheet([LOUNGE, BATH]);
  expect(screen.getByTestId('breakdown-basisArea')).toHaveTextContent(
    'Net area300.00 sq ft$1,450.00',
  );
  expect(screen.getByTestId('breakdown-wasteArea')).toHaveTextContent('+ Waste35.00 sq ft$177.50');
  expect(screen.getByTestId('breakdown-quantity')).toHaveTextContent(
    'To order335.00 sq ft$1,627.50',
  );
});

test('lists the quantity to order for each price', async () => {
  await openBufferSheet([LOUNGE, BATH]);
  const [firstGroup, secondGroup] = screen.getAllByTestId('price-group');
  expect(firstGroup).toHaveTextContent('220.00 sq ft$880.00$4.00/sq ft · Lounge');
  expect(secondGroup).toHaveTextContent('115.00 sq ft$747.50$6.50/sq ft · Bath');
});

test('lists no prices when every room has the same', async () => {
  await openBufferSheet([LOUNGE, { ...BATH, priceOverride: '4.00' }]);
  expect(screen.queryByTestId('price-group')).toBeNull();
});

test('shows the total at each preset', async () => {
  await openBufferSheet([LOUNGE]);
  expect(screen.getByRole('radio', { name: '5%, Simple square rooms, $840.00' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '20%, Herringbone, $960.00' })).toBeOnTheScreen();
});

test('applies a typed decimal buffer', async () => {
  await openBufferSheet([LOUNGE]);
  await fillFields({ 'Buffer percentage': '7,5' });
  await pressButton('Apply');
  expect(screen.getByTestId('total-headline')).toHaveTextContent('$860.00');
});

test('steps the buffer by 1%', async () => {
  await openBufferSheet([LOUNGE]);
  await pressButton('Increase buffer');
  expect(screen.getByLabelText('Buffer percentage')).toHaveDisplayValue('11');
});

test('shows no figures while the buffer is invalid', async () => {
  await openBufferSheet([LOUNGE]);
  await fillFields({ 'Buffer percentage': '150' });
  expect(screen.getByTestId('breakdown-quantity')).toHaveTextContent('To order–');
});

test("a room's own 0% stays when the project's buffer changes", async () => {
  await openBufferSheet([LOUNGE, { ...BATH, bufferOverride: '0' }]);
  await selectOption(/^20%/);
  await pressButton('Apply');
  expect(screen.getByTestId('total-quantity')).toHaveTextContent('340.00 sq ft');
});

test("one tap returns a room to the project's buffer", async () => {
  await openBufferSheet([LOUNGE, BATH]);
  await pressButton("Use the project's buffer for Bath");
  await pressButton('Close');
  expect(screen.getByTestId('total-quantity')).toHaveTextContent('330.00 sq ft');
});

test('previews a project with hundreds of rooms', async () => {
  await openBufferSheet(Array(300).fill(LOUNGE));
  await fillFields({ 'Buffer percentage': '12' });
  expect(await screen.findByText('$268,800.00')).toBeOnTheScreen();
});
