import { textSizes } from '../styles/type.js';

const JAPANESE = 'Noto Sans JP Variable';
const SIZES = ['xs', 'sm', 'base', 'lg', 'xl'];
const WEIGHTS = [400, 600, 700];

const looks = SIZES.flatMap((name) => WEIGHTS.map((weight) => ({ size: textSizes[name].size, weight })));

/**
 * A browser sets a font up anew for each size and weight, when it first lays out text in them. This lays out a hidden
 * sample of each, one a step. The samples stay, or the browser would let the fonts go.
 */
function* setUpLooks() {
  while (looks.length > 0) {
    const { size, weight } = looks.pop();
    const sample = Object.assign(document.createElement('span'), { className: 'font-sample' });
    Object.assign(sample.style, { fontSize: `${size / 16}rem`, fontWeight: weight });
    document.body.appendChild(sample).getBoundingClientRect();
    yield;
  }
}

/** The Japanese font comes in slices, and the page is laid out again for each that arrives. */
function* loadSlices({ sessions, talks, people }) {
  const characters = new Set();
  for (const record of [...sessions, ...talks, ...people]) {
    for (const character of JSON.stringify(record).replace(/[ -~]+/g, '')) characters.add(character);
    yield;
  }
  // A slice that fails here is asked for again by the text that needs it.
  document.fonts.load(`1em "${JAPANESE}"`, [...characters].join('')).catch(() => {});
}

export function* prepareFonts(program) {
  yield* setUpLooks();
  // A device with the font installed uses none of ours.
  const isInUse = [...document.fonts].some((face) => face.family.includes(JAPANESE) && face.status !== 'unloaded');
  // Only from the offline copy: on venue Wi-Fi these megabytes would starve the abstracts' download.
  if (isInUse && navigator.serviceWorker?.controller) yield* loadSlices(program);
}
