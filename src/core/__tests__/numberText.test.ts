import fc from 'fast-check';

import { fromScaled } from '../decimal';
import { createNumberText, readTypedNumber } from '../numberText';

const LOCALES = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'sv-SE', 'ja-JP', 'ar-EG'];

test.each([
  ['en-US', 'USD', '1234.565', '$1,234.57'],
  ['en-US', 'USD', '-0.004', '$0.00'],
  ['en-US', 'USD', '999.995', '$1,000.00'],
  ['en-US', 'JPY', '1234.5', '¥1,235'],
  ['en-US', 'KWD', '1.2345', 'KWD 1.235'],
  ['de-DE', 'EUR', '-1234.5', '-1.234,50 €'],
  ['en-IN', 'INR', '12345678', '₹1,23,45,678.00'],
  ['en-US', 'USD', '249999999999999999999999.985', '$249,999,999,999,999,999,999,999.99'],
])('%s writes %s %s as %s', (locale, currency, value, written) => {
  expect(createNumberText(locale).money(value, currency).replace(/\s/g, ' ')).toBe(written);
});

test('a price keeps every decimal', () => {
  const { price } = createNumberText('en-US');
  expect([price('0.00445', 'USD'), price('1500', 'USD')]).toEqual(['$0.00445', '$1,500.00']);
});

describe.each(LOCALES)('in %s', (locale) => {
  const numbers = createNumberText(locale);

  test('whole numbers of any size are written as Intl writes a BigInt', () => {
    const exact = new Intl.NumberFormat(locale, { numberingSystem: 'latn' });
    fc.assert(
      fc.property(fc.bigInt(-(10n ** 24n), 10n ** 24n), (value) => {
        expect(numbers.quantity(String(value))).toBe(exact.format(value));
      }),
      { seed: 1 },
    );
  });

  test('a value survives being put in a form and read back', () => {
    const decimals = fc
      .tuple(fc.bigInt(0n, 10n ** 7n), fc.nat(6))
      .map(([scaled, scale]) => fromScaled(scaled, scale));
    fc.assert(
      fc.property(decimals, (value) => {
        expect(numbers.read(numbers.editable(value))?.value).toBe(value);
      }),
      { seed: 1, examples: [['1500'], ['1.234']] },
    );
  });

  test.each(['1234,56', '1234.56', '1,234.56', '1.234,56', '1 234,56', '1’234.56'])(
    '%s reads as 1234.56',
    (typed) => {
      expect(numbers.read(typed)).toEqual({ value: '1234.56', ambiguous: false });
    },
  );
});

test('the locale settles 1,234, and says that it had to', () => {
  expect(readTypedNumber('1,234', '.')).toEqual({ value: '1234', ambiguous: true });
  expect(readTypedNumber('1,234', ',')).toEqual({ value: '1.234', ambiguous: true });
  expect(readTypedNumber('0,234', '.')).toEqual({ value: '0.234', ambiguous: false });
});

test.each(['', ',', 'ten', '1.2.3', '1,2,3', '1,234.567,8', '12kg'])('%j is not read', (typed) => {
  expect(readTypedNumber(typed, '.')).toBeNull();
});
