// A flat sheet has a row for each talk, with its session's columns repeated. This tells whose each column is.
import { findHeader, headingsOf } from '../files/grid.js';
import { columnField, headingKey } from '../layout.js';

export const OF_SESSION = 'session.';

// Numbers that a submission system gives once, unlike the number in the program.
const SUBMISSION_ID = /^(umin)?(演題)?(登録|受付|投稿)(番号|id|no)$|^(submission|abstract|paper)(id|number|no)$/;
const OTHER_NAMES = {
  セッションコード: 'sessionId',
  セッション: 'session.titleJa',
  session: 'session.titleJa',
  sessionname: 'session.titleJa',
  sessiontype: 'session.category',
  発表形式: 'session.category',
  セッション日: 'session.date',
  発表日: 'session.date',
};

const SECOND_CHOICES = { start: 'session.start', end: 'session.end', sessionId: 'session.code' };
// Beside a talk, a bare 概要 or 説明 may be its abstract, which must not become the session's public description.
const SAYS_PUBLIC = /公開|^description(ja|en)$/;
// What a session has as well as a talk, so that 演題 or 発表 before the heading rules the session out.
const NEVER_OF_TALK = /^(code|description|label|cancelled)/;

const ofSession = (field) => field && (field === 'id' ? 'sessionId' : OF_SESSION + field);

/** `[field, certainty]`. Where two headings claim one field, the more certain has it. */
function claimOf(heading) {
  const key = headingKey(heading);
  if (SUBMISSION_ID.test(key)) return ['id', 1];
  if (Object.hasOwn(OTHER_NAMES, key)) return [OTHER_NAMES[key], 1];
  const [, owner, rest] = /^(セッション|session|演題|発表|talk|presentation)?(.*)$/.exec(key);
  const asSession = ofSession(columnField('sessions', heading));
  if (/セッション|session/.test(key)) return [asSession ?? ofSession(columnField('sessions', rest)), 4];
  const field = columnField('talks', heading) ?? (owner && columnField('talks', rest));
  if (field) return [field, owner ? 4 : 3];
  if (asSession) return asSession.includes('.description') && !SAYS_PUBLIC.test(key) ? [] : [asSession, 3];
  const shared = owner && columnField('sessions', rest);
  return shared && !NEVER_OF_TALK.test(shared) ? [ofSession(shared), 2] : [];
}

/** For each heading, the talk's field, or the session's after `OF_SESSION`. */
export function flatFields(headings) {
  const claims = headings.map((heading) => (heading ? claimOf(heading) : []));
  const best = new Map();
  for (const [field, certainty] of claims) best.set(field, Math.max(certainty, best.get(field) ?? 0));
  const fields = claims.map(([field, certainty]) => (certainty === best.get(field) && field) || undefined);
  // Beside 発表開始, a bare 開始 is the session's. Beside セッションID, セッションコード is the code that is shown.
  return fields.map((field, index) => {
    const [lost] = claims[index];
    const second = SECOND_CHOICES[lost];
    return field ?? (best.has(second) ? undefined : second);
  });
}

/** Whether a sheet's header has a talk's title beside the date of its session. */
export function isFlat(lines) {
  const { at } = findHeader(lines, flatFields);
  const fields = at < 0 ? [] : flatFields(headingsOf(lines[at]));
  return fields.includes('session.date') && (fields.includes('titleJa') || fields.includes('titleEn'));
}
