import { StyleSheet } from 'react-native';

/** On the web, gives `[className, inlineStyle]`. A file of its own, so that launch does not run the compiler. */
export const compileStyle = (style) => StyleSheet(style);
