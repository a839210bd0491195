import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/i18n';

import { X, type Icon } from './icons';
import { Tappable } from './Tappable';
import { corners, gaps, makeStyles, useColors } from './theme';
import { Txt } from './Txt';

export interface ChipProps {
  label: string;
  icon?: Icon;
  /** Makes it a choice, on or off. */
  selected?: boolean;
  onPress?: () => void;
  /** Shows a cross, and the whole chip removes. Takes the place of `onPress`. */
  onRemove?: () => void;
  disabled?: boolean;
}

export function Chip({
  label,
  icon: Glyph,
  selected,
  onPress,
  onRemove,
  disabled,
}: ChipProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const style = [styles.chip, selected && styles.selected];
  const content = (
    <>
      {Glyph && <Glyph size={16} color={selected ? colors.accentInk : colors.quiet} />}
      <Txt
        variant="smallStrong"
        tone={selected ? 'accent' : 'ink'}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Txt>
      {onRemove && <X size={16} color={colors.quiet} />}
    </>
  );

  if (!onPress && !onRemove) return <View style={style}>{content}</View>;
  return (
    <Tappable
      role={selected === undefined ? 'button' : 'checkbox'}
      label={onRemove ? t('common.removeNamed', { name: label }) : label}
      aria-checked={selected}
      disabled={disabled}
      onPress={onRemove ?? onPress}
      style={[style, styles.target]}
    >
      {content}
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: gaps.md,
    paddingVertical: gaps.xs,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: corners.pill,
  },
  target: { minHeight: 44, paddingHorizontal: gaps.lg },
  selected: { backgroundColor: colors.accentSoft, borderColor: colors.accent },
  label: { flexShrink: 1 },
}));
