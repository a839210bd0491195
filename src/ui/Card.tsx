import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { corners, gaps, makeStyles } from './theme';

export interface CardProps extends ViewProps {
  /** False lets rows run from edge to edge. */
  padded?: boolean;
}

export function Card({ padded = true, style, ...rest }: CardProps): ReactElement {
  const styles = useStyles();
  return <View {...rest} style={[styles.card, padded ? styles.padded : styles.flush, style]} />;
}

const useStyles = makeStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: corners.lg,
  },
  padded: { padding: gaps.lg, gap: gaps.md },
  flush: { overflow: 'hidden' },
}));
