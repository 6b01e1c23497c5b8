import { getInitials } from './initials';

test.each([
  ['giulia', 'G'],
  ['Maria Chiara De Santis', 'MS'],
  ['Élena 🏠', 'É'],
  ['🏠', ''],
])('the initials of %s are "%s"', (displayName, expected) => {
  expect(getInitials(displayName)).toBe(expected);
});
