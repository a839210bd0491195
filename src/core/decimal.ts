/** An exact number in its shortest plain spelling: `"2.5"`, `"-3"`, `"0"`. */
export type Decimal = string;

export const QUANTITY_SCALE = 3;
export const PRICE_SCALE = 6;
export const VALUE_SCALE = QUANTITY_SCALE + PRICE_SCALE;

const PLAIN_NUMBER = /^([+-]?)(\d*)(?:\.(\d*))?$/;

/** The shortest spelling of a plain number, or null for anything else. */
export function toDecimal(text: string): Decimal | null {
  const [, sign, whole = '', fraction = ''] = PLAIN_NUMBER.exec(text) ?? [];
  if (whole === '' && fraction === '') return null;
  return spell(sign === '-', whole, fraction);
}

export function decimalPlaces(value: Decimal): number {
  const point = value.indexOf('.');
  return point < 0 ? 0 : value.length - point - 1;
}

/** `value` × 10^scale. The value must have at most `scale` decimals. */
export function toScaled(value: Decimal, scale: number): bigint {
  const point = value.indexOf('.');
  return point < 0
    ? BigInt(value + '0'.repeat(scale))
    : BigInt(value.slice(0, point) + value.slice(point + 1).padEnd(scale, '0'));
}

export function fromScaled(scaled: bigint, scale: number): Decimal {
  const digits = (scaled < 0n ? -scaled : scaled).toString().padStart(scale + 1, '0');
  const point = digits.length - scale;
  return spell(scaled < 0n, digits.slice(0, point), digits.slice(point));
}

/** Rounds half away from zero. */
export function roundDecimal(value: Decimal, places: number): Decimal {
  const scale = decimalPlaces(value);
  if (scale <= places) return value;
  const scaled = toScaled(value, scale);
  const divisor = BigInt('1'.padEnd(scale - places + 1, '0'));
  const half = scaled < 0n ? -divisor / 2n : divisor / 2n;
  return fromScaled((scaled + half) / divisor, places);
}

export function addQuantities(a: Decimal, b: Decimal): Decimal {
  return fromScaled(toScaled(a, QUANTITY_SCALE) + toScaled(b, QUANTITY_SCALE), QUANTITY_SCALE);
}

export function subtractQuantities(a: Decimal, b: Decimal): Decimal {
  return addQuantities(a, negate(b));
}

/** Negative when `a` is the smaller, zero when they are equal. */
export function compareDecimals(a: Decimal, b: Decimal): number {
  const scale = Math.max(decimalPlaces(a), decimalPlaces(b));
  const difference = toScaled(a, scale) - toScaled(b, scale);
  return difference < 0n ? -1 : difference > 0n ? 1 : 0;
}

export function isNegative(value: Decimal): boolean {
  return value.startsWith('-');
}

export function negate(value: Decimal): Decimal {
  if (value === '0') return value;
  return isNegative(value) ? value.slice(1) : `-${value}`;
}

function spell(negative: boolean, whole: string, fraction: string): Decimal {
  let end = fraction.length;
  while (fraction[end - 1] === '0') end--;
  const magnitude = (whole.replace(/^0+/, '') || '0') + (end ? `.${fraction.slice(0, end)}` : '');
  return negative ? negate(magnitude) : magnitude;
}
