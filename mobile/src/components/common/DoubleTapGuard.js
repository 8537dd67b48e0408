import { useEffect, useState } from 'react';
import { StyleSheet, View as NativeView } from 'react-native';

const DOUBLE_TAP_MS = 300;

/** Covers a screen or a sheet that has just come, so that the second half of a double tap lands on nothing. */
export function DoubleTapGuard() {
  const [isOver, setOver] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setOver(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isOver ? null : <NativeView collapsable={false} style={styles.cover} />;
}

const styles = StyleSheet.create({ cover: { position: 'absolute', inset: 0, zIndex: 20 } });
