// A table of everyone's names, each turned so that every part comes first once: やまだたろう and たろうやまだ. A name
// with kanji is keyed as it is written, and any other by its sound, which kana and all kinds of romaji share.
import { nameParts } from '../people/nameParts.js';
import { soundsOf, soundsOfTyped } from '../people/romaji.js';
import { loosen } from '../text/loose.js';
import { personNames } from './fields.js';
import { buildTable, rowsBeginning } from './keyTable.js';

// A row holds the person's place, the length of the key's first part, and its long vowels.
const WIDTH = 3;
// For 山田太郎 with no space, any beginning may be the family name, and the name's other turns have no known part.
const ANY_PART = -1;
const NO_PART = 0;
// Romaji need not show which vowels are long.
const ANY_LONGS = -1;

const MAX_TURNS = 12;
// A shorter beginning of a name is too often some other word.
const MIN_BEGINNING = 4;
const MIN_SOUNDED_PART = 3;

const SYLLABLE = /[ぁ-ゖァ-ヶｦ-ﾝ][ぁぃぅぇぉゃゅょァィゥェォャュョｧ-ｮﾞﾟ\u3099\u309a]*[ーｰっッｯんンﾝ]*/g;
const MIN_SYLLABLES_TO_TURN = 4;

const turnsOf = (parts) => parts.slice(0, MAX_TURNS).map((_, n) => [...parts.slice(n), ...parts.slice(0, n)]);
const unknownPart = (turn) => (turn === 0 ? ANY_PART : NO_PART);

function writtenRows(parts) {
  const loose = parts.map((part) => loosen(part).text).filter(Boolean);
  if (loose.length !== 1) return turnsOf(loose).map((turn) => [turn.join(''), turn[0].length, 0]);
  return turnsOf(Array.from(loose[0])).map((turn, n) => [turn.join(''), unknownPart(n), 0]);
}

function soundRows(parts) {
  const syllables = (parts.length === 1 && parts[0].match(SYLLABLE)) || [];
  const isUncut = syllables.length >= MIN_SYLLABLES_TO_TURN;
  return turnsOf(isUncut ? syllables : parts).flatMap((turn, n) => {
    const firsts = soundsOf([turn[0]]);
    return soundsOf(isUncut ? [turn.join('')] : turn).map(({ key, longs, isKana }) => {
      const first = firsts.find((sound) => key.startsWith(sound.key));
      return [key, isUncut ? unknownPart(n) : (first?.key.length ?? NO_PART), isKana ? longs : ANY_LONGS];
    });
  });
}

/** A person's keys, each as `[key, length of its first part, long vowels]`. */
export function nameKeys(person) {
  const rows = [];
  for (const parts of personNames(person).filter(Boolean).map(nameParts)) {
    const sounds = soundsOf(parts);
    // The reading comes before the English name, which adds nothing where it sounds the same.
    if (rows.some(([key, part]) => part > 0 && sounds.some((sound) => sound.key === key))) continue;
    rows.push(...(sounds.length > 0 ? soundRows(parts) : writtenRows(parts)));
  }
  return rows;
}

function* rowsOf(people) {
  for (let place = 0; place < people.length; place += 1) {
    for (const [key, ...numbers] of nameKeys(people[place])) yield [key, place, ...numbers];
  }
}

/** A generator that returns the table for the people of the person segment, in its order. */
export const buildNames = (people) => buildTable(rowsOf(people));

/** A vowel typed long must be long in the name. In kana, one typed short must also be short. */
function agreesInLength({ key, longs, isKana }, theirs) {
  if (theirs === ANY_LONGS) return true;
  return (longs & ~theirs) === 0 && !(isKana && theirs & ~longs & ((1 << key.length) - 1));
}

/**
 * The places of the people whose `full` name is the typed text, of those who have it as a `whole` name or part, and of
 * those whose name has only `begun` with it. `written` is the text loosened, if that is at hand.
 */
export function peopleCalled(table, typed, { written = loosen(typed).text, needsKnownPart = false } = {}) {
  const found = { full: [], whole: [], begun: [] };
  const { bounds, values } = table;
  const sounds = soundsOfTyped(typed);
  const isLatin = sounds.length > 0 && !sounds[0].isKana;
  const keys = isLatin || written === '' ? sounds : [{ key: written, longs: 0 }].concat(sounds);
  for (let n = 0; n < keys.length; n += 1) {
    const sound = keys[n];
    const { length } = sound.key;
    const canBegin = length >= MIN_BEGINNING && written.length >= MIN_BEGINNING;
    const isSound = sounds.includes(sound);
    // One letter is an initial, which the text finds.
    if (isSound && length === 1) continue;
    const canBePart = !needsKnownPart && (!isSound || length >= MIN_SOUNDED_PART);
    const { from, to } = rowsBeginning(table, sound.key);
    for (let row = from; row < to; row += 1) {
      const part = values[WIDTH * row + 1];
      const isFull = bounds[row + 1] - bounds[row] === length;
      const isWhole = isFull || part === length || (part === ANY_PART && canBePart);
      if (!(isWhole || canBegin) || !agreesInLength(sound, values[WIDTH * row + 2])) continue;
      if (isFull) found.full.push(values[WIDTH * row]);
      (isWhole ? found.whole : found.begun).push(values[WIDTH * row]);
    }
  }
  return found;
}
