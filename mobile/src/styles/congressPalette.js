const { palettes } = require('./colors.js');
const { legible, lit, mix } = require('./contrast.js');

const [BLACK, WHITE] = ['#000000', '#FFFFFF'];
const TEXTS = ['ink', 'soft', 'muted', 'danger'];
const GROUNDS = ['page', 'surface', 'sunken', 'danger-tint', 'success-tint', 'warning-tint'];

/** The palette of a scheme, 'light' or 'dark', with a congress's color, if it has one, in the place of the navy. */
function congressPalette(scheme, color) {
  const base = palettes[scheme];
  if (!color) return base;
  const dark = scheme === 'dark';
  const named = (names) => names.map((name) => base[name]);

  const tint = legible(mix(color, base.surface, dark ? 0.25 : 0.12), { toward: base.surface, against: named(TEXTS) });
  const against = [tint, ...named(GROUNDS)];
  // On a dark page, a color that only just passes looks disabled.
  const brand = dark
    ? legible(mix(lit(color, 210), WHITE, 0.7), { toward: WHITE, against, ratio: 6 })
    : legible(color, { toward: BLACK, against });
  const idle = mix(color, WHITE, 0.2);
  const bar = legible(dark ? mix(color, base.page, 0.45) : color, {
    toward: BLACK,
    against: [idle, base['bar-active']],
  });
  return { ...base, brand, 'brand-tint': tint, bar, 'bar-idle': idle, splash: bar };
}

module.exports = { congressPalette };
