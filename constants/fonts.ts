import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';

export const fontAssets = { Barlow_400Regular, Barlow_600SemiBold, Barlow_700Bold, ...MaterialCommunityIcons.font };

export const fontFamilies = {
  regular: 'Barlow_400Regular',
  semiBold: 'Barlow_600SemiBold',
  bold: 'Barlow_700Bold',
} as const satisfies Record<string, keyof typeof fontAssets>;
