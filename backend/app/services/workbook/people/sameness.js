// Which spellings are certainly one person.

export const isLatin = (name) => !/[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}]/u.test(name);

const isCapitals = (word) => /\p{Lu}{2}/u.test(word) && word === word.toUpperCase();
const toKey = (words) => words.join(' ').toLowerCase();

/** The words of a name in Latin letters, with the family name last if a comma shows which it is. */
function wordsOf(name) {
  const [family, given, ...rest] = name.normalize('NFKC').split(',');
  const inOrder =
    given && rest.length === 0 && !/^ ?(Jr|Sr|I+|IV)\.?$/.test(given) ? [given, family] : [family, given, ...rest];
  return inOrder.join(' ').split(/\s+/).filter(Boolean);
}

/** Gives a key that ignores case, and the order of Yamada, Taro and of YAMADA Taro. `names` are all that occur. */
function createKeys(names) {
  const present = new Set(names.map((name) => toKey(wordsOf(name))));
  return (name, suffix) => {
    const words = wordsOf(name);
    const turned = isCapitals(words[0] ?? '') && !isCapitals(words.at(-1)) && toKey([...words.slice(1), words[0]]);
    return (present.has(turned) ? turned : toKey(words)) + suffix;
  };
}

// The spelling that is shown gives the id, so the choice must not depend on the order of rows.
const oddness = ({ name, listed }) =>
  (listed ? 0 : 4) +
  (name.includes(',') ? 2 : 0) +
  (name.split(' ').some(isCapitals) || !/^\p{Lu}/u.test(name) ? 1 : 0);
const byPlainness = (a, b) => oddness(a) - oddness(b) || (a.key < b.key ? -1 : 1);

function addTo(groups, key, member) {
  if (!groups.has(key)) groups.set(key, new Set());
  groups.get(key).add(member);
}

/**
 * Sets `shown` on each spelling `{name, key, suffix, exact, listed, namesEn}`: the spelling that its person is shown
 * under. Gives the groups of spellings that could not be settled, because an English name belongs to several people.
 */
export function merge(spellings) {
  for (const spelling of spellings) spelling.shown = spelling;
  const latin = spellings.filter(({ name, exact }) => !exact && isLatin(name));
  if (latin.length === 0) return [];
  const japanese = spellings.filter(({ name, namesEn }) => namesEn.length > 0 && !isLatin(name));
  const keyOf = createKeys([...latin.map(({ name }) => name), ...japanese.flatMap(({ namesEn }) => namesEn)]);
  const groups = new Map();
  const owners = new Map();
  for (const spelling of latin) addTo(groups, keyOf(spelling.name, spelling.suffix), spelling);
  for (const spelling of japanese) {
    for (const nameEn of spelling.namesEn) addTo(owners, keyOf(nameEn, spelling.suffix), spelling);
  }
  const unsettled = [];
  for (const [key, group] of groups) {
    const [plainest] = [...group].sort(byPlainness);
    const candidates = [...(owners.get(key) ?? [])];
    for (const spelling of group) spelling.shown = candidates.length === 1 ? candidates[0] : plainest;
    if (candidates.length > 1) unsettled.push([plainest, ...candidates]);
  }
  return unsettled;
}
