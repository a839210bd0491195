import { createContext, useContext } from 'react';
import {
  Platform,
  StyleSheet,
  useColorScheme,
  useWindowDimensions,
  type TextStyle,
} from 'react-native';

const light = {
  page: '#F6F7F9',
  card: '#FFFFFF',
  /** Thumbnail slots, neutral pills, tracks. */
  well: '#EEF1F5',
  line: '#DDE2E9',
  /** The edge of an input, which needs 3:1 where a card's line does not. */
  lineStrong: '#848F9E',
  ink: '#12161C',
  quiet: '#5A6675',
  /** A fill. As text it misses AA on the page, so text takes `accentInk`. */
  accent: '#2F6FED',
  onAccent: '#FFFFFF',
  accentInk: '#1F5AD0',
  accentSoft: '#E6EEFE',
  danger: '#BE3018',
  onDanger: '#FFFFFF',
  dangerSoft: '#FDECE8',
  warning: '#8A5A00',
  warningSoft: '#FFF3D6',
  success: '#17733E',
  successSoft: '#E3F5EA',
  inverse: '#1D232C',
  onInverse: '#F2F4F7',
  accentOnInverse: '#9CBDFF',
  scrim: 'rgba(15,17,21,0.5)',
  hover: 'rgba(18,22,28,0.03)',
  pressed: 'rgba(18,22,28,0.12)',
};

export type Colors = typeof light;
export type Scheme = 'light' | 'dark';

const dark: Colors = {
  page: '#0F1115',
  card: '#181C23',
  well: '#222831',
  line: '#2C333D',
  lineStrong: '#626D7C',
  ink: '#F2F4F7',
  quiet: '#9AA6B5',
  accent: '#6699FF',
  onAccent: '#0B1220',
  accentInk: '#80ABFF',
  accentSoft: '#1A2845',
  danger: '#FF8572',
  onDanger: '#24090A',
  dangerSoft: '#3A1D18',
  warning: '#E8B44A',
  warningSoft: '#352A13',
  success: '#5BD08A',
  successSoft: '#15301F',
  inverse: '#E7EBF0',
  onInverse: '#12161C',
  accentOnInverse: '#1F5AD0',
  scrim: 'rgba(0,0,0,0.65)',
  hover: 'rgba(255,255,255,0.03)',
  pressed: 'rgba(255,255,255,0.13)',
};

export const palettes: Record<Scheme, Colors> = { light, dark };

export interface TileColors {
  fill: string;
  ink: string;
}

/** The same in both schemes, so that an inventory is recognised by its colour day and night. */
export const tilePalette: readonly [TileColors, ...TileColors[]] = [
  { fill: '#2A63D8', ink: '#FFFFFF' },
  { fill: '#1E7D45', ink: '#FFFFFF' },
  { fill: '#C4431D', ink: '#FFFFFF' },
  { fill: '#7C44C9', ink: '#FFFFFF' },
  { fill: '#F0B429', ink: '#12161C' },
  { fill: '#0B7688', ink: '#FFFFFF' },
  { fill: '#BA3470', ink: '#FFFFFF' },
];

/** A tile's colours follow from its id, so every device agrees without storing them. */
export function tileColors(seed: string): TileColors {
  let hash = 0;
  for (let i = 0; i < seed.length; i += 1) hash = (hash * 31 + seed.charCodeAt(i)) >>> 0;
  return tilePalette[hash % tilePalette.length] ?? tilePalette[0];
}

export const gaps = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const corners = { sm: 8, md: 12, lg: 16, pill: 999 } as const;
export const touchSize = 48;
export const breakpoints = { tablet: 700, desktop: 1100 } as const;
export const contentWidths = { dialog: 460, narrow: 640, wide: 1120 } as const;

// Each weight is a family of its own. On the web the weight is for the fallback shown meanwhile.
function face(family: string, fontWeight: TextStyle['fontWeight']): TextStyle {
  return Platform.OS === 'web'
    ? { fontFamily: `${family}, system-ui, sans-serif`, fontWeight }
    : { fontFamily: family };
}

export const fonts = {
  regular: face('Inter_400Regular', '400'),
  semibold: face('Inter_600SemiBold', '600'),
  bold: face('Inter_700Bold', '700'),
};

/** Digits of equal width, so that a changing quantity does not jitter. */
export const tabular: TextStyle = { fontVariant: ['tabular-nums'] };

export const typeScale = {
  display: { ...fonts.bold, ...tabular, fontSize: 34, lineHeight: 40, letterSpacing: -0.7 },
  title: { ...fonts.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.45 },
  heading: { ...fonts.bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.25 },
  figure: { ...fonts.bold, ...tabular, fontSize: 18, lineHeight: 24, letterSpacing: -0.25 },
  strong: { ...fonts.semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.15 },
  body: { ...fonts.regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.15 },
  smallStrong: { ...fonts.semibold, fontSize: 14, lineHeight: 20 },
  small: { ...fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { ...fonts.regular, fontSize: 12, lineHeight: 16 },
  label: {
    ...fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

/**
 * KitProvider follows the system once and shares the answer, so a list of rows adds no listeners.
 * A screen that is always dark, such as the camera, provides its own value.
 */
export const SchemeContext = createContext<Scheme>('light');

export function useSystemScheme(): Scheme {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useScheme(): Scheme {
  return useContext(SchemeContext);
}

export function useColors(): Colors {
  return palettes[useScheme()];
}

export type LayoutSize = 'phone' | 'tablet' | 'desktop';

/** Listens to the window: call it in a screen, not in a row. */
export function useLayoutSize(): LayoutSize {
  const { width } = useWindowDimensions();
  if (width >= breakpoints.desktop) return 'desktop';
  return width >= breakpoints.tablet ? 'tablet' : 'phone';
}

/** Makes a hook that returns the sheet for the current scheme. Each sheet is built once. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (colors: Colors) => T & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => T {
  const sheets: Partial<Record<Scheme, T>> = {};
  const sheetFor = (scheme: Scheme): T =>
    (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  return function useStyles(): T {
    return sheetFor(useScheme());
  };
}
