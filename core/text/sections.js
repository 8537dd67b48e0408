import { parseMarkup, plainText } from './markup.js';

// Brackets also hold citations and emphasis, so a heading is short, has no digit first, and starts a line or a sentence.
// Square brackets and "Methods:" are more common still, and count only around the usual words.
const WORD =
  '(?:背景|目的|はじめに|緒言|対象|方法|症例|経過|結果|成績|考察|結論|結語|まとめ|' +
  'Background|Introduction|Purposes?|Objectives?|Aims?|Subjects|Methods?|Case|Results?|Discussion|Conclusions?)';
const WORDS = `${WORD}(?:(?:と|および|及び|・|/| and )${WORD}){0,4}`;
const FORMS = [
  '【([^【】<\\n\\d][^【】<\\n]{0,29})】',
  `[\\[［〔＜《](${WORDS})[\\]］〕＞》]`,
  `(${WORDS})(?:</b>)?[:：]`,
];
const HEADING = new RegExp(`(?:<b>)?(?:${FORMS.join('|')})(?:</b>)?`, 'gi');
const ONLY_USUAL_WORDS = new RegExp(`^${WORDS}$`, 'i');
const AT_SENTENCE_START = /(?:^|\n|[。．.!?！？])\s*$/;
const EDGE = '(?:\\s|</?br\\s*/?>)';
const LEADING_BLANKS = new RegExp(`^${EDGE}+`, 'i');
const TRAILING_BLANK = new RegExp(`${EDGE}$`, 'i');

function trim(source) {
  let text = source.replace(LEADING_BLANKS, '');
  for (let blank; (blank = TRAILING_BLANK.exec(text.slice(-16)));) text = text.slice(0, -blank[0].length);
  return text;
}

/** The opening tags of the formats that are still open at the end of `source`. */
function openTags(source) {
  const { text, ...formats } = parseMarkup(`${source}.`).pop();
  return Object.keys(formats)
    .map((tag) => `<${tag}>`)
    .join('');
}

/**
 * Splits a marked-up abstract at headings such as 【目的】 or "Methods:" into `{heading, body}`, both still marked up.
 * Text before the first heading, or an abstract without any, has the heading ''.
 */
export function splitSections(source) {
  const sections = [];
  let heading = '';
  let carried = '';
  let position = 0;
  const endSection = (end) => {
    const body = carried + trim(source.slice(position, end));
    if (heading || plainText(body)) sections.push({ heading, body });
    return body;
  };
  source.replace(HEADING, (whole, lenticular, bracketed, labelled, index) => {
    const before = plainText(source.slice(Math.max(position, index - 40), index));
    const isUsual = bracketed || (lenticular && ONLY_USUAL_WORDS.test(lenticular));
    if (isUsual || AT_SENTENCE_START.test(before)) {
      carried = openTags(endSection(index) + whole);
      heading = lenticular ?? bracketed ?? labelled;
      position = index + whole.length;
    }
    return '';
  });
  endSection(source.length);
  return sections;
}
