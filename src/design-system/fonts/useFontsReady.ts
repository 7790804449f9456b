// Per-weight entry points keep the other weights out of the bundle.
import Ionicons from '@expo/vector-icons/Ionicons';
import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_500Medium } from '@expo-google-fonts/noto-sans/500Medium';
import { NotoSerif_500Medium } from '@expo-google-fonts/noto-serif/500Medium';
import { useFonts } from 'expo-font';

/** Also true after a load error, when text falls back to the system font. */
export function useFontsReady(): boolean {
  const [isLoaded, error] = useFonts({
    NotoSans_400Regular,
    NotoSans_500Medium,
    NotoSerif_500Medium,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
