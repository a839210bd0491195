import { createContext, useContext } from 'react';
import { useSelector } from 'react-redux';

import type { Session } from '@/services/session';
import type { AppState } from '@/store/store';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('This screen needs a signed-in user.');
  return session;
}

export const useAppSelector = useSelector.withTypes<AppState>();
