import { useWindowDimensions } from 'react-native';
import { browserFontScale } from '../platform/system.js';

/** How much larger than standard the user has made text, in the system or in the browser. */
export const useFontScale = () => useWindowDimensions().fontScale * browserFontScale();
