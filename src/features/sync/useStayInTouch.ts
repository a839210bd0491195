import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { Session } from '@/services/session';

/** Syncs on start, on reconnect and in the foreground. */
export function useStayInTouch(session: Session): void {
  useEffect(() => {
    // Its probe would call an outside host. Our own requests show whether the server is there.
    NetInfo.configure({
      reachabilityUrl: `${session.signIn.serverUrl}/api/health`,
      reachabilityShouldRun: () => false,
    });
    let connected = true;
    const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected && !connected) session.wake();
      connected = isConnected !== false;
    });
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') session.wake();
      if (state === 'background') session.rest();
    });
    session.wake();
    return () => {
      stopNetInfo();
      appState?.remove();
      session.rest();
    };
  }, [session]);
}
