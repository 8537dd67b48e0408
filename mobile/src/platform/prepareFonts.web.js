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
function* loadSlices({ sessions, talks, people }, wording) {
  const seen = new Uint8Array(0x10000);
  let characters = '';
  const note = (text) => {
    for (let at = 0; at < text.length; at += 1) {
      if (!seen[text.charCodeAt(at)]) characters += text[at];
      seen[text.charCodeAt(at)] = 1;
    }
  };
  note(wording);
  for (const { titleJa } of [...sessions, ...talks]) note(titleJa);
  yield;
  for (const { nameJa, affiliation } of people) note(nameJa + affiliation);
  yield;
  // A slice that fails here is asked for again by the text that needs it.
  document.fonts.load(`1em "${JAPANESE}"`, characters).catch(() => {});
}

/** `wording` holds the app's own texts. */
export function* prepareFonts(program, wording) {
  // A device with the font installed uses none of ours.
  const isInUse = [...document.fonts].some((face) => face.family.includes(JAPANESE) && face.status !== 'unloaded');
  // Only from the offline copy: on venue Wi-Fi these megabytes would starve the abstracts' download.
  if (isInUse && navigator.serviceWorker?.controller) yield* loadSlices(program, wording);
  yield* setUpLooks();
}
