import { useSyncExternalStore, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsFrontLayer, type Layer } from './layers';
import { gaps } from './theme';
import { toasts } from './toast';
import { ToastCard } from './ToastCard';
import { useIsRouteFocused } from './useIsRouteFocused';

export interface ToastHostProps {
  layer?: Layer;
  style?: StyleProp<ViewStyle>;
}

/**
 * Draws toasts along the bottom of its parent. Every page and dialog has a host and only the one in
 * front draws, so toasts clear footers and tab bars, show above native modals, and stay inside
 * a focus trap.
 */
export function ToastHost({ layer = 'page', style }: ToastHostProps): ReactElement {
  const inFront = useIsFrontLayer(layer, useIsRouteFocused());
  const shown = useSyncExternalStore(toasts.subscribe, toasts.get);
  return (
    <View
      aria-live={Platform.OS === 'web' ? 'polite' : undefined}
      style={[styles.host, layer !== 'dialog' && styles.bottom, style]}
    >
      {inFront && shown.map((toast) => <ToastCard key={toast.key} toast={toast} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: gaps.lg,
    right: gaps.lg,
    alignItems: 'center',
    gap: gaps.sm,
    pointerEvents: 'box-none',
  },
  bottom: { bottom: gaps.md },
});
