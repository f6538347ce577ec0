import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import Ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';

import { FONT_FAMILIES } from './fontFamilies';

export const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: Poppins_400Regular,
  [FONT_FAMILIES.medium]: Poppins_500Medium,
  [FONT_FAMILIES.semibold]: Poppins_600SemiBold,
  [FONT_FAMILIES.bold]: Poppins_700Bold,
  Ionicons,
};
