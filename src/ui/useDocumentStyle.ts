import { useEffect } from 'react';
import { Platform } from 'react-native';

import { palettes, type Scheme } from './theme';

/** The few web rules that style props cannot express. */
export function useDocumentStyle(scheme: Scheme): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const { page, accent } = palettes[scheme];
    const sheet = document.createElement('style');
    // The ring is drawn inside the control, where no scrolling parent can clip it.
    sheet.textContent = `
      html { color-scheme: ${scheme}; background: ${page}; font-synthesis: none; }
      body { -webkit-font-smoothing: antialiased; }
      :focus-visible { outline: 2px solid ${accent}; outline-offset: -2px; }
      [data-ring="outside"]:focus-visible { outline-offset: 2px; }
      :is(input, textarea, [role="dialog"]):focus-visible { outline: none; }`;
    document.head.append(sheet);
    return () => sheet.remove();
  }, [scheme]);
}
