import { US_LOCALE } from '@dev/testing/locales';

import { parseInchesText, splitFeetAndInchesText, toggleInchFraction } from './inchesText';

test.each(['4.5', '4,5', '4 1/2', '4-1/2', '4½', '4 ½', '4 1/2"'])(
  'reads %s as 4.5 inches',
  (text) => {
    expect(parseInchesText(text, US_LOCALE).value.toFixed()).toBe('4.5');
  },
);

test.each(['41/2', '1/0', '4 1/', '4.5½', '4½5'])('rejects %s', (text) => {
  expect(parseInchesText(text, US_LOCALE).problem).toEqual({ code: 'notInches' });
});

test.each([
  [`10'6"`, '6'],
  [`10' - 6 1/2"`, '6 1/2'],
  ['10’6”', '6'],
  ['10 ft 6 in', '6'],
  [`10'`, ''],
])('splits %s into feet and inches', (text, inchesText) => {
  expect(splitFeetAndInchesText(text)).toEqual({ text: '10', inchesText });
});

test('does not read two apostrophes as a feet mark', () => {
  expect(splitFeetAndInchesText(`10''`)).toBeNull();
});

test.each([
  ['', '½'],
  ['0', '½'],
  ['4', '4½'],
  ['4¼', '4½'],
  ['4.25', '4½'],
  ['11/16', '½'],
  ['4½', '4'],
])('toggling ½ changes %j to %j', (text, expected) => {
  expect(toggleInchFraction(text, '½')).toBe(expected);
});
