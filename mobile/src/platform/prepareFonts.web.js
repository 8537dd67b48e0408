import { textSizes } from '../styles/type.js';

const SIZES = ['xs', 'sm', 'base', 'lg', 'xl'];
const WEIGHTS = [400, 600, 700];

const looks = SIZES.flatMap((name) => WEIGHTS.map((weight) => ({ size: textSizes[name].size, weight })));

/**
 * A browser sets a font up anew for each size and weight, when it first lays out text in them. This lays out a hidden
 * sample of each, one a step. The samples stay, or the browser would let the fonts go.
 */
export function* prepareFonts() {
  while (looks.length > 0) {
    const { size, weight } = looks.pop();
    const sample = Object.assign(document.createElement('span'), { className: 'font-sample' });
    Object.assign(sample.style, { fontSize: `${size / 16}rem`, fontWeight: weight });
    document.body.appendChild(sample).getBoundingClientRect();
    yield;
  }
}
