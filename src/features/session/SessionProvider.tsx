import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';

import { useTranslation } from '@/i18n';
import { forgetSignIn, readSavedSignIn, saveSignIn } from '@/services/account/savedSignIn';
import type { SavedSignIn } from '@/services/account/savedSignInContract';
import { postSignOut } from '@/services/api/auth';
import { openSession, type Session } from '@/services/session';
import { thisDevice } from '@/services/thisDevice';
import { Failure } from '@/ui/Failure';
import { Loading } from '@/ui/Loading';

interface SessionControl {
  session: Session | null;
  /** Whether the user chose to leave, as against a token that the server stopped accepting. */
  signedOut: boolean;
  signIn(saved: SavedSignIn): Promise<void>;
  signOut(): Promise<void>;
}

type State = 'opening' | 'failed' | Pick<SessionControl, 'session' | 'signedOut'>;

const NOBODY: State = { session: null, signedOut: false };
const Context = createContext<SessionControl | null>(null);

export function useSessionControl(): SessionControl {
  const control = useContext(Context);
  if (!control) throw new Error('SessionProvider is missing.');
  return control;
}

async function start(saved: SavedSignIn | null, setState: (state: State) => void): Promise<void> {
  if (!saved) return setState(NOBODY);
  let expired = false;
  const session = await openSession(saved, thisDevice, () => {
    // Every call under way gets the same 401. The queue stays for the next sign-in.
    if (expired) return;
    expired = true;
    void Promise.allSettled([session.close(), forgetSignIn(saved)]).then(() => setState(NOBODY));
  });
  setState({ session, signedOut: false });
}

function resume(setState: (state: State) => void): void {
  readSavedSignIn()
    .then((saved) => start(saved, setState))
    .catch(() => setState('failed'));
}

/** Opens the saved sign-in before any screen shows. */
export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [state, setState] = useState<State>('opening');
  useEffect(() => resume(setState), []);

  if (state === 'opening') return <Loading />;
  if (state === 'failed') {
    return <Failure message={t('sync.storage')} onRetry={() => resume(setState)} />;
  }

  const { session } = state;
  const control: SessionControl = {
    ...state,
    async signIn(saved) {
      await saveSignIn(saved);
      await start(saved, setState);
    },
    async signOut() {
      if (!session) return;
      await forgetSignIn(session.signIn);
      try {
        await session.closeAndClear();
      } finally {
        // Without a connection the server cannot be told, but the token is gone from here.
        postSignOut(session.api).catch(() => undefined);
        setState({ session: null, signedOut: true });
      }
    },
  };
  return <Context value={control}>{children}</Context>;
}
