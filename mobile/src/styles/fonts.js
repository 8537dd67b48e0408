import { StyleSheet } from 'react-native';

const styles = StyleSheet.create({
  latin: { fontFamily: 'Montserrat' },
  japanese: { fontFamily: 'Noto Sans JP', includeFontPadding: false },
});

const JAPANESE = /[\u2e80-\uffff]/;

const isLatin = (children) =>
  Array.isArray(children)
    ? children.every(isLatin)
    : !children || (typeof children !== 'object' && !JAPANESE.test(children));

/** A phone takes one family per text, and an English one would fall back to Chinese shapes for kanji. */
export const fontFor = (children) => (isLatin(children) ? styles.latin : styles.japanese);

/** For text that is not known in advance, such as an input's. */
export const anyTextFont = styles.japanese;
