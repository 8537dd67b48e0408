import { toColor } from '../cells/values.js';
import { createCatalog } from './catalog.js';

// Mid-dark hues that sit well beside the app's navy and gold, each far from its neighbors in this order.
const FIRST_COLORS = [
  '#2B6CB0',
  '#2F7D5B',
  '#C05621',
  '#6B4FA8',
  '#B83265',
  '#0F7C8A',
  '#8A6D0B',
  '#55657A',
  '#5F7A1E',
  '#9B3D9B',
  '#8C4A3A',
  '#3F4FA0',
];
const GOLDEN_ANGLE = 137.508;

/** Hues a golden angle apart never bunch up, however many are taken. Lightness and saturation drift as well. */
function spreadColor(step) {
  const hue = (step * GOLDEN_ANGLE) % 360;
  const lightness = 0.28 + 0.26 * ((step * Math.SQRT2) % 1);
  const chroma = lightness * (0.4 + 0.35 * ((step * Math.sqrt(3)) % 1));
  const channels = [0, 8, 4].map((offset) => {
    const sector = (offset + hue / 30) % 12;
    const level = lightness - chroma * Math.max(-1, Math.min(sector - 3, 9 - sector, 1));
    return Math.round(level * 255)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('').toUpperCase()}`;
}

export const readCategories = (rows) =>
  createCatalog({
    sheet: 'categories',
    noun: 'category',
    rows,
    details: (row) => ({ color: row?.read('color', toColor) ?? '' }),
  });

/** Gives each category or label without a color one that no other has. */
export function withColors(categories) {
  const used = new Set(categories.map(({ color }) => color.toUpperCase()));
  let step = 0;
  function nextColor() {
    let color;
    do {
      color = FIRST_COLORS[step] ?? spreadColor(step);
      step += 1;
    } while (used.has(color));
    used.add(color);
    return color;
  }
  return categories.map((category) => ({ ...category, color: category.color || nextColor() }));
}
