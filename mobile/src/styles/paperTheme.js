import { palettes } from './colors.js';
import { anyTextFont } from './fonts.js';
import { radii } from './spacing.js';

export const paperTheme = (base, palette) => ({
  ...base,
  dark: palette.page === palettes.dark.page,
  roundness: radii.DEFAULT,
  fonts: Object.fromEntries(Object.entries(base.fonts).map(([name, font]) => [name, { ...font, ...anyTextFont }])),
  colors: {
    ...base.colors,
    primary: palette.brand,
    onPrimary: palette['on-brand'],
    secondaryContainer: palette['brand-tint'],
    background: palette.page,
    surface: palette.surface,
    surfaceVariant: palette.line,
    inverseSurface: palette.surface,
    onSurface: palette.ink,
    onSurfaceVariant: palette.soft,
    outline: palette.outline,
    outlineVariant: palette.line,
    error: palette.danger,
    onError: palette['on-brand'],
  },
});
