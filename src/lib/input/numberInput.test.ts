import { US_LOCALE } from '@dev/testing/locales';

import { createPriceInput, parseNumberInput } from './numberInput';

const parseText = (text, kind) => parseNumberInput({ text, exactValue: null }, kind, US_LOCALE);

test.each([
  ['buffer', '100'],
  ['buffer', '7.25'],
  ['loadFactor', '200'],
  ['price', '0.00004'],
])('accepts a %s of %s', (kind, text) => {
  expect(parseText(text, kind)).toEqual({ value: text });
});

test.each([
  ['buffer', '100.01'],
  ['loadFactor', '201'],
  ['price', '-1'],
])('rejects a %s of %s', (kind, text) => {
  expect(parseText(text, kind).problem).toEqual({ code: 'outOfRange' });
});

test('reads a blank field as null', () => {
  expect(parseText(' ', 'price')).toEqual({ value: null });
});

test('keeps a converted price exact behind its rounded text', () => {
  expect(createPriceInput('45.7466192711', 'USD', US_LOCALE)).toEqual({
    text: '45.7466',
    exactValue: '45.7466192711',
  });
});
