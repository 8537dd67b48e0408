// Behind named exports, so that Metro runs react-native-web's modules only once one of them is needed.
import { StyleSheet, View } from 'react-native';

export const FullView = View;

/** Gives `[className, inlineStyle]`. */
export const compileStyle = (style) => StyleSheet(style);
