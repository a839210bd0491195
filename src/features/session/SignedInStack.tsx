import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Provider } from 'react-redux';

import { useColors } from '@/ui/theme';

import { SyncReporter } from '../sync/SyncReporter';
import { useSessionControl } from './SessionProvider';
import { ToSignIn } from './ToSignIn';
import { SessionContext } from './useSession';

const MODAL =
  Platform.OS === 'web'
    ? ({
        presentation: 'transparentModal',
        contentStyle: { backgroundColor: 'transparent' },
      } as const)
    : ({ presentation: 'modal' } as const);

/** The screens behind the sign-in. */
export function SignedInStack(): ReactElement {
  const { session, signedOut } = useSessionControl();
  const colors = useColors();
  if (!session) return <ToSignIn comeBack={!signedOut} />;
  return (
    <SessionContext value={session}>
      <Provider store={session.store}>
        <SyncReporter />
        <Stack
          screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}
        >
          <Stack.Screen name="index" />
          {/* One screen for each address: the breadcrumb finds it, and a double tap opens one. */}
          <Stack.Screen name="folder/[id]" dangerouslySingular />
          <Stack.Screen name="item/[id]/index" dangerouslySingular />
          <Stack.Screen name="inventory/[id]/scan" dangerouslySingular />
          <Stack.Screen name="inventory/[id]/new-item" options={MODAL} dangerouslySingular />
          <Stack.Screen name="item/[id]/edit" options={MODAL} dangerouslySingular />
        </Stack>
      </Provider>
    </SessionContext>
  );
}
