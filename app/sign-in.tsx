import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SignInScreen } from '@/features/signIn/SignInScreen';

export default function SignInRoute(): ReactElement {
  const { next } = useLocalSearchParams<{ next?: string }>();
  return <SignInScreen next={next} />;
}
