import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';

import type { ServerChoice } from './serverChoiceContract';

const KEY = 'server-url';

/** Under `npm run phone` the server runs on the machine that serves the app's code. */
function developmentServer(): string | null {
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+(\/.*)?$/, '');
  return host ? `http://${host}:${process.env.EXPO_PUBLIC_SERVER_PORT ?? 8080}` : null;
}

export const serverChoice: ServerChoice = {
  editable: true,
  async suggest() {
    return (await AsyncStorage.getItem(KEY)) ?? developmentServer() ?? '';
  },
  // The development machine's address changes from one network to the next.
  remember: (serverUrl) =>
    serverUrl === developmentServer()
      ? AsyncStorage.removeItem(KEY)
      : AsyncStorage.setItem(KEY, serverUrl),
};
