import { loadAsync } from 'expo-font';

/** Phones link these fonts natively, under the same names. */
export function loadPreviewFonts(): Promise<void> {
  return loadAsync({
    'Literata-Italic': require('../assets/fonts/Literata-Italic.ttf'),
    'Literata-Medium': require('../assets/fonts/Literata-Medium.ttf'),
    'Mukta-Medium': require('../assets/fonts/Mukta-Medium.ttf'),
    'Mukta-Regular': require('../assets/fonts/Mukta-Regular.ttf'),
    'Mukta-SemiBold': require('../assets/fonts/Mukta-SemiBold.ttf'),
    'NotoSerifDevanagari-Medium': require('../assets/fonts/NotoSerifDevanagari-Medium.ttf'),
    'NotoSerifDevanagari-SemiBold': require('../assets/fonts/NotoSerifDevanagari-SemiBold.ttf'),
    MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
  });
}
