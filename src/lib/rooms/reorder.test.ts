import { calculateScrollStep, findRowIndex, getShiftDirection } from './reorder';

test.each([
  [-100, -18],
  [28, -9],
  [300, 0],
  [572, 9],
  [900, 18],
])('a card at %d px of 600 scrolls the list by %d px', (positionPx, expectedPx) => {
  expect(calculateScrollStep(positionPx, 600)).toBe(expectedPx);
});

test.each([
  [-50, 0],
  [100, 1],
  [249, 1],
  [250, 2],
  [9000, 3],
])('position %d px is in row %d', (positionPx, expectedIndex) => {
  const rowTopsPx = [0, 100, 250, 350];
  expect(findRowIndex(positionPx, 2, 4, (rowIndex) => rowTopsPx[rowIndex])).toBe(expectedIndex);
});

test('dragging down moves the passed rows up', () => {
  expect([0, 1, 2, 3, 4].map((rowIndex) => getShiftDirection(rowIndex, 1, 3))).toEqual([
    0, 0, -1, -1, 0,
  ]);
});

test('dragging up moves the passed rows down', () => {
  expect([0, 1, 2, 3, 4].map((rowIndex) => getShiftDirection(rowIndex, 3, 1))).toEqual([
    0, 1, 1, 0, 0,
  ]);
});
