// The trip report: favorites and notes by day. It is made from the public program and the folder, so it can hold no
// abstract. Every value is plain text.
import { plainTitle } from '../calendar/events.js';
import { wholeText } from '../folder/notes.js';
import { presentTarget } from '../folder/targets.js';
import { tagsOf } from '../folder/views.js';
import { authorAffiliations, chairAffiliation } from '../people/talkAffiliations.js';
import { planDay } from '../schedule/day.js';
import { inProgramOrder } from '../schedule/slots.js';
import { formatTime } from '../schedule/talkTimes.js';
import { localized } from '../text/localized.js';
import { dayOf, formatDay } from '../time/clock.js';

/** The fields of an entry, in the order of a spreadsheet's columns. */
export const FIELDS = [
  'time',
  'number',
  'title',
  'speaker',
  'affiliation',
  'session',
  'room',
  'labels',
  'tags',
  'status',
  'notes',
];

const BLANK = Object.fromEntries(FIELDS.map((field) => [field, '']));

const joined = (texts) => [...new Set(texts.filter(Boolean))].join(' / ');

const withYear = (day, language) =>
  language === 'ja'
    ? `${day.slice(0, 4)}年${formatDay(day, language)}`
    : `${formatDay(day, language)}, ${day.slice(0, 4)}`;

function programFields(program, { talk, session, rooms }, language) {
  const names = (records) => joined(records.map((record) => localized(record, 'name', language)));
  const code = localized(session, 'code', language);
  // A lecture is a session of one talk.
  const given = talk ?? (session.talkIds.length === 1 ? program.talk(session.talkIds[0]) : undefined);
  const speakers = given?.speakerIds.map(program.person) ?? [];
  const affiliationOf = (person) =>
    authorAffiliations(given, person.id, language) || chairAffiliation(person.affiliation, person, language);
  return {
    number: talk ? talk.number : code,
    speaker: names(speakers),
    affiliation: joined(speakers.map(affiliationOf)),
    session: talk ? [code, plainTitle(session, language)].filter(Boolean).join(' ') : '',
    room: names(rooms),
    labels: names(session.labelIds.map(program.label)),
  };
}

/**
 * `{title, language, words, sections}`, where a section is `{heading, entries}`: one for each day, and a last one for the rest.
 * `notes` are those to include. `words` has the report's `title`, the heading for `other` notes, and by name those of
 * the `fields` and each `status`: presentTarget's but 'live', and 'aside'.
 */
export function buildReport(program, { favorites, tags, notes }, language, words) {
  const byTarget = new Map();
  const oldestFirst = [...notes].sort((a, b) => Date.parse(a.updatedAt) - Date.parse(b.updatedAt));
  for (const record of [...Object.values(favorites).filter(({ deleted }) => !deleted), ...oldestFirst]) {
    const key = record.targetType === 'none' ? record.id : `${record.targetType} ${record.targetId}`;
    if (!byTarget.has(key)) byTarget.set(key, { ...record, texts: [] });
    if ('text' in record) byTarget.get(key).texts.push(wholeText(record).trim());
  }

  const items = planDay(program, Object.values(favorites));
  const setAside = new Set(items.filter(({ state }) => state === 'aside').map(({ favorite }) => favorite.id));
  const sections = new Map();
  for (const { record, slot } of inProgramOrder(program, [...byTarget.values()])) {
    const shown = record.targetType === 'none' ? undefined : presentTarget(program, record);
    const day = shown?.start && dayOf(shown.start);
    const heading = day ? withYear(day, language) : words.other;
    if (!sections.has(heading)) sections.set(heading, { heading, entries: [] });
    sections.get(heading).entries.push({
      ...BLANK,
      ...(slot && programFields(program, slot, language)),
      time: day ? formatTime(shown, language) : '',
      title: shown ? plainTitle(shown.title, language) : '',
      tags: record.tagIds ? joined(tagsOf(record, tags).map((tag) => tag.name)) : '',
      status: words.status[setAside.has(record.id) ? 'aside' : shown?.status] ?? '',
      notes: record.texts.join('\n\n'),
    });
  }
  const title = `${words.title}: ${localized(program.congress, 'name', language)}`;
  return { title, language, words, sections: [...sections.values()] };
}
