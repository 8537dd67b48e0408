import { useWindowDimensions } from 'react-native';
import { useFontScale } from './useFontScale.js';

const ENOUGH_HEIGHT = 560;

/** Whether the window is so low, or the text so large, that fixed bars would leave little room for the content. */
export const useIsCramped = () => useWindowDimensions().height / useFontScale() < ENOUGH_HEIGHT;
