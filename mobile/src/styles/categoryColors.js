const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

function mix(color, ground, share) {
  const base = channels(ground);
  const mixed = channels(color).map((value, index) => Math.round(value * share + base[index] * (1 - share)));
  return `#${mixed.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

function luminance(hex) {
  const [r, g, b] = channels(hex).map((value) =>
    value <= 10 ? value / 3294.6 : ((value / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

/** WCAG's contrast ratio, from 1 to 21. */
export function contrast(a, b) {
  const [x, y] = [luminance(a) + 0.05, luminance(b) + 0.05];
  return Math.max(x / y, y / x);
}

const cache = new Map();

/** Staff may pick any color. `tint` is a faint ground of it, and `ink` is it, moved until it reads on that ground. */
export function categoryColors(color, palette) {
  const key = color + palette.surface;
  if (!cache.has(key)) {
    const tint = mix(color, palette.surface, 0.16);
    let ink = color;
    for (let share = 0.9; contrast(ink, tint) < 4.6; share -= 0.1) ink = mix(color, palette.ink, Math.max(0, share));
    cache.set(key, { tint, ink });
  }
  return cache.get(key);
}
