import { GERMAN_LOCALE, US_LOCALE } from '@dev/testing/locales';

import {
  carryInchesToFeet,
  convertLengthInput,
  createLengthInput,
  parseLengthInput,
} from './lengthInput';

const buildInput = (text, inchesText = '') => ({ text, inchesText, exactMm: null });

test.each([
  ['ftin', '10', '6', 3200.4],
  ['ftin', '10', '', 3048],
  ['ftin', '', '6', 152.4],
  ['ftin', '10.5', '', 3200.4],
  ['ftin', '0', '1/3', 8.4667],
  ['yd', '1.001', '', 915.3144],
  ['m', '1000', '', 1_000_000],
  ['cm', '45.5', '', 455],
  ['mm', '0.001', '', 0.001],
])('reads %s %j %j as %d mm', (unit, text, inchesText, expectedMm) => {
  expect(parseLengthInput(buildInput(text, inchesText), unit, US_LOCALE)).toEqual({
    value: expectedMm,
  });
});

test.each([
  ['', 'required'],
  ['0', 'notPositive'],
  ['1000.001', 'outOfRange'],
  ['1.2345', 'tooManyDecimals'],
])('reports %j m as %s', (text, code) => {
  expect(parseLengthInput(buildInput(text), 'm', US_LOCALE).problem.code).toBe(code);
});

test('attributes a problem to the inches input', () => {
  expect(parseLengthInput(buildInput('10', 'x'), 'ftin', US_LOCALE).problem.part).toBe(
    'inchesText',
  );
});

test('shows 3657.599 mm as 12 ft 0 in', () => {
  expect(createLengthInput(3657.599, 'ftin', US_LOCALE)).toMatchObject({
    text: '12',
    inchesText: '0',
  });
});

test('shows sixteenths of an inch as they were typed', () => {
  expect(createLengthInput(3154.3625, 'ftin', US_LOCALE)).toMatchObject({
    text: '10',
    inchesText: '4 3/16',
  });
});

test("writes the locale's decimal separator", () => {
  expect(createLengthInput(3048, 'm', GERMAN_LOCALE).text).toBe('3,048');
});

test('a unit switch keeps the exact length behind the rounded text', () => {
  const inFeet = convertLengthInput(buildInput('4'), 'm', 'ftin', US_LOCALE);
  expect(inFeet).toEqual({ text: '13', inchesText: '1.48', exactMm: 4000 });
});

test('a unit switch leaves invalid text as typed', () => {
  expect(convertLengthInput(buildInput('12abc'), 'm', 'cm', US_LOCALE).text).toBe('12abc');
});

test('a unit switch keeps invalid inches visible', () => {
  expect(convertLengthInput(buildInput('12', '6..'), 'ftin', 'm', US_LOCALE).text).toBe(`12' 6.."`);
});

test('carries 12 inches into feet', () => {
  expect(carryInchesToFeet(buildInput('9', '12'), US_LOCALE)).toMatchObject({
    text: '10',
    inchesText: '0',
  });
});

test('carries nothing below 12 inches', () => {
  expect(carryInchesToFeet(buildInput('9', '11⅞'), US_LOCALE)).toBeNull();
});
