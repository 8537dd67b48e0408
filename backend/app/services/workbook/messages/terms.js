// The sheet of terms that search takes as one.
import { grouped, LIMITS } from '../limits.js';
import { HARM, kagi, quote } from './wording.js';

export default {
  term_alone: {
    harm: HARM.missing,
    en: ({ term }) =>
      `${quote(term)} has no other spelling, so the row was left out. Put them all in this one cell, with ; between them, as in 心臓リハビリテーション; 心リハ.`,
    ja: ({ term }) =>
      `${kagi(term)}のほかに表記がないため、この行は使いません。「心臓リハビリテーション; 心リハ」のように、; で区切って同じセルに入力してください。`,
  },
  term_too_long: {
    en: `A spelling is longer than ${LIMITS.termLength} characters. Enter terms only, with ; between them.`,
    ja: `${LIMITS.termLength}文字を超える表記があります。用語だけを ; で区切って入力してください。`,
  },
  term_with_too_many_spellings: {
    en: `The row has more than ${LIMITS.spellingsOfTerm} spellings. Give each term a row of its own.`,
    ja: `1行の表記が${LIMITS.spellingsOfTerm}個を超えています。用語ごとに行を分けてください。`,
  },
  too_many_terms: {
    en: `The sheet has more than ${grouped(LIMITS.termSets)} terms. Keep those that this congress uses.`,
    ja: `同義語が${grouped(LIMITS.termSets)}組を超えています。この大会で使うものに絞ってください。`,
  },
};
