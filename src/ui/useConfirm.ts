import { createContext, useContext } from 'react';

export interface Question {
  title: string;
  message?: string;
  /** The label of the button that agrees: a verb, such as "Delete". */
  action: string;
  cancel?: string;
  danger?: boolean;
}

export type Confirm = (question: Question) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

/** Asks before going on. It stands in for `Alert.alert`, which does nothing on the web. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm needs a KitProvider above it.');
  return confirm;
}
