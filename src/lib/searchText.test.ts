import { normalizeSearchText } from './searchText';

test('removes case and accents for search', () => {
  expect(normalizeSearchText(' Łazienka  CAFÉ ')).toBe('lazienka cafe');
});
