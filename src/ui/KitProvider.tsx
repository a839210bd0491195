import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmProvider } from './ConfirmProvider';
import { palettes, SchemeContext, useSystemScheme } from './theme';
import { ToastHost } from './ToastHost';
import { useAppFonts } from './useAppFonts';
import { useDocumentStyle } from './useDocumentStyle';
import { useToastExpiry } from './useToastExpiry';

/** All that the kit needs at the root of the app. */
export function KitProvider({ children }: { children: ReactNode }): ReactElement {
  const scheme = useSystemScheme();
  const fontsReady = useAppFonts();
  useDocumentStyle(scheme);
  useToastExpiry();

  return (
    <SchemeContext value={scheme}>
      <GestureHandlerRootView style={[styles.root, { backgroundColor: palettes[scheme].page }]}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style="auto" />
          {fontsReady && <ConfirmProvider>{children}</ConfirmProvider>}
          <ToastHost layer="root" style={styles.toasts} />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  // Used by screens with no Page, such as the camera; high enough to clear their bottom controls.
  toasts: { bottom: 160 },
});
