import { getSideLetter } from './sideLetter';

test.each([
  [0, 'A'],
  [25, 'Z'],
  [26, 'AA'],
  [499, 'SF'],
])('names side %d %s', (sideIndex, expected) => {
  expect(getSideLetter(sideIndex)).toBe(expected);
});
