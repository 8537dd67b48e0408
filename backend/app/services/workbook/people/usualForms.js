// Rarer ways to write the parts of a cell of people, each rewritten as the way that the grammar knows.
import { narrow } from '../cells/text.js';
import { maskBrackets } from './listText.js';

const KANJI = String.raw`\p{sc=Han}{1,3}`;
const RUBY = '[(（]([ぁ-ー]{1,8})[)）]';
// 山田（やまだ） 太郎（たろう）
const READING_BY_PARTS = new RegExp(String.raw`(?<!\p{L}\s?)(${KANJI})${RUBY}\s?(${KANJI})${RUBY}`, 'gu');
const OTHER_CIRCLE = /[⚪⚫◉⦿⭕][\ufe0e\ufe0f]?|[(（][○〇◯◎●][)）]/g;
// Not a tag or an address typed in full width.
const ANGLE_BRACKETS = /[＜〈《](?![!-~！-～]{0,60}＞)([^＜〈《＞〉》]{1,200})[＞〉》]/g;

function withRoundBrackets(text) {
  let masked;
  return text.replace(ANGLE_BRACKETS, (written, inside, at) =>
    (masked ??= maskBrackets(narrow(text)))[at] === '_' ? written : `（${inside}）`,
  );
}

export const inUsualForms = (text) =>
  withRoundBrackets(text.replace(OTHER_CIRCLE, '○').replace(READING_BY_PARTS, '$1 $3（$2 $4）'));
