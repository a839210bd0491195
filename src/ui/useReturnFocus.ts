import { useEffect, useState } from 'react';

/** Web only: on unmount, gives the focus back to the control that opened the caller. */
export function useReturnFocus(): void {
  // Read while rendering, before an autoFocus field takes the focus.
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      if (opener instanceof HTMLElement && document.activeElement === document.body) {
        opener.focus({ preventScroll: true });
      }
    },
    [opener],
  );
}
