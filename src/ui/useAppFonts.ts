import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { FontDisplay, useFonts } from 'expo-font';
import { Platform } from 'react-native';

const faces = {
  Inter_400Regular: { uri: Inter_400Regular, display: FontDisplay.SWAP },
  Inter_600SemiBold: { uri: Inter_600SemiBold, display: FontDisplay.SWAP },
  Inter_700Bold: { uri: Inter_700Bold, display: FontDisplay.SWAP },
};

/**
 * Loads Inter and says whether text may be drawn. A browser swaps the font in when it arrives; a
 * phone would keep the fallback, so it waits for the bundled files.
 */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts(
    Platform.OS === 'web' ? faces : { Inter_400Regular, Inter_600SemiBold, Inter_700Bold },
  );
  return Platform.OS === 'web' || loaded || error !== null;
}
