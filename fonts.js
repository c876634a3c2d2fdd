import { Vazirmatn_400Regular } from '@expo-google-fonts/vazirmatn/400Regular';
import { Vazirmatn_700Bold } from '@expo-google-fonts/vazirmatn/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { loadAsync } from 'expo-font';

/** Never rejects: the app still starts, in the system font, if a font fails to load. */
export const fontsPromise = loadAsync({
  Vazirmatn_400Regular,
  Vazirmatn_700Bold,
  ...Feather.font,
}).catch(console.warn);
