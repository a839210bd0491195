import { palettes, tileColors, tilePalette, type Colors } from '../theme';
import { toneColors } from '../tones';

type Pair = [ink: keyof Colors, ground: keyof Colors];

function luminance(hex: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0.05);
}

function contrast(a: string, b: string): number {
  const ratio = luminance(a) / luminance(b);
  return Math.max(ratio, 1 / ratio);
}

const inks = ['ink', 'quiet', 'accentInk', 'danger', 'warning', 'success'] as const;
const grounds = ['page', 'card', 'well', 'accentSoft'] as const;
const textPairs: Pair[] = [
  ...inks.flatMap((ink) => grounds.map((ground): Pair => [ink, ground])),
  ...Object.values(toneColors).flatMap(({ ink, ground }): Pair[] => [
    [ink, ground],
    ['ink', ground],
    ['quiet', ground],
  ]),
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
  ['onInverse', 'inverse'],
  ['accentOnInverse', 'inverse'],
];
const edgePairs: Pair[] = [
  ['lineStrong', 'card'],
  ['lineStrong', 'page'],
  ['accent', 'card'],
  ['accent', 'page'],
];

test('the measure agrees with known ratios', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(['light', 'dark'] as const)('the %s scheme', (scheme) => {
  const colors = palettes[scheme];
  const below = (least: number, pairs: Pair[]): Pair[] =>
    pairs.filter(([ink, ground]) => !(contrast(colors[ink], colors[ground]) >= least));

  test('text reaches 4.5 on every ground', () => {
    expect(below(4.5, textPairs)).toEqual([]);
  });

  test('input edges and the focus ring reach 3', () => {
    expect(below(3, edgePairs)).toEqual([]);
  });
});

test.each(tilePalette)('text reaches 4.5 on the $fill tile', ({ fill, ink }) => {
  expect(contrast(fill, ink)).toBeGreaterThanOrEqual(4.5);
});

test('ids spread over every tile colour', () => {
  const fills = Array.from({ length: 100 }, (_, n) => tileColors(`inventory-${n}`).fill);
  expect(new Set(fills).size).toBe(tilePalette.length);
});
