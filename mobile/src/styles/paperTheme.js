import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { palettes } from './colors.js';
import { anyTextFont } from './fonts.js';
import { radii } from './spacing.js';

const themed = (base, palette) => ({
  ...base,
  roundness: radii.sm,
  fonts: Object.fromEntries(Object.entries(base.fonts).map(([name, font]) => [name, { ...font, ...anyTextFont }])),
  colors: {
    ...base.colors,
    primary: palette.brand,
    onPrimary: palette['on-brand'],
    secondaryContainer: palette['brand-tint'],
    background: palette.page,
    surface: palette.surface,
    surfaceVariant: palette.line,
    onSurface: palette.ink,
    onSurfaceVariant: palette.soft,
    outline: palette.outline,
    outlineVariant: palette.line,
    error: palette.danger,
    onError: palette['on-brand'],
  },
});

export const paperThemes = { light: themed(MD3LightTheme, palettes.light), dark: themed(MD3DarkTheme, palettes.dark) };
