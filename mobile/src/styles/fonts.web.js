import { StyleSheet } from 'react-native';

const styles = StyleSheet.create({
  text: { fontFamily: '"Montserrat Variable", "Noto Sans CJK JP", "Noto Sans JP Variable", sans-serif' },
});

export const fontFor = () => styles.text;

export const anyTextFont = styles.text;
