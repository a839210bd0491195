import {
  type Decimal,
  decimalPlaces,
  isNegative,
  negate,
  roundDecimal,
  toDecimal,
} from './decimal';

export interface TypedNumber {
  value: Decimal;
  /** True for spellings such as `1,234`, which the locale had to settle. */
  ambiguous: boolean;
}

/** How one locale writes and reads exact numbers. */
export interface NumberText {
  quantity(value: Decimal): string;
  /** Rounded once, half up, to the currency's own decimals. */
  money(value: Decimal, currency: string): string;
  /** Like `money`, but keeps every decimal of a unit price. */
  price(value: Decimal, currency: string): string;
  /** Ungrouped, so that `read` gives the same value back. */
  editable(value: Decimal): string;
  read(text: string): TypedNumber | null;
}

const GROUPED = /^[+-]?[1-9]\d{0,2}(?:[.,]\d{2,3})*[.,]\d{3}$/;

export function createNumberText(locale: string): NumberText {
  const shapes = new Map<string, string>();
  const currencyPlaces = new Map<string, number>();
  const formatter = (options: Intl.NumberFormatOptions): Intl.NumberFormat =>
    new Intl.NumberFormat(locale, { ...options, numberingSystem: 'latn' });
  const decimalMark = formatter({}).format(1.5).includes(',') ? ',' : '.';

  // Intl takes only doubles on phones. So it lays out a run of ones of the same length,
  // and the exact digits are written over them.
  function write(value: Decimal, places: number, currency?: string): string {
    const negative = isNegative(value);
    const [whole = '', fraction = ''] = (negative ? negate(value) : value).split('.');
    const key = `${negative}/${whole.length}/${places}/${currency}`;
    let shape = shapes.get(key);
    if (shape === undefined) {
      shape = formatter({
        ...(currency ? { style: 'currency', currency } : {}),
        minimumFractionDigits: places,
        maximumFractionDigits: places,
      }).format(Number((negative ? '-' : '') + '1'.repeat(whole.length)));
      shapes.set(key, shape);
    }
    const digits = whole + fraction.padEnd(places, '0');
    let next = 0;
    return shape.replace(/\d/g, () => digits.charAt(next++));
  }

  function placesOf(currency: string): number {
    let places = currencyPlaces.get(currency);
    if (places === undefined) {
      const options = formatter({ style: 'currency', currency }).resolvedOptions();
      places = options.maximumFractionDigits ?? 2;
      currencyPlaces.set(currency, places);
    }
    return places;
  }

  return {
    quantity: (value) => write(value, decimalPlaces(value)),
    money: (value, currency) =>
      write(roundDecimal(value, placesOf(currency)), placesOf(currency), currency),
    price: (value, currency) =>
      write(value, Math.max(placesOf(currency), decimalPlaces(value)), currency),
    editable: (value) => value.replace('.', decimalMark),
    read: (text) => readTypedNumber(text, decimalMark),
  };
}

/** Accepts either decimal mark and any usual grouping; `decimalMark` settles `1,234`. */
export function readTypedNumber(typed: string, decimalMark: '.' | ','): TypedNumber | null {
  const text = typed.replace(/[\s'’]/g, '').replace('−', '-');
  const marks: string[] = text.match(/[.,]/g) ?? [];
  const last = marks.at(-1);
  const ambiguous = marks.length === 1 && GROUPED.test(text);
  const lastIsDecimal = ambiguous
    ? last === decimalMark
    : last !== undefined && marks.indexOf(last) === marks.length - 1;

  const point = lastIsDecimal && last ? text.lastIndexOf(last) : text.length;
  const whole = text.slice(0, point);
  const groupMarks = new Set(whole.match(/[.,]/g));
  if (groupMarks.size > 1 || (groupMarks.size === 1 && !GROUPED.test(whole))) return null;

  const value = toDecimal(`${whole.replace(/[.,]/g, '')}.${text.slice(point + 1)}`);
  return value === null ? null : { value, ambiguous };
}
