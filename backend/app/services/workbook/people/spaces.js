// In Japanese a space stands inside a name, between two names, and between a name and its affiliation.
import { isSealed } from './listText.js';
import {
  isJapanese,
  isOthers,
  isPlace,
  isRoleWord,
  isStandIn,
  isTitle,
  isWholeName,
  mayBeShortPlace,
} from './vocabulary.js';

const isLong = (word) => /^\p{sc=Han}{4}/u.test(word.even);
const standsBetween = (even) => isTitle(even) || isOthers(even) || isRoleWord(even);
const joined = (group) => group.map(({ even }) => even).join(' ');

/** 山田 太郎 佐藤 花子 and 山田太郎 佐藤花子 are two names each. A word may be left over. */
function pairUp(run) {
  const isOneName = run.every(({ even }) => even.length === 1) || run.some(({ even }) => /[()]/.test(even));
  if (isOneName || !run.slice(0, 2).every(({ even }) => isJapanese(even))) return [run];
  const groups = [];
  for (let at = 0; at < run.length;) {
    const [first, second, third] = run.slice(at, at + 3);
    const standsAlone =
      second && ((isLong(first) && (third || isLong(second))) || (at > 0 && second.wide && !run[1].wide));
    const size = standsAlone ? 1 : 2;
    groups.push(run.slice(at, (at += size)));
  }
  return groups;
}

/** Titles and roles stand between names, and are groups of their own. */
function groupNames(list) {
  const groups = [];
  const run = [];
  const endRun = () => groups.push(...pairUp(run.splice(0)).filter((group) => group.length > 0));
  for (const word of list) {
    const isGivenName = word.even === '博士' && !isWholeName(joined(run));
    if (standsBetween(word.even) && !isGivenName) {
      endRun();
      groups.push([word]);
    } else {
      run.push(word);
    }
  }
  endRun();
  return groups;
}

const asPlace = (group, doubt) => Object.assign(group, { isPlace: true, doubt });

function groupWords(list, placesLead) {
  if (list.length > 1 && isRoleWord(list[0].even)) return [[list[0]], ...groupWords(list.slice(1), placesLead)];
  const isPlaceWord = ({ even }, at) =>
    !isTitle(even) &&
    (isPlace(even) ||
      (mayBeShortPlace(even) &&
        at === list.length - 1 &&
        (at === 2 || (at === 1 && isLong(list[0]) && even.length === 3))));
  let first = list.findIndex(isPlaceWord);
  if (first === -1) return groupNames(list);
  if (placesLead) {
    const after = list.findLastIndex(isPlaceWord) + 1;
    return [asPlace(list.slice(0, after)), ...groupNames(list.slice(after))];
  }
  while (first > 0 && !isJapanese(list[first - 1].even) && /^[!-~]+$/.test(list[first - 1].even)) first -= 1;
  // 山田 太郎A大学 shows no end of the name, and 佐藤 慶大 is a name.
  if (first === 0 || (first === 1 && list[0].even.length < 3)) return [list];
  const names = groupNames(list.slice(0, first));
  const leftOver = names.length > 1 && names.at(-1).length === 1 && !isTitle(names.at(-1)[0].even) ? names.pop() : [];
  const place = [...leftOver, ...list.slice(first)];
  const hidesName = place.some((word, at) => at > 1 && [word, place[at - 1]].every(mayBeHalfAName));
  const unsure = leftOver.length > 0 || hidesName || !isWholeName(joined(names.at(-1)));
  return [...names, asPlace(place, unsure && !isTitle(names.at(-1)[0].even) ? 'affiliation_doubtful' : undefined)];
}

const mayBeHalfAName = ({ even }) => even.length <= 4 && isJapanese(even) && !isPlace(even) && !isTitle(even);

/** The parts of a piece as `{text, isPlace?, doubt?}`. `placesLead` says that the cell starts with an affiliation. */
export function cutAtSpaces(text, even, placesLead) {
  if (!even.includes(' ') || isSealed(text) || !/[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u.test(even))
    return [{ text }];
  const halves = even.split(' ');
  // Nearly every name is a short family name and a given name.
  if (halves.length === 2 && halves[0].length < 4 && !halves.some(isPlace) && !halves.some(standsBetween))
    return [{ text }];
  if (isStandIn(even)) return [{ text }];
  const list = [...even.matchAll(/[^ ]+/g)].map(({ 0: word, index }) => ({
    even: word,
    from: index,
    wide: text[index - 1] !== ' ' || even[index - 2] === ' ',
  }));
  return groupWords(list, placesLead).map((group) => ({
    text: text.slice(group[0].from, group.at(-1).from + group.at(-1).even.length),
    isPlace: group.isPlace,
    doubt: group.doubt,
  }));
}
