const NOT_ASCII = /[\u0080-\uffff]/;
const ACCENTS = /[\u0300-\u036f]/g;

/** Lower case without accents. */
export function foldCase(text: string): string {
  if (!NOT_ASCII.test(text)) return text.toLowerCase();
  // Lower case comes second, as ™ unfolds to capitals. A half-typed Greek word ends in ς too.
  return text.normalize('NFKD').toLowerCase().replace(ACCENTS, '').replace(/ς/g, 'σ');
}

/**
 * Keys that compare with `<` in the order people expect: Box 2 before Box 10.
 * A collator would do the same at many times the cost on phones.
 */
export function naturalKey(name: string): string {
  return foldCase(name).replace(/\d+/g, (run) => {
    const digits = run.replace(/^0+/, '');
    return `0${String.fromCharCode(digits.length + 1)}${digits}`;
  });
}

export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

export function byName(a: { name: string }, b: { name: string }): number {
  return compareText(naturalKey(a.name), naturalKey(b.name));
}
