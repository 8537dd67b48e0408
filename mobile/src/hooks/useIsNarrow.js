import { useWindowDimensions } from 'react-native';
import { useFontScale } from './useFontScale.js';

const ENOUGH_WIDTH = 320;

/** Whether text is so large for the window that a line holds fewer words than on the smallest phone. */
export const useIsNarrow = () => useWindowDimensions().width / useFontScale() < ENOUGH_WIDTH;
