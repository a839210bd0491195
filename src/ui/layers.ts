import { useEffect, useId, useSyncExternalStore } from 'react';

import { createObservable } from './observable';

const ranks = { root: 0, page: 1, dialog: 2 };
export type Layer = keyof typeof ranks;

const stack = createObservable<readonly { id: string; layer: Layer }[]>([]);

/** Says whether the caller is the surface in front: the highest layer, and the latest of those. */
export function useIsFrontLayer(layer: Layer, active: boolean): boolean {
  const id = useId();
  useEffect(() => {
    if (!active) return;
    stack.set([...stack.get(), { id, layer }].sort((a, b) => ranks[a.layer] - ranks[b.layer]));
    return () => stack.set(stack.get().filter((entry) => entry.id !== id));
  }, [id, layer, active]);
  return useSyncExternalStore(stack.subscribe, () => stack.get().at(-1)?.id === id);
}

/** For keyboard shortcuts, which must stand back while a dialog has the keys. */
export function isDialogOpen(): boolean {
  return stack.get().at(-1)?.layer === 'dialog';
}
