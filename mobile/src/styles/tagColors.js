/** The colors that a tag can have, by the name that a screen reader gives. New tags take them in this order. */
export const TAG_COLORS = {
  red: '#C0392B',
  blue: '#2874A6',
  green: '#2E8540',
  orange: '#C86400',
  purple: '#8451B5',
  teal: '#12858A',
  pink: '#C2418B',
  grey: '#6F7B85',
};

/** The color that the fewest of these tags have. */
export function nextTagColor(tags) {
  const uses = (color) => tags.filter((tag) => tag.color === color).length;
  return Object.values(TAG_COLORS).reduce((best, color) => (uses(color) < uses(best) ? color : best));
}
