// A name as it sounds, whether it is written in kana or in Hepburn, passport or Kunrei romaji.
import { toHiragana, toRomaji } from 'wanakana';
import { fold } from '../text/fold.js';

const HAS_SOUND = /^[^\d\u3400-\u9fff]+$/;
const KANA = /^[ぁ-ゖ・-]+$/;
const LETTERS = /^[a-z][a-z ]*$/;
const PUNCTUATION = /[.'・-]/g;
const SYLLABLE = /っ?[ぁ-ゖ][ぁぃぅぇぉゃゅょ]?/g;
const MARKED_LONG = /[āīūēōâîûêô]|[aiueo][\u0302\u0304]/gi;

// The h of Satoh and Yuhki. Before a vowel it may as well begin a syllable: Ohuchi, but Ohara.
const LONG_H = /([ou])h(?![aiueoy])/g;
const DOUBTFUL_H = /oh(?=[aiueoy])/;
const MAX_DOUBTS = 3;

// prettier-ignore
const HEPBURN = {
  sh: 'sh', ch: 'ch', cch: 'tch', si: 'shi', sy: 'sh', ti: 'chi', ty: 'ch', cy: 'ch', tu: 'tsu', hu: 'fu',
  zi: 'ji', zy: 'j', jy: 'j', di: 'ji', dy: 'j', du: 'zu', dzu: 'zu',
};
// The last three are ん: Homma, and a keyboard's "kannno" and "junnpei".
const NOT_HEPBURN = new RegExp(`${Object.keys(HEPBURN).join('|')}|m(?=[bmp])|nn(?=n)|nn(?![aiueoy])`, 'g');
const SEAM = ' ';
const NO_VOWELS_MEET = /([^aiueo]) | (?![aiueo])/g;
const LONG_VOWEL_OR_SEAM = /aa+|ii+|uu+|e[ei]+|o[ou]+| /g;
const MAX_SOUNDS = 32;

const toHepburn = (letters) => letters.replace(NOT_HEPBURN, (sound) => HEPBURN[sound] ?? 'n');

// The library takes far longer over a name than it takes to look up its syllables.
const syllables = new Map();
function syllableInRomaji(kana) {
  if (!syllables.has(kana)) syllables.set(kana, toRomaji(kana));
  return syllables.get(kana);
}

function spellOut(name) {
  const folded = fold(name.replace(MARKED_LONG, '$&$&'));
  const isKana = KANA.test(folded);
  const letters = isKana ? folded.replace(SYLLABLE, syllableInRomaji).replace(/([aiueo])-/g, '$1$1') : folded;
  return { isKana, letters: letters.replace(PUNCTUATION, '') };
}

function readingsOfH(letters, doubts = MAX_DOUBTS) {
  const at = doubts > 0 ? letters.search(DOUBTFUL_H) : -1;
  if (at === -1) return [letters];
  const rests = readingsOfH(letters.slice(at + 2), doubts - 1);
  return ['oh', 'ou'].flatMap((sound) => rests.map((rest) => letters.slice(0, at) + sound + rest));
}

/** Hepburn for each way to read a name's parts, with a SEAM where the vowels of two parts meet. */
function readingsOf(parts) {
  if (parts.length === 0 || !parts.every((part) => HAS_SOUND.test(part))) return { readings: [] };
  const spelled = parts.map(spellOut);
  const isKana = spelled.every((part) => part.isKana);
  const letters = spelled.map((part) => part.letters).join(SEAM);
  if (!LETTERS.test(letters)) return { readings: [] };
  const readings = isKana ? [letters] : readingsOfH(letters.replace(LONG_H, '$1u'));
  return {
    isKana,
    readings: readings.map((reading) => toHepburn(parts.length > 1 ? reading.replace(NO_VOWELS_MEET, '$1') : reading)),
  };
}

function soundOf(reading, isKana) {
  let longs = 0;
  let dropped = 0;
  const key = reading.replace(LONG_VOWEL_OR_SEAM, (found, at) => {
    const kept = found === SEAM ? '' : found[0];
    if (kept) longs |= 1 << (at - dropped);
    dropped += found.length - kept.length;
    return kept;
  });
  return { key, longs, isKana };
}

/**
 * The ways in which a name in kana or Latin letters may sound, given its parts, and none for any other name. Each has a
 * `key`, which is Hepburn with every vowel short, a bit in `longs` for each place of the key that was written long, and
 * whether it `isKana`.
 */
export function soundsOf(parts) {
  const { readings, isKana } = readingsOf(parts);
  return readings.map((reading) => soundOf(reading, isKana));
}

/** As `soundsOf`, for a name typed with no space. Two parts may then meet inside a long vowel, as in "satoosamu". */
export function soundsOfTyped(text) {
  if (!HAS_SOUND.test(text)) return [];
  const { readings, isKana } = readingsOf([text]);
  const sounds = [];
  for (const reading of readings) {
    sounds.push(soundOf(reading, isKana));
    reading.replace(LONG_VOWEL_OR_SEAM, (vowels, start) => {
      for (let at = start + 1; at < start + vowels.length && sounds.length < MAX_SOUNDS; at += 1) {
        sounds.push(soundOf(reading.slice(0, at) + SEAM + reading.slice(at), isKana));
      }
    });
  }
  return sounds;
}

/** A name in romaji as hiragana, to order it by. It is '' unless the first word is Japanese, as Wang and Li are not. */
export function readingOf(name) {
  const words = name.split(/[\s,，]+/).map((word) => {
    const letters = toHepburn(spellOut(word).letters.replace(LONG_H, '$1u')).replace(/oo$/, 'ou');
    return /[lqvx]/.test(letters) ? letters : toHiragana(letters);
  });
  return KANA.test(words[0]) ? words.join(' ') : '';
}
