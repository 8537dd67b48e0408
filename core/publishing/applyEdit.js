// A same-day edit as a pure function of `{content, abstracts}`. Records that it leaves alone stay the same objects.
import { dayOf, MINUTE } from '../time/clock.js';
import { timeInZone } from '../time/zone.js';
import { personOf, withCast, withChair, withSpeaker } from './editPeople.js';
import { EditRefusal, invalidEdit } from './refusal.js';

export const LIST_OF = { session: 'sessions', talk: 'talks' };

export const findItem = (content, { type, id }) => content[LIST_OF[type]].find((record) => record.id === id);

export const isAlike = (a, b) => JSON.stringify(a) === JSON.stringify(b);

function replaced(content, { type }, record) {
  const list = LIST_OF[type];
  return { ...content, [list]: content[list].map((other) => (other.id === record.id ? record : other)) };
}

/** The sessions that a delay of `session` moves. */
export function delayedWith({ sessions }, session, { restOfRoom }) {
  const follows = (other) =>
    dayOf(other.start) === dayOf(session.start) &&
    Date.parse(other.start) > Date.parse(session.start) &&
    other.roomIds.some((id) => session.roomIds.includes(id));
  return sessions.filter((other) => other === session || (restOfRoom && follows(other)));
}

function delay(content, session, edit) {
  const ids = new Set(delayedWith(content, session, edit).map(({ id }) => id));
  const later = (time) => time && timeInZone(Date.parse(time) + edit.minutes * MINUTE, content.eventTimeZone);
  const move = (record, id) =>
    ids.has(id) ? { ...record, start: later(record.start), end: later(record.end) } : record;
  const sessions = content.sessions.map((other) => move(other, other.id));
  const days = [...new Set(sessions.map(({ start }) => dayOf(start)))].sort();
  return { ...content, days, sessions, talks: content.talks.map((talk) => move(talk, talk.sessionId)) };
}

function room(content, session, edit) {
  const roomIds = [...new Set(edit.roomIds)];
  if (!roomIds.every((id) => content.rooms.some((known) => known.id === id))) {
    throw invalidEdit('That room is not in the program.', 'その会場はプログラムに登録されていません。');
  }
  return replaced(content, edit, { ...session, roomId: roomIds[0], roomIds });
}

const recast = (change) => (content, record, edit) => {
  const newcomer = edit.person && personOf(content, edit.person);
  return withCast(replaced(content, edit, change(record, edit, newcomer)), newcomer);
};

const hasText = ({ bodyJa, bodyEn }) => Boolean(bodyJa || bodyEn);

const setting = (fieldsOf) => (content, record, edit) =>
  replaced(content, edit, { ...record, ...fieldsOf(edit, record) });

const EDITS = {
  delay,
  room,
  chair: recast(withChair),
  speaker: recast(withSpeaker),
  cancel: setting(({ cancelled = true }) => ({ cancelled })),
  // A talk that comes back has the abstract that the edit brings, if any.
  withdraw: setting(({ withdrawn = true, ...edit }, talk) =>
    withdrawn === talk.withdrawn ? {} : { withdrawn, hasAbstract: !withdrawn && hasText(edit) },
  ),
  title: setting(({ titleJa, titleEn }) => {
    if (titleJa || titleEn) return { titleJa, titleEn };
    throw invalidEdit('Enter the title in one language at least.', 'タイトルを日本語か英語で入力してください。');
  }),
  abstract: setting((edit, talk) => {
    if (!talk.withdrawn) return { hasAbstract: hasText(edit) };
    throw invalidEdit('A withdrawn talk has no abstract.', '取り下げられた演題には抄録を付けられません。');
  }),
};

function editAbstracts(abstracts, { talks }, { id, bodyJa, bodyEn }) {
  const byTalk = new Map(abstracts.map((abstract) => [abstract.talkId, abstract]));
  if (hasText({ bodyJa, bodyEn })) byTalk.set(id, { talkId: id, bodyJa, bodyEn });
  return talks.flatMap((talk) => (talk.hasAbstract && byTalk.get(talk.id)) || []);
}

export const findAbstract = (abstracts, id) => abstracts.find(({ talkId }) => talkId === id);

export const touchesAbstract = ({ kind }) => kind === 'abstract' || kind === 'withdraw';

/** The program after an edit of `editSchema`. Throws an EditRefusal. */
export function applyEdit({ content, abstracts }, edit) {
  const record = findItem(content, edit);
  if (!record) throw invalidEdit('That item is not in the program.', 'その項目はプログラムにありません。');
  const next = EDITS[edit.kind](content, record, edit);
  const after = { content: next, abstracts: touchesAbstract(edit) ? editAbstracts(abstracts, next, edit) : abstracts };
  const sameText = isAlike(findAbstract(abstracts, edit.id), findAbstract(after.abstracts, edit.id));
  if (sameText && isAlike(record, findItem(next, edit))) {
    throw new EditRefusal('no_change', 'This changes nothing.', '変更がありません。');
  }
  return after;
}

/** The records of a list that are not the very ones of `before`. */
export function touched(before, after, type) {
  const earlier = new Set(before[LIST_OF[type]]);
  return after[LIST_OF[type]].filter((record) => !earlier.has(record));
}
