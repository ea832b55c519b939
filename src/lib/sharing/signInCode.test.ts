import { parseCodeInput } from './signInCode';

test.each([
  ['appends a typed digit', '481', '48', '481'],
  ['removes a deleted digit', '48', '481', '48'],
  ['ignores a typed letter', '48a', '48', '48'],
  ['ignores a seventh digit', '4810527', '481052', '481052'],
  ['reads a pasted code with a space', '481 052', '', '481052'],
  ['finds the code in a pasted sentence', 'Valid for 10 minutes: 481052.', '', '481052'],
  ['replaces typed digits with a pasted code', '12481052', '12', '481052'],
])('%s', (_, text, previousCode, expected) => {
  expect(parseCodeInput(text, previousCode)).toBe(expected);
});
