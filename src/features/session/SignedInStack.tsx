import { Redirect, Stack, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Provider } from 'react-redux';

import { useColors } from '@/ui/theme';

import { SyncReporter } from '../sync/SyncReporter';
import { useSessionControl } from './SessionProvider';
import { SessionContext } from './useSession';

const MODAL =
  Platform.OS === 'web'
    ? ({
        presentation: 'transparentModal',
        contentStyle: { backgroundColor: 'transparent' },
      } as const)
    : ({ presentation: 'modal' } as const);

/** The screens behind the sign-in. A visitor's address is kept for after it. */
export function SignedInStack(): ReactElement | null {
  const { session, signedOut } = useSessionControl();
  const path = usePathname();
  const colors = useColors();
  if (!session) {
    if (path === '/sign-in') return null;
    const params = signedOut || path === '/' ? {} : { next: path };
    return <Redirect href={{ pathname: '/sign-in', params }} />;
  }
  return (
    <SessionContext value={session}>
      <Provider store={session.store}>
        <SyncReporter />
        <Stack
          screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}
        >
          <Stack.Screen name="index" />
          <Stack.Screen name="inventory/[id]/new-item" options={MODAL} />
          <Stack.Screen name="item/[id]/edit" options={MODAL} />
        </Stack>
      </Provider>
    </SessionContext>
  );
}
