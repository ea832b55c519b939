import { GERMAN_LOCALE, US_LOCALE } from '@dev/testing/locales';

import { parseDecimalText } from './decimalText';

test.each([
  ['3.5', '3.5'],
  ['3,5', '3.5'],
  ['.5', '0.5'],
  ['3.', '3'],
  [' 12 ', '12'],
  ['1.250', '1.25'],
  ['0,250', '0.25'],
  ['1,250.50', '1250.5'],
  ['1.250,50', '1250.5'],
  ['1,250,000', '1250000'],
  ['1,25,000', '125000'],
  ['1 250', '1250'],
  ['٣٫٥', '3.5'],
])('reads %j as %s in the US', (text, expected) => {
  expect(parseDecimalText(text, US_LOCALE).value.toFixed()).toBe(expected);
});

test.each(['12abc', '1e3', '1.2.3', '1,250,5', '4 1', '.', 'Infinity', '0x10'])(
  'rejects %j',
  (text) => {
    expect(parseDecimalText(text, US_LOCALE)).toEqual({ problem: { code: 'notANumber' } });
  },
);

test('reports a negative number as out of range', () => {
  expect(parseDecimalText('-3', US_LOCALE).problem).toEqual({ code: 'outOfRange' });
});

test.each([
  ['1,250', US_LOCALE],
  ['1.250', GERMAN_LOCALE],
])("offers both readings of %s with the locale's grouping separator", (text, locale) => {
  expect(parseDecimalText(text, locale).problem).toEqual({
    code: 'ambiguous',
    readings: ['1250', '1.25'],
  });
});
