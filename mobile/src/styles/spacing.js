// Tailwind's steps of 4 px: p-1 is 4, p-4 is 16, and min-h-11 is a touch target.
const steps = [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20, 24, 32, 40, 48, 64];

module.exports = {
  spacing: { px: 1, ...Object.fromEntries(steps.map((step) => [step, step * 4])) },
  radii: { none: 0, sm: 4, DEFAULT: 8, lg: 16, full: 9999 },
  readingWidth: 760,
  dialogWidth: 420,
  narrowWidth: 375,
  cardShadow: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.08)' },
};
