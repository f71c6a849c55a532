import { useWindowDimensions } from 'react-native';

/** How much larger than usual the owner has made text. */
export const useFontScale = (): number => useWindowDimensions().fontScale;
