// Keys that put names in dictionary order when compared with `<`. A collator would take seconds on Hermes.
import { fold } from '../text/fold.js';

// Each row of the syllabary by vowel, a to o. A space is a sound that the row lacks.
const SYLLABARY = [
  'あいうえお',
  'かきくけこ',
  'さしすせそ',
  'たちつてと',
  'なにぬねの',
  'はひふへほ',
  'まみむめも',
  'や ゆ よ',
  'らりるれろ',
  'わゐ ゑを',
];
const MARKED = 'がぎぐげござじずぜぞだぢづでどばびぶべぼぱぴぷぺぽゔぁぃぅぇぉっゃゅょゎ';
const PLAIN = 'かきくけこさしすせそたちつてとはひふへほはひふへほうあいうえおつやゆよわ';

const SOUNDS = new Map([['ん', { plain: 'ん', row: 'わ', vowel: 'ん' }]]);
for (const row of SYLLABARY) {
  Array.from(row).forEach((plain, place) => SOUNDS.set(plain, { plain, row: row[0], vowel: SYLLABARY[0][place] }));
}
Array.from(MARKED).forEach((kana, place) => SOUNDS.set(kana, SOUNDS.get(PLAIN[place])));

export const KANA_ROWS = SYLLABARY.map((row) => row[0]);

/** 'か' for a key that begins with ご, and undefined for one that does not begin with kana. */
export const kanaRowOf = (key) => SOUNDS.get(key[0])?.row;

/** As dictionaries do, reads が as か, ょ as よ, and a long mark, which folds to a hyphen, as the vowel before it. */
function unmarked(word) {
  let key = '';
  let sound;
  for (let i = 0; i < word.length; i += 1) {
    const character = word[i];
    sound = SOUNDS.get(character === '-' && sound ? sound.vowel : character);
    if (sound) key += sound.plain;
    else if (character !== "'" && character !== '.') key += character;
  }
  return key;
}

/** Compares family names before given names, and marks such as dakuten only between names otherwise the same. */
export function sortKey(name) {
  const words = name
    .split(/[\s,，・･]+/)
    .map(fold)
    .filter(Boolean);
  return words.map((word) => `${unmarked(word)}\t${word}`).join('\t');
}
