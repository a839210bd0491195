import { useEffect } from 'react';

import { dismissToast, toasts, type Toast } from './toast';

/** A toast that offers an action or reports a fault stays longer. */
function lifetime({ action, tone }: Toast): number {
  return action || tone === 'danger' || tone === 'warning' ? 8000 : 4000;
}

/** Runs at the root, so that a toast keeps its clock when it moves from one screen to the next. */
export function useToastExpiry(): void {
  useEffect(() => {
    const timers = new Map<Toast, ReturnType<typeof setTimeout>>();
    const track = (shown: readonly Toast[]): void => {
      for (const [toast, timer] of timers) {
        if (shown.includes(toast)) continue;
        clearTimeout(timer);
        timers.delete(toast);
      }
      for (const toast of shown) {
        if (timers.has(toast)) continue;
        timers.set(
          toast,
          setTimeout(() => dismissToast(toast.key), lifetime(toast)),
        );
      }
    };
    track(toasts.get());
    const stop = toasts.subscribe(() => track(toasts.get()));
    return () => {
      stop();
      track([]);
      toasts.set([]);
    };
  }, []);
}
