import { Platform } from 'react-native';

/** Props that react-native-web understands and React Native's types do not list. */
export function webProps(props: Record<string, unknown>): object | undefined {
  return Platform.OS === 'web' ? props : undefined;
}
