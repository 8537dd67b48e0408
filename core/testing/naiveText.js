// Search's rules for text, slow and obvious. They share the table of variants with the real ones, and no code.
import { EQUIVALENTS } from '../text/foldTables.js';

export function naiveFold(text) {
  const bare = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{White_Space}\p{Cc}\p{Default_Ignorable_Code_Point}]|(?!\u0338)[\u0300-\u036f]/gu, '')
    .replace(/[ァ-ヶヽヾ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) - 96));
  return [...bare]
    .map((character) => EQUIVALENTS.get(character) ?? character)
    .join('')
    .replace(/.[\u3099\u309a]/gu, (pair) => pair.normalize('NFC'));
}

const [CAPITAL, SPACE, LONG] = ['\ue000', '\ue001', '\ue002'];
const isLatin = (letter) => /^[a-z0-9]$/.test(letter?.text);
const isDigit = (letter) => /^\d$/.test(letter?.text);
const isKana = (letter) => /^[ぁ-ゖ]$/.test(letter?.text);

/** A text as `{bare, letters}`. Each letter says whether it is a capital, and what stood before and after it. */
export function naiveLetters(written) {
  const marked = naiveFold(
    written
      .replace(/[A-ZＡ-Ｚ]/g, `${CAPITAL}$&`)
      .replace(/\s/g, SPACE)
      .replace(/[ーｰ]/g, LONG),
  ).replace(/[ぁぃぅぇぉっゃゅょゎ]/g, (small) => 'あいうえおつやゆよわ'['ぁぃぅぇぉっゃゅょゎ'.indexOf(small)]);
  const letters = [...marked.matchAll(/(\ue000?)([^\ue000-\ue002・゠-])([\ue001\ue002・゠-]*)/g)].map(
    ([, capital, text, after]) => ({ text, isCapital: capital !== '', after }),
  );
  letters.forEach((letter, n) => {
    letter.followsGap = isLatin(letter) && isLatin(letters[n - 1]) && letters[n - 1].after !== '';
    letter.sign = letter.after.replaceAll(SPACE, '')[0];
  });
  return { bare: letters.map((letter) => letter.text).join(''), letters };
}

function gradeAt({ letters: word }, { letters: text }, at, isStrict) {
  const startsWord = !isLatin(word[0]) || !isLatin(text[at - 1]) || text[at].followsGap;
  const endsWord = !isLatin(word.at(-1)) || !isLatin(text[at + word.length]) || text[at + word.length].followsGap;
  const checked = word.slice(0, 16);
  const isAbbreviation = checked.filter((letter) => letter.isCapital).length > 1;
  const telling = isKana(word[0]) && word[0].sign === LONG ? 1 : 2;
  let crossesGap = false;
  for (const [n, mine] of checked.entries()) {
    const theirs = text[at + n];
    if (n > 0 && mine.followsGap !== theirs.followsGap) {
      if (isDigit(mine) && isDigit(word[n - 1])) return undefined;
      crossesGap ||= theirs.followsGap;
    }
    if (isStrict && isAbbreviation && mine.isCapital && !theirs.isCapital) return undefined;
    if (!isKana(mine) || n >= telling || mine.sign === '-' || theirs.sign === '-') continue;
    const [isLong, isTheirsLong] = [mine.sign === LONG, theirs.sign === LONG];
    if (n < word.length - 1 ? isLong !== isTheirsLong : isLong && !isTheirsLong && (isStrict || n === 0))
      return undefined;
  }
  if (startsWord && endsWord && !(crossesGap && word.length <= 3)) return 'whole';
  return isStrict || (crossesGap && !startsWord) ? undefined : 'piece';
}

/** `{at, grade}` for each match of a word in a text, both from `naiveLetters`. The grade is 'whole' or 'piece'. */
export function naiveMatches(word, text, isStrict = false) {
  const matches = [];
  for (let at = text.bare.indexOf(word.bare); word.bare && at !== -1; at = text.bare.indexOf(word.bare, at + 1)) {
    matches.push({ at, grade: gradeAt(word, text, at, isStrict) });
  }
  return matches.filter((match) => match.grade);
}
