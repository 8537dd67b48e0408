// What a result shows. A card first marks the query in the lines that it always has, then adds an excerpt for each
// word not yet seen, so that it is plain why the record was found.
import { presentTarget } from '../folder/targets.js';
import { affiliationsOf, affiliationsOfPerson } from '../people/affiliations.js';
import { resolveTarget } from '../program/lookups.js';
import { localized } from '../text/localized.js';
import { parseMarkup, plainText } from '../text/markup.js';
import { closestForms } from '../text/match.js';
import { isUnder } from './codes.js';
import { FIELDS, personNames } from './fields.js';
import { createMarker } from './marker.js';

const MAX_NAMES = 4;

const plain = (text) => (text ? [{ text }] : []);

/** What stands for the title of a note that belongs to no session or talk. */
const openingOf = (text) => /^.{1,40}/u.exec(text.trim())?.[0];

/** Those whom the query names, with the reading or other name that it used, and then the `usual` people. */
function byline(marker, people, usual, { language, words, isKeyed }) {
  const nameOf = (person) => localized(person, 'name', language);
  // 関 菜摘 is shown for her own name, though 木村 菜摘 may come before her.
  const wordCount = (person) => words.filter((word) => isKeyed?.(word, 'person', person.id)).length;
  const named = new Map();
  for (const person of [...people].sort(
    (a, b) => wordCount(b) - wordCount(a) || people.indexOf(a) - people.indexOf(b),
  )) {
    if (named.size === MAX_NAMES) break;
    const name = nameOf(person);
    const matched = [name, ...personNames(person)].find(marker.holdsUnseen);
    if (!matched && !marker.isKeyed('person', person.id)) continue;
    const shown = !matched || matched === name ? name : `${name} (${matched})`;
    named.set(person, marker.markKey(marker.mark(plain(shown)), 'person', person.id));
  }
  for (const person of usual) {
    if (named.size < MAX_NAMES && !named.has(person)) named.set(person, marker.mark(plain(nameOf(person))));
  }
  const comma = plain(language === 'ja' ? '、' : ', ');
  return [...named.values()].flatMap((runs, place) => (place > 0 ? [...comma, ...runs] : runs));
}

/** Whether the query names a talk by its board, in a word or as a whole. */
function namesBoard({ number, board }, words) {
  const typed = words.map((word) => word.typed);
  return (
    Boolean(board) &&
    (!number || [...typed, typed.join(' ')].some((text) => /[0-9０-９]/.test(text) && isUnder(board, text)))
  );
}

function scheduled(type, id, context, marker) {
  const { program, language } = context;
  const { record, session, talk, rooms } = resolveTarget(program, type, id);
  const category = program.category(session.categoryId);
  const people = (talk ? [...talk.speakerIds, ...talk.authorIds] : session.chairIds).map(program.person);
  const place = plain(rooms.map((room) => localized(room, 'name', language)).join(' / '));
  const code = talk ? talk.number : localized(session, 'code', language) || localized(category, 'name', language);
  const board = marker.mark(plain(talk?.board));
  const card = {
    color: category.color,
    stand: talk && namesBoard(talk, context.words) ? marker.markKey(board, type, id) : board,
    label: marker.markKey(marker.mark(plain(code)), type, id),
    title: marker.mark(parseMarkup(localized(record, 'title', language))),
    // A talk is not found by its room, so a mark there would mislead.
    place: talk ? place : marker.mark(place),
    byline: byline(marker, people, talk ? talk.speakerIds.map(program.person) : [], context),
    sponsor: talk ? [] : marker.mark(plain(localized(session, 'sponsor', language))),
  };
  marker.quote(parseMarkup(record.titleJa));
  marker.quote(parseMarkup(record.titleEn));
  return card;
}

const named = (record, language, marker) => ({ title: marker.mark(plain(localized(record, 'name', language))) });

const countSessions = (program, test) => program.sessions.filter(test).length;

