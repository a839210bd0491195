import { useEffect, useRef, type ReactElement } from 'react';
import { Modal } from 'react-native';

import type { OverlayProps } from './Overlay';
import { useColors } from './theme';
import { useReturnFocus } from './useReturnFocus';

/** react-native-web's Modal brings the portal, the focus trap and Escape. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  const { scrim } = useColors();
  const backdrop = useRef<HTMLDivElement>(null);
  useReturnFocus();

  // A dialog that closes as this one opens pulls the focus away, so it is placed once more.
  useEffect(() => {
    const timer = setTimeout(() => {
      backdrop.current?.parentElement?.querySelector<HTMLElement>('[data-autofocus]')?.focus();
    });
    return () => clearTimeout(timer);
  }, []);

  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {/* A plain element, because the trap would focus a Pressable. */}
      <div
        ref={backdrop}
        onClick={onClose}
        style={{ position: 'absolute', inset: 0, background: scrim }}
      />
      {children}
    </Modal>
  );
}
