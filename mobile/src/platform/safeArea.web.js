const SIDES = ['top', 'right', 'bottom', 'left'];
const INSETS = Object.fromEntries(SIDES.map((side) => [side, `env(safe-area-inset-${side})`]));

/** CSS lengths, which need no measuring. Use them as paddings, and never in a sum. */
export const useInsets = () => INSETS;

export { Fragment as InsetsProvider } from 'react';
