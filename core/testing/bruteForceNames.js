import { withoutHonorific } from '../people/nameParts.js';
import { soundsOfTyped } from '../people/romaji.js';
import { nameKeys } from '../search/names.js';
import { naiveLetters } from './naiveText.js';

/** Gives a function from the words of a query to the people whom each finds, and whether it is only a title. */
export function bruteForceNames(people) {
  const rows = people.flatMap((person) => nameKeys(person).map((row) => [person.id, ...row]));
  function called(typed, wanted, needsKnownPart = false) {
    const { bare } = naiveLetters(typed);
    const sounds = soundsOfTyped(typed);
    const written = sounds[0]?.isKana === false || !bare ? [] : [{ key: bare, longs: 0, isWritten: true }];
    const agrees = ([, key, part, longs], one) => {
      if (!key.startsWith(one.key)) return false;
      const isLong = (bits, n) => Boolean(bits & (1 << n));
      const differs = (_, n) => (isLong(one.longs, n) ? !isLong(longs, n) : one.isKana && isLong(longs, n));
      if (longs !== -1 && [...one.key].some(differs)) return false;
      const isPart =
        part === one.key.length || (part === -1 && !needsKnownPart && (one.isWritten || one.key.length > 2));
      const isBeginning = one.key.length > 3 && bare.length > 3;
      return key === one.key || (wanted !== 'full' && isPart) || (wanted === 'any' && isBeginning);
    };
    const keys = [...written, ...sounds.filter(({ key }) => key.length > 1)];
    return rows.filter((row) => keys.some((one) => agrees(row, one))).map(([id]) => id);
  }

  return (typed) => {
    const words = typed.map((text) => {
      const stem = withoutHonorific(text);
      let whole = [...called(text, 'whole'), ...(stem === text ? [] : called(stem, 'whole', text.length <= 2))];
      const halves = stem
        .match(/^([\p{sc=Han}]+)([ぁ-ー]{2,})$|^([ぁ-ー]{2,})([\p{sc=Han}]+)$/u)
        ?.slice(1)
        .filter(Boolean);
      if (whole.length === 0 && halves)
        whole = called(halves[0], 'whole').filter((id) => called(halves[1], 'whole').includes(id));
      return { text, stem, whole, begun: called(text, 'any') };
    });
    const names = words.filter(({ stem, whole }) => stem !== '' || whole.length > 0);
    const runs = names.flatMap((_, from) => names.slice(from + 1).map((__, n) => names.slice(from, from + n + 2)));
    for (const run of runs.sort((a, b) => b.length - a.length)) {
      const [text, stem] = ['text', 'stem'].map((form) => run.map((word) => word[form]).join(''));
      const named = [...called(text, 'full'), ...called(stem, 'full')];
      const begun =
        run.length < names.length ? [] : called(text, 'any').filter((id) => !called(text, 'whole').includes(id));
      for (const word of run)
        Object.assign(word, { whole: [...word.whole, ...named], begun: [...word.begun, ...begun] });
      if (named.length > 0) break;
    }
    const isNamed = names.some(({ whole }) => whole.length > 0);
    return words.map((word) => ({ ...word, isTitle: isNamed && !names.includes(word) }));
  };
}
