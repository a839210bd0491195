import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChevronDown, ChevronUp } from './icons';
import { Tappable } from './Tappable';
import { corners, gaps, useColors } from './theme';
import { Txt } from './Txt';

export interface DisclosureProps {
  label: string;
  defaultOpen?: boolean;
  /** Unfolds it, for when a field inside has an error. It stays open once the error is fixed. */
  forceOpen?: boolean;
  children: ReactNode;
}

export function Disclosure({
  label,
  defaultOpen = false,
  forceOpen,
  children,
}: DisclosureProps): ReactElement {
  const colors = useColors();
  const [open, setOpen] = useState(defaultOpen);
  if (forceOpen && !open) setOpen(true);
  const Chevron = open ? ChevronUp : ChevronDown;

  return (
    <View style={styles.block}>
      <Tappable
        label={label}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.toggle}
      >
        <Txt variant="strong" tone="accent" style={styles.label}>
          {label}
        </Txt>
        <Chevron size={20} color={colors.accentInk} />
      </Tappable>
      {open && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: gaps.sm },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gaps.xs,
    marginHorizontal: -gaps.sm,
    paddingHorizontal: gaps.sm,
    borderRadius: corners.md,
  },
  label: { flexShrink: 1 },
  content: { gap: gaps.lg },
});
