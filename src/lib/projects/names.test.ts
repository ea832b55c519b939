import { createUniqueName } from './names';

test('keeps a name that is free', () => {
  expect(createUniqueName('Loft', new Set(['Attic']), 60)).toBe('Loft');
});

test('appends the first free number', () => {
  expect(createUniqueName('Loft', new Set(['Loft', 'Loft (2)']), 60)).toBe('Loft (3)');
});

test('shortens the name for its suffix without splitting an emoji', () => {
  expect(createUniqueName('Lofts🏠🏠', new Set(['Lofts🏠🏠']), 10)).toBe('Lofts (2)');
});
