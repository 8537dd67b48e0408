// Signs that a cell holds an abstract. One that is pasted into a public column would get past the password.

const SECTION = '背景|目的|はじめに|緒言|対象|方法|症例|経過|結果|成績|考察|結論|結語|まとめ';
const SECTION_EN = 'Background|Introduction|Purpose|Objectives?|Aims?|Methods?|Results?|Conclusions?';
const HEADING = new RegExp(
  `[【\\[［〔＜《<](?:${SECTION}|${SECTION_EN})[^】\\]］〕＞》>]{0,8}[】\\]］〕＞》>]|(?:^|[\\n。．.] ?)(?:${SECTION}|${SECTION_EN})[:：]`,
  'gi',
);
// Names and institutions do not end in a verb, whatever full stops stand between them.
const JAPANESE_SENTENCE =
  /(?:[っしれきえめりいみせじべげん][ただ]|[あすれいえなきめ]る|[ないしよ]い|[まで]す|[行なろ]う)[。．.]/g;
const ENGLISH_SENTENCE = /[a-z\d)%][.!?](?:\s+[A-Z]|$)/g;
const ENGLISH_VERB = /\b(?:[Ww]e|was|were|is|are|has|have|been|can|that|which)\b/g;
const LOWER_CASE_PHRASE = /(?: [a-z]{1,20}){5}/g;
const SHORTEST = 8;
const LONG_TITLE = { ja: 100, en: 250 };

const count = (text, pattern) => text.match(pattern)?.length ?? 0;

/** A title may be a sentence or two, and may start with 【症例】. Names and affiliations are neither. */
export function isProse(text, { isTitle }) {
  if (text.length < SHORTEST) return false;
  const [headings, sentences] = [count(text, HEADING), count(text, JAPANESE_SENTENCE)];
  const inEnglish = (length) =>
    text.length > length &&
    count(text, ENGLISH_SENTENCE) >= 2 &&
    (count(text, ENGLISH_VERB) >= 2 || count(text, LOWER_CASE_PHRASE) >= 5);
  if (!isTitle) return headings > 0 || (sentences > 0 && text.length > 30) || inEnglish(100);
  const long = text.length > LONG_TITLE.ja;
  return headings > 1 || (sentences > 0 && (headings > 0 || long)) || sentences > 2 || inEnglish(LONG_TITLE.en);
}
