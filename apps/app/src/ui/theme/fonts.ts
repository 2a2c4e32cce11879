import { IBMPlexMono_500Medium } from '@expo-google-fonts/ibm-plex-mono/500Medium';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { useFonts } from 'expo-font';
import type { TextStyle } from 'react-native';
import type { Weight } from './tokens';

export const FONTS: Record<Weight | 'mono', Pick<TextStyle, 'fontFamily' | 'fontWeight'>> = {
  regular: { fontFamily: 'IBMPlexSans_400Regular' },
  medium: { fontFamily: 'IBMPlexSans_500Medium' },
  semibold: { fontFamily: 'IBMPlexSans_600SemiBold' },
  mono: { fontFamily: 'IBMPlexMono_500Medium' },
};

export function useFontsReady(): boolean {
  const [loaded, error] = useFonts({
    IBMPlexSans_400Regular,
    IBMPlexSans_500Medium,
    IBMPlexSans_600SemiBold,
    IBMPlexMono_500Medium,
  });
  return loaded || error !== null;
}
