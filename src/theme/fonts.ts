// Each package's root module requires every weight, so subpath imports keep the bundle small.
import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_600SemiBold } from '@expo-google-fonts/noto-sans/600SemiBold';
import { NotoSans_700Bold } from '@expo-google-fonts/noto-sans/700Bold';
import { ShantellSans_700Bold } from '@expo-google-fonts/shantell-sans/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

export const fontFamilies = {
  heading: 'ShantellSans_700Bold',
  regular: 'NotoSans_400Regular',
  semiBold: 'NotoSans_600SemiBold',
  bold: 'NotoSans_700Bold',
} as const;

/** The fonts to load with `useFonts` before the first screen renders. */
export const fontAssets = {
  [fontFamilies.heading]: ShantellSans_700Bold,
  [fontFamilies.regular]: NotoSans_400Regular,
  [fontFamilies.semiBold]: NotoSans_600SemiBold,
  [fontFamilies.bold]: NotoSans_700Bold,
  ...Ionicons.font,
};
