const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

const toHex = (values) => `#${values.map((value) => Math.round(value).toString(16).padStart(2, '0')).join('')}`;

/** `share` of a color, from 0 to 1, on a ground. */
function mix(color, ground, share) {
  const base = channels(ground);
  return toHex(channels(color).map((value, index) => value * share + base[index] * (1 - share)));
}

/** The same hue, with its strongest channel at `level`. Mixing a dark color with white instead would turn it grey. */
function lit(color, level) {
  const values = channels(color);
  const strongest = Math.max(...values);
  return toHex(values.map((value) => (strongest ? value / strongest : 1) * level));
}

function luminance(hex) {
  const [r, g, b] = channels(hex).map((value) =>
    value <= 10 ? value / 3294.6 : ((value / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

/** WCAG's contrast ratio, from 1 to 21. */
function contrast(a, b) {
  const [x, y] = [luminance(a) + 0.05, luminance(b) + 0.05];
  return Math.max(x / y, y / x);
}

/** A color, moved `toward` another only as far as it must be to stand out `against` each of these. AA asks for 4.5. */
function legible(color, { toward, against, ratio = 4.6 }) {
  for (let steps = 20; steps > 0; steps -= 1) {
    const moved = mix(color, toward, steps / 20);
    if (against.every((other) => contrast(moved, other) >= ratio)) return moved;
  }
  return toward;
}

module.exports = { contrast, legible, lit, mix };
