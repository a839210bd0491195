import { fieldRules } from '../fields';

test('a name is measured in characters, not code units', () => {
  expect(fieldRules.name.safeParse('🔩'.repeat(120)).success).toBe(true);
  expect(fieldRules.name.safeParse('🔩'.repeat(121)).success).toBe(false);
});

test('text is tidied', () => {
  expect(fieldRules.barcode.parse(' 012345 ')).toBe('012345');
  expect(fieldRules.barcode.parse(' ')).toBeNull();
  expect(fieldRules.tags.parse([' red', 'red', '', 'blue'])).toEqual(['red', 'blue']);
});

test.each([
  ['1.5', 0, 'Enter a whole number.'],
  ['1.125', 2, 'Use at most 2 decimals.'],
  ['-1', 3, 'Enter 0 or more.'],
  ['1000000000.001', 3, 'Enter at most 1000000000.'],
  ['', 3, 'Enter a number, such as 12 or 2.5.'],
])('the quantity %j with %i places gets “%s”', (typed, places, message) => {
  expect(fieldRules.quantity(places).safeParse(typed).error?.issues).toMatchObject([{ message }]);
});

test('amounts come as strings or numbers, and a delta has a sign', () => {
  expect(fieldRules.price.parse(0.000001)).toBe('0.000001');
  expect(fieldRules.quantityDelta.parse(' -2.50 ')).toBe('-2.5');
});
