import { Slot } from 'expo-router';
import type { ReactElement } from 'react';

import { SessionProvider } from '@/features/session/SessionProvider';
import { KitProvider } from '@/ui/KitProvider';

export default function Root(): ReactElement {
  return (
    <KitProvider>
      <SessionProvider>
        <Slot />
      </SessionProvider>
    </KitProvider>
  );
}
