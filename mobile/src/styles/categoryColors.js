import { legible, mix } from './contrast.js';

const cache = new Map();

/** Staff may pick any color. `tint` is a faint ground of it, and `ink` is it, moved until it reads on that ground. */
export function categoryColors(color, palette) {
  const key = color + palette.surface;
  if (!cache.has(key)) {
    const tint = mix(color, palette.surface, 0.16);
    cache.set(key, { tint, ink: legible(color, { toward: palette.ink, against: [tint] }) });
  }
  return cache.get(key);
}
