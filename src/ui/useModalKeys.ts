import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { View } from 'react-native';

import { isDialogOpen } from './layers';
import { useIsRouteFocused } from './useIsRouteFocused';

function wrapTab(event: KeyboardEvent, panel: HTMLElement): void {
  const stops = [
    ...panel.querySelectorAll<HTMLElement>('a, button, input, select, textarea, [tabindex]'),
  ].filter(
    (node) => node.tabIndex >= 0 && !node.matches(':disabled') && node.offsetParent !== null,
  );
  if (event.shiftKey) stops.reverse();
  const current = document.activeElement;
  if (current === panel || current === stops.at(-1) || !panel.contains(current)) {
    event.preventDefault();
    stops[0]?.focus();
  }
}

/** Web only: keeps Tab inside a modal route and closes it on Escape, unless a dialog covers it. */
export function useModalKeys(ref: RefObject<View | null>, onClose?: () => void): void {
  const focused = useIsRouteFocused();
  const close = useEffectEvent(() => onClose?.());

  useEffect(() => {
    const panel = ref.current;
    if (!focused || !(panel instanceof HTMLElement)) return;
    if (!panel.contains(document.activeElement)) panel.focus();

    const onKeyDown = (event: KeyboardEvent): void => {
      if (event.key === 'Tab' && !isDialogOpen()) wrapTab(event, panel);
    };
    const onKeyUp = (event: KeyboardEvent): void => {
      if (event.key !== 'Escape' || isDialogOpen()) return;
      // Closing may ask a question first, which this same key would otherwise dismiss.
      event.stopPropagation();
      close();
    };
    window.addEventListener('keydown', onKeyDown, true);
    window.addEventListener('keyup', onKeyUp, true);
    return () => {
      window.removeEventListener('keydown', onKeyDown, true);
      window.removeEventListener('keyup', onKeyUp, true);
    };
  }, [ref, focused]);
}
