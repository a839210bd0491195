import fc from 'fast-check';

import {
  addQuantities,
  compareDecimals,
  fromScaled,
  roundDecimal,
  subtractQuantities,
  toDecimal,
  toScaled,
} from '../decimal';

test.each([
  ['002.500', '2.5'],
  ['+.5', '0.5'],
  ['7.', '7'],
  ['-0.00', '0'],
  ['100', '100'],
])('%s is spelled %s', (text, spelled) => {
  expect(toDecimal(text)).toBe(spelled);
});

test.each(['', '.', '-', '1e3', '1,5', '1.2.3', '0x10', 'NaN'])('%j is not a decimal', (text) => {
  expect(toDecimal(text)).toBeNull();
});

test.each([
  ['1.005', 2, '1.01'],
  ['1.0049', 2, '1'],
  ['-1.005', 2, '-1.01'],
  ['-0.004', 2, '0'],
  ['999.5', 0, '1000'],
  ['2.5', 3, '2.5'],
])('%s rounds to %i places as %s', (value, places, rounded) => {
  expect(roundDecimal(value, places)).toBe(rounded);
});

test('tenths add and subtract exactly', () => {
  const steps = ['0.1', '0.1', '0.1'];
  expect(steps.reduce(addQuantities, '0')).toBe('0.3');
  expect(steps.reduce(subtractQuantities, '0.3')).toBe('0');
});

test('arithmetic and order agree with whole thousandths', () => {
  const thousandths = fc.oneof(fc.bigInt(-2_000n, 2_000n), fc.bigInt());
  fc.assert(
    fc.property(thousandths, thousandths, (a, b) => {
      const [x, y] = [fromScaled(a, 3), fromScaled(b, 3)];
      expect(toDecimal(x)).toBe(x);
      expect(toScaled(addQuantities(x, y), 3)).toBe(a + b);
      expect(toScaled(subtractQuantities(x, y), 3)).toBe(a - b);
      expect(compareDecimals(x, y)).toBe(Math.sign(Number(a - b)));
    }),
    { seed: 1 },
  );
});
