// Every difference between two programs, field by field, for staff to check. It goes by the records' own fields, so one
// that a later release adds is listed too.
import { openProgram } from '../program/lookups.js';
import { localized } from '../text/localized.js';
import { dayOf, formatSpan } from '../time/clock.js';
import { isAlike } from './applyEdit.js';
import { FIELD_NAMES, KIND_NAMES, LANGUAGE_NAMES, NO, YES } from './changeWords.js';

const withTime = ({ start, end, ...record }) => ({ time: start && [start, end ?? start], ...record });

// Each kind's records, without the fields that only repeat others.
const RECORDS = {
  congress: ({ content: { congress, eventTimeZone, terms } }) => [{ ...congress, eventTimeZone, terms }],
  session: ({ content }) =>
    content.sessions.map(({ roomId, chairDetails, ...session }) => ({
      ...withTime(session),
      chairIds: session.chairIds.map((id, at) => [id, chairDetails[at].role, chairDetails[at].affiliation]),
    })),
  talk: ({ content }) => content.talks.map(({ hasAbstract, ...talk }) => withTime(talk)),
  abstract: ({ abstracts }) => abstracts.map(({ talkId, ...text }) => ({ id: talkId, ...text })),
  room: ({ content }) => content.rooms,
  category: ({ content }) => content.categories,
  label: ({ content }) => content.labels,
  person: ({ content }) => content.people,
  exhibitor: ({ content }) => content.exhibitors,
  floorMap: ({ content }) => content.floorMaps,
  guidePage: ({ content }) => content.guidePages,
};

const joined = (parts, separator) => parts.filter(Boolean).join(separator);

/** Names the records of one program, and writes their fields as text. */
function createWriter(content, language, pick) {
  const program = openProgram(content);
  const nameOf = (record = {}) =>
    joined([localized(record, 'code', language), record.number, localized(record, 'title', language)], ' ') ||
    localized(record, 'name', language) ||
    (record.floorLabel ?? '');
  const named = (kind) => (ids) =>
    [ids]
      .flat()
      .map((id) => nameOf(program[kind](id)))
      .join(' / ');
  const asText = (value) => (typeof value === 'boolean' ? pick(value ? YES : NO) : [value].flat().join(' / '));
  const writers = {
    time: ([start, end]) => `${dayOf(start)} ${formatSpan(start, end)}`,
    categoryId: named('category'),
    labelIds: named('label'),
    roomId: named('room'),
    roomIds: named('room'),
    sessionId: named('session'),
    speakerIds: named('person'),
    authorIds: named('person'),
    talkIds: (ids) => ids.map((id) => program.talk(id).number || id).join(', '),
    chairIds: (chairs) =>
      chairs.map(([id, role, place]) => joined([role, named('person')(id), place && `(${place})`], ' ')).join(' / '),
    authorAffiliations: (marks, { authorIds }) =>
      authorIds.map((id, at) => `${named('person')(id)} ${marks[at].map((n) => n + 1).join()}`.trim()).join(' / '),
    floorMapId: (id) => nameOf(content.floorMaps.find((map) => map.id === id)),
    hotspot: (spot) => Object.values(spot).join(', '),
    order: (order) => String(order + 1),
  };
  return {
    name: (kind, record) => nameOf(kind === 'abstract' ? program.talk(record.id) : record) || record.id,
    text: (record, field) =>
      (record[field] ?? null) === null ? '' : (writers[field] ?? asText)(record[field], record),
  };
}

/** Talks that come and go are listed themselves, so only the order of those that stay counts for their session. */
function differs(was, now, field) {
  const shared = (one, other) => {
    const ids = new Set(other.talkIds);
    return one.talkIds.filter((id) => ids.has(id));
  };
  return field === 'talkIds' ? !isAlike(shared(was, now), shared(now, was)) : !isAlike(was[field], now[field]);
}

/**
 * `{kind, kindLabel, id, name, change, fields}` for each record that differs between two `{content, abstracts}`.
 * With no `before`, or with another congress's, all are added.
 */
export function listChanges(before, after, language) {
  const pick = ([en, ja]) => (language === 'ja' ? ja : en);
  const continues = before?.content.congress.id === after.content.congress.id;
  const [old, current] = [continues ? before : after, after].map(({ content }) =>
    createWriter(content, language, pick),
  );

  function labelOf(field) {
    const [, stem, ending] = /^(.*?)(Ja|En)?$/.exec(field);
    return FIELD_NAMES[stem] ? pick(FIELD_NAMES[stem]) + (ending ? pick(LANGUAGE_NAMES[ending]) : '') : field;
  }

  const fieldsOf = (was, now) =>
    Object.keys(now)
      .filter((field) => was[field] !== now[field] && differs(was, now, field))
      .map((field) => ({
        field,
        label: labelOf(field),
        before: old.text(was, field),
        after: current.text(now, field),
      }));

  return Object.entries(RECORDS).flatMap(([kind, recordsOf]) => {
    const about = { kind, kindLabel: pick(KIND_NAMES[kind]) };
    const item = (writer, record, change, fields = []) => ({
      ...about,
      id: record.id,
      name: writer.name(kind, record),
      change,
      fields,
    });
    const gone = new Map((continues ? recordsOf(before) : []).map((record) => [record.id, record]));
    const present = recordsOf(after).flatMap((now) => {
      const was = gone.get(now.id);
      if (!gone.delete(now.id)) return item(current, now, 'added');
      const fields = fieldsOf(was, now);
      return fields.length > 0 ? item(current, now, 'changed', fields) : [];
    });
    const removed = [...gone.values()].map((was) => item(old, was, 'removed'));
    // People come and go with the sessions and talks that name them.
    return [...removed, ...present].filter(({ change }) => kind !== 'person' || change === 'changed');
  });
}
