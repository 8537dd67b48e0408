import { ThemeProvider as PaperThemeProvider, useTheme as usePaperTheme } from 'react-native-paper';
import { useColors } from '../../hooks/useColors.js';
import { paperTheme } from '../../styles/paperTheme.js';

const themes = new WeakMap();

/** Gives Paper's controls the app's look. */
export function Themed({ children }) {
  // Importing MD3LightTheme for this would bundle all of Paper, since its Babel plugin does not know the name.
  const base = usePaperTheme();
  const palette = useColors();
  if (!themes.has(palette)) themes.set(palette, paperTheme(base, palette));
  return <PaperThemeProvider theme={themes.get(palette)}>{children}</PaperThemeProvider>;
}
