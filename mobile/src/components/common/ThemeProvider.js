import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { PaletteContext } from '../../hooks/useColors.js';
import { usePrinting } from '../../hooks/usePrinting.js';
import { selectSnapshot } from '../../store/program/slice.js';
import { selectSetting } from '../../store/settings.js';
import { congressPalette } from '../../styles/congressPalette.js';
import { ClassColors } from './ClassColors.js';

/** Makes the one palette that class names, `useColors` and Paper all show. A printed page is always light. */
export function ThemeProvider({ children }) {
  const choice = useSelector((state) => selectSetting(state, 'theme'));
  const color = useSelector((state) => selectSnapshot(state)?.congress.color);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const onScreen = choice === 'system' ? system : choice;
  const scheme = usePrinting() ? 'light' : onScreen;
  const palette = useMemo(() => congressPalette(scheme, color), [scheme, color]);
  return (
    <PaletteContext value={palette}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ClassColors {...{ palette, scheme, choice }}>{children}</ClassColors>
    </PaletteContext>
  );
}
