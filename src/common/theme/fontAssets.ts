// Sub-path imports keep the package's other 14 font files out of the bundle.
import { Roboto_300Light } from '@expo-google-fonts/roboto/300Light';
import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';

export const fontAssets = { Roboto_300Light, Roboto_400Regular, Roboto_500Medium, Roboto_700Bold };
