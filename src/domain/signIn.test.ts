import { emailFormSchema, extractCode } from './signIn';

test('trims and lowercases an address', () => {
  expect(
    emailFormSchema.validateSync({ email: ' Owner@Example.com ' }),
  ).toEqual({ email: 'owner@example.com' });
});

test.each([
  '',
  ' ',
  'owner',
  'owner@example',
  'two words@example.com',
  `${'a'.repeat(250)}@example.com`,
])('refuses the address "%s"', email => {
  expect(emailFormSchema.isValidSync({ email })).toBe(false);
});

test.each([
  ['012345', '012345'],
  [' 123 456 ', '123456'],
  ['123-456', '123456'],
  ['Valid for 10 minutes: 654321', '654321'],
  ['1234567', '123456'],
  ['12a', '12'],
  ['', ''],
])('extracts from "%s" the code "%s"', (text, expected) => {
  expect(extractCode(text)).toBe(expected);
});
