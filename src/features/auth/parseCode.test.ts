import { parseCode } from './parseCode';

test.each([
  ['a typed digit', '48', '482', '482'],
  ['a deleted digit', '482', '48', '48'],
  ['a typed letter', '48', '48a', '48'],
  ['a seventh digit', '482915', '4829157', '482915'],
  ['a pasted code with a space', '', '012 345', '012345'],
  ['a code pasted after typed digits', '11', '11482915', '482915'],
  ['an autofilled code that starts with the typed digits', '48', '482915', '482915'],
  ['a pasted message', '', 'Valid for 10 minutes: 482915 is your code', '482915'],
])('parseCode handles %s', (_description, previousCode, text, expected) => {
  expect(parseCode(text, previousCode)).toBe(expected);
});
