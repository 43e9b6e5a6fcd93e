import { amountSchema } from './amountSchema';

test.each([
  ['185', '185'],
  [' 185.50 ', '185.50'],
  ['12,5', '12.5'],
  ['1,250', '1250'],
  ['1,250.50', '1250.50'],
])('reads %p as %p', (text, expectedAmount) => {
  expect(amountSchema.parse(text)).toBe(expectedAmount);
});

test.each(['', '-5', '1.250', '1.250,50', 'ten'])('refuses %p', (text) => {
  expect(amountSchema.safeParse(text).success).toBe(false);
});
