import { Platform } from 'react-native';

export { SignedInStack as default } from '@/features/session/SignedInStack';

// Puts Home behind a link, so that Android's Back stays in the app. A browser has its own history.
export const unstable_settings = Platform.OS === 'web' ? {} : { anchor: 'index' };
