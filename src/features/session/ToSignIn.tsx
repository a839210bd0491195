import { Redirect, usePathname } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';

/** Sends a visitor to Sign-in, keeping the address that they asked for. */
export function ToSignIn({ comeBack }: { comeBack: boolean }): ReactElement {
  const routerPath = usePathname();
  // Read once: the router forgets the path of a stack that is not mounted.
  const [next] = useState(Platform.OS === 'web' ? window.location.pathname : routerPath);
  const params = comeBack && next !== '/' ? { next } : {};
  return <Redirect href={{ pathname: '/sign-in', params }} />;
}
