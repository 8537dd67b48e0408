const { congressPalette } = require('./src/styles/congressPalette.js');

// Expo writes a name between straight quotes, and escapes nothing.
const quotable = (name) => name.replace(/"/g, '”').replace(/\\/g, '＼');

/**
 * The names, icons and colors of a store build, from the `congress` that "congress bundle" wrote. A full name would not
 * fit under an icon, so one with no short name keeps the general ones.
 */
function storeBrand({ shortNameJa, shortNameEn, color, logoUrl }) {
  const palette = congressPalette('light', color);
  return {
    nameJa: quotable(shortNameJa || shortNameEn || '学術集会'),
    nameEn: quotable(shortNameEn || shortNameJa || 'Congress'),
    icons: logoUrl ? './assets/program/icons' : './assets/icons',
    iconGround: logoUrl ? palette.surface : palette.bar,
    splashGround: palette.splash,
  };
}

module.exports = { storeBrand };
