import type { Colors } from './theme';

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

/** The soft ground and its ink for each tone, shared by pills, thumbnails and callouts. */
export const toneColors: Record<Tone, { ground: keyof Colors; ink: keyof Colors }> = {
  neutral: { ground: 'well', ink: 'ink' },
  accent: { ground: 'accentSoft', ink: 'accentInk' },
  success: { ground: 'successSoft', ink: 'success' },
  warning: { ground: 'warningSoft', ink: 'warning' },
  danger: { ground: 'dangerSoft', ink: 'danger' },
};
