import { GERMAN_LOCALE, US_LOCALE } from '@dev/testing/locales';

import { createFormatter } from './formatter';

const formatter = createFormatter(US_LOCALE);

test.each([
  [3657.599, 'ftin', '12 ft'],
  [3848.1, 'ftin', '12 ft 7½ in'],
  [152.4, 'ftin', '6 in'],
  [4000, 'ftin', '13 ft 1.48 in'],
  [4572, 'yd', '5 yd'],
  [3500, 'mm', '3,500 mm'],
])('formats %d mm in %s as %s', (lengthMm, unit, expected) => {
  expect(formatter.formatLength(lengthMm, unit)).toBe(expected);
});

test.each([
  ['en-US', '440', 'USD', '$440.00'],
  ['en-US', '11253', 'JPY', '¥11,253'],
  ['en-US', '10.3', 'KWD', 'KWD\u00a010.300'],
  ['de-DE', '5935.6', 'EUR', '5.935,60\u00a0€'],
  ['en-IN', '12500000', 'INR', '₹1,25,00,000.00'],
  ['id-ID', '1250000000', 'IDR', 'Rp\u00a01.250.000.000'],
])('formats money in %s: %s %s', (languageTag, amount, currency, expected) => {
  expect(createFormatter({ ...US_LOCALE, languageTag }).formatMoney(amount, currency)).toBe(
    expected,
  );
});

test('keeps the cents of an amount that a binary float cannot hold', () => {
  expect(formatter.formatMoney('99999999999999999.99', 'USD')).toBe('$99,999,999,999,999,999.99');
});

test('shows a price below one cent in full', () => {
  expect(formatter.formatPrice('0.00004', 'GBP')).toBe('£0.00004');
});

test("formats an area with the locale's separators", () => {
  expect(createFormatter(GERMAN_LOCALE).formatArea('1008.60', 'm')).toBe('1.008,60 sq m');
});