const RECORDS = {
  session: (id, { program }) => program.session(id),
  talk: (id, { program }) => program.talk(id),
  person: (id, { program }) => program.person(id),
  affiliation: (id, { program }) => affiliationsOf(program).get(id),
  room: (id, { program }) => program.room(id),
  category: (id, { program }) => program.category(id),
  exhibitor: (id, { program }) => program.exhibitor(id),
  guide: (id, { program }) => program.guidePages.find((page) => page.id === id),
  notice: (id, { notices }) => notices.find((notice) => notice.id === id),
  note: (id, { notes }) => notes.find((note) => note.id === id),
};

const CARDS = {
  session: ({ id }, ...rest) => scheduled('session', id, ...rest),
  talk: ({ id }, ...rest) => scheduled('talk', id, ...rest),
  person(person, { program, language }, marker) {
    const name = localized(person, 'name', language);
    const [usual] = affiliationsOfPerson(program, person.id);
    const other = language === 'ja' ? person.nameKana : person.nameJa;
    const title = marker.mark(plain(name));
    const alias = marker.mark(plain(other === name ? '' : other));
    for (const form of personNames(person)) marker.quote(plain(form));
    return {
      title: marker.markKey(title, 'person', person.id),
      alias,
      byline: marker.mark(plain(usual && localized(usual, 'name', language))),
    };
  },
  affiliation: (affiliation, { language }, marker) => ({
    ...named(affiliation, language, marker),
    count: affiliation.personIds.size,
  }),
  room: (room, { program, language }, marker) => ({
    ...named(room, language, marker),
    count: countSessions(program, (session) => session.roomIds.includes(room.id)),
  }),
  category: (category, { program, language }, marker) => ({
    ...named(category, language, marker),
    count: countSessions(program, (session) => session.categoryId === category.id),
  }),
  exhibitor(exhibitor, { program, language }, marker) {
    const room = program.room(exhibitor.roomId);
    return {
      ...named(exhibitor, language, marker),
      stand: marker.markKey(marker.mark(plain(exhibitor.booth)), 'exhibitor', exhibitor.id),
      place: plain(room && localized(room, 'name', language)),
    };
  },
  guide(page, { language }, marker) {
    const title = marker.mark(plain(localized(page, 'title', language)));
    marker.quote(plain(localized(page, 'body', language)));
    return { title };
  },
  notice: (notice, _, marker) => ({
    title: marker.mark(plain(notice.title)),
    byline: marker.mark(plain(notice.senderName)),
  }),
  // Its text follows as an excerpt.
  note(note, { program, language }, marker) {
    if (note.targetType === 'none') return { title: marker.mark(plain(openingOf(note.text))) };
    const { title, number, speakerIds } = presentTarget(program, note);
    const speakers = speakerIds.map((id) => localized(program.person(id), 'name', language));
    return {
      label: plain(number),
      title: parseMarkup(localized(title, 'title', language)),
      byline: plain(speakers.join(language === 'ja' ? '、' : ', ')),
    };
  },
};

/**
 * The card of one result of `search`. `context` is `{program, language, abstractOf?, notices?, notes?}` with the `words` and
 * `isKeyed` that `search` gave. Every card has its `record`, a `title` and `excerpts`; texts are runs for `RichText`, in
 * which matches are flagged `hit`. A `stand` is a poster's board or an exhibitor's booth.
 */
export function resultCard(type, id, context) {
  const { program, language, abstractOf } = context;
  const record = RECORDS[type](id, context);
  const { titles, details = [] } = FIELDS[type](record, program);
  const abstract = type === 'talk' && record.hasAbstract && abstractOf?.(id);
  const bodies = abstract
    ? [...new Set([localized(abstract, 'body', language), abstract.bodyJa, abstract.bodyEn])]
    : [];

  const words = closestForms(context.words, () => [...titles, ...details, ...bodies.map(plainText)]);
  const marker = createMarker({ ...context, words });
  const card = CARDS[type](record, context, marker);
  for (const text of [...titles, ...details]) marker.quote(plain(text));
  for (const body of bodies) marker.quote(parseMarkup(body), true);
  return { ...card, record, excerpts: marker.excerpts };
}
