import { i18n } from '@/i18n';

import { optionalNumber, optionalText, requiredNumber, requiredText } from './schemas';

const areaSchema = requiredNumber({ kind: 'amount', min: 10, max: 2000 });

function getMessages(schema, text) {
  return schema.safeParse(text).error.issues.map((issue) => issue.message);
}

afterEach(() => i18n.changeLanguage('en'));

test.each([
  ['10', 10],
  ['87,45', 87.45],
  ['2.000', 2000],
])('"%s" is within the range and parses to %s', (text, expected) => {
  expect(areaSchema.parse(text)).toBe(expected);
});

test.each([
  ['', 'Fill in this field'],
  ['1e5', 'Write the number in digits'],
  ['1.23.4', 'A dot, comma or space is out of place'],
  ['80,1234', 'Use at most 2 decimals'],
  ['9', 'Enter 10 or more'],
  ['2001', 'Enter 2,000 or less'],
])('"%s" fails with "%s"', (text, expected) => {
  expect(getMessages(areaSchema, text)).toEqual([expected]);
});

test('messages follow a language change after the schema was built', async () => {
  await i18n.changeLanguage('it');

  expect(getMessages(areaSchema, '2001')).toEqual(['Inserisci al massimo 2.000']);
});

test('a negative number is rejected by default', () => {
  expect(getMessages(optionalNumber({ kind: 'rate', max: 20 }), '-1')).toEqual(['Enter 0 or more']);
});

test('an optional number distinguishes blank from zero', () => {
  const schema = optionalNumber({ kind: 'integer', max: 40 });

  expect([schema.parse(' '), schema.parse('0')]).toEqual([null, 0]);
});

test('whitespace does not satisfy required text', () => {
  expect(getMessages(requiredText({ maxLength: 5 }), '  ')).toEqual(['Fill in this field']);
});

test('blank optional text is null', () => {
  expect(optionalText({ maxLength: 5 }).parse('  ')).toBeNull();
});

test('text over maxLength fails with the limit', () => {
  expect(getMessages(optionalText({ maxLength: 5 }), 'Pigneto')).toEqual([
    'Use at most 5 characters',
  ]);
});
