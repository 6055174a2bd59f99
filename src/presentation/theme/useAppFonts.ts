import { AmiriQuran_400Regular } from '@expo-google-fonts/amiri-quran/400Regular';
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';
import FontAwesome6 from '@expo/vector-icons/FontAwesome6';
import { useFonts } from 'expo-font';

/** Returns true once the bundled fonts have loaded or failed; the system font covers a failure. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    Inter_400Regular: require('./generated/Inter_400Regular.ttf'),
    Inter_600SemiBold: require('./generated/Inter_600SemiBold.ttf'),
    Inter_700Bold: require('./generated/Inter_700Bold.ttf'),
    Inter_800ExtraBold: require('./generated/Inter_800ExtraBold.ttf'),
    IBMPlexSansArabic_400Regular,
    IBMPlexSansArabic_600SemiBold,
    IBMPlexSansArabic_700Bold,
    AmiriQuran_400Regular,
    ...FontAwesome6.StyledIconSet('solid').font,
    ...FontAwesome6.StyledIconSet('regular').font,
  });
  return isLoaded || error !== null;
}
