const GTIN_DIGITS = /^(?:\d{8}|\d{12,14})$/;
const SYMBOLOGY_PREFIX = /^\][A-Za-z]\d/;
const GS1_ELEMENTS = /^\u001d?(?:\(01\)|01)(\d{14})/;
const GS1_DIGITAL_LINK = /^https?:\/\/[^?#]*\/01\/(\d{8}|\d{12,14})(?:[/?#]|$)/i;

/** Drops what a hardware scanner wraps around a code: white space and a prefix such as `]E0`. */
export function cleanScan(raw: string): string {
  return raw.trim().replace(SYMBOLOGY_PREFIX, '').trim();
}

/** The 14-digit form of a valid retail code, or null for any other text. */
export function toGtin(code: string): string | null {
  if (!GTIN_DIGITS.test(code)) return null;
  const spellings = code.length === 8 && code.startsWith('0') ? [expandUpcE(code), code] : [code];
  return spellings.find(hasValidCheckDigit)?.padStart(14, '0') ?? null;
}

/** Two codes name the same item exactly when their keys are equal. */
export function barcodeKey(code: string): string {
  return toGtin(code) ?? code;
}

/** The keys to try for a scanned code, best first. */
export function keysToTry(code: string): string[] {
  return [...new Set([barcodeKey(code), barcodeKey(codeForNewItem(code))])];
}

/** A GS1 code carries a batch or a date too; only its GTIN will match the next delivery. */
export function codeForNewItem(code: string): string {
  const gtin = (GS1_ELEMENTS.exec(code) ?? GS1_DIGITAL_LINK.exec(code))?.[1];
  return gtin !== undefined && hasValidCheckDigit(gtin) ? gtin : code;
}

function hasValidCheckDigit(digits: string): boolean {
  let sum = 0;
  for (let place = 0; place < digits.length; place++) {
    sum += Number(digits[digits.length - 1 - place]) * (place % 2 ? 3 : 1);
  }
  return sum % 10 === 0;
}

/** The sixth data digit says where UPC-E left out the zeros of its UPC-A. */
function expandUpcE(code: string): string {
  const data = code.slice(1, 7);
  const rule = Number(data[5]);
  const body =
    rule <= 2
      ? `${data.slice(0, 2)}${rule}0000${data.slice(2, 5)}`
      : rule <= 4
        ? `${data.slice(0, rule)}00000${data.slice(rule, 5)}`
        : `${data.slice(0, 5)}0000${rule}`;
  return `0${body}${code.slice(7)}`;
}
