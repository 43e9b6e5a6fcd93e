import { createCustomValuesSchema, createFieldValueSchema } from './customValues';

test.each([
  ['text', ' 01 ', '01'],
  ['text', '  ', null],
  ['number', '0', 0],
  ['number', '-2,5', -2.5],
  ['number', '', null],
  ['date', '2026-08-31', '2026-08-31'],
  ['date', '', null],
  ['choice', 'Removed option', 'Removed option'],
  ['bool', 'false', false],
  ['bool', '', null],
])('a %s field parses "%s" as %p', (kind, text, expectedValue) => {
  expect(createFieldValueSchema({ kind, required: false }).parse(text)).toBe(expectedValue);
});

test.each([
  ['number', 'tall', 'Enter a number, such as 8 or 2.5.'],
  ['number', '1,250', 'Leave out the comma, or use a point for decimals.'],
  ['date', '2026-02-30', 'Choose a date.'],
  ['text', ' ', 'This is required.'],
  ['bool', '', 'This is required.'],
])('a required %s field refuses "%s"', (kind, text, expectedMessage) => {
  const { error } = createFieldValueSchema({ kind, required: true }).safeParse(text);

  expect(error.issues[0].message).toBe(expectedMessage);
});

test('a field without text counts as empty', () => {
  expect(createCustomValuesSchema([{ key: 'owner', kind: 'text' }]).parse({})).toEqual({ owner: null });
});
