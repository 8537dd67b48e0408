// What a result shows. A card first marks the query in the lines that it always has, then adds an excerpt for each
// word not yet seen, so that it is plain why the record was found.
import { affiliationsOf, affiliationsOfPerson } from '../people/affiliations.js';
import { resolveTarget } from '../program/lookups.js';
import { fold } from '../text/fold.js';
import { localized } from '../text/localized.js';
import { markRuns, parseMarkup } from '../text/markup.js';
import { matchRanges } from '../text/match.js';
import { FIELDS, personNames } from './fields.js';
import { snippet } from './snippet.js';

const MAX_EXCERPTS = 3;
const MAX_NAMES = 4;

const plain = (text) => (text ? [{ text }] : []);
const textOf = (runs) => runs.map((run) => run.text).join('');

function createMarker(words) {
  let unseen = words;
  const excerpts = [];
  const see = (runs) => {
    const folded = fold(textOf(runs));
    unseen = unseen.filter((word) => !folded.includes(word));
    return runs;
  };
  const heldBy = (text) => {
    const folded = unseen.length > 0 ? fold(text) : '';
    return unseen.filter((word) => folded.includes(word));
  };
  return {
    excerpts,
    holdsUnseen: (text) => heldBy(text).length > 0,
    mark: (runs) => markRuns(see(runs), matchRanges(textOf(runs), words)),
    quote(runs, fromAbstract = false) {
      const text = textOf(runs);
      for (const word of heldBy(text)) {
        if (excerpts.length === MAX_EXCERPTS || !unseen.includes(word)) continue;
        const [focus] = matchRanges(text, [word]);
        excerpts.push({ fromAbstract, runs: see(snippet(runs, text, matchRanges(text, words), focus)) });
      }
    },
  };
}

/** Those whom the query names, with the reading or other name that it used, and then the `usual` people. */
function byline(marker, people, usual, language) {
  const nameOf = (person) => localized(person, 'name', language);
  const named = new Map();
  for (const person of people) {
    if (named.size === MAX_NAMES) break;
    const name = nameOf(person);
    const matched = [name, ...personNames(person)].find(marker.holdsUnseen);
    if (matched) named.set(person, marker.mark(plain(matched === name ? name : `${name} (${matched})`)));
  }
  for (const person of usual) {
    if (named.size < MAX_NAMES && !named.has(person)) named.set(person, marker.mark(plain(nameOf(person))));
  }
  const comma = plain(language === 'ja' ? '、' : ', ');
  return [...named.values()].flatMap((runs, place) => (place > 0 ? [...comma, ...runs] : runs));
}

function scheduled(type, id, { program, language }, marker) {
  const { record, session, talk, start, end, rooms } = resolveTarget(program, type, id);
  const category = program.category(session.categoryId);
  const people = (talk ? [...talk.speakerIds, ...talk.authorIds] : session.chairIds).map(program.person);
  const place = plain(rooms.map((room) => localized(room, 'name', language)).join(' / '));
  const card = {
    record,
    start,
    end,
    color: category.color,
    label: marker.mark(plain(talk ? talk.number : localized(category, 'name', language))),
    title: marker.mark(parseMarkup(localized(record, 'title', language))),
    // A talk is not found by its room, so a mark there would mislead.
    place: talk ? place : marker.mark(place),
    byline: byline(marker, people, talk ? talk.speakerIds.map(program.person) : [], language),
  };
  marker.quote(parseMarkup(record.titleJa));
  marker.quote(parseMarkup(record.titleEn));
  return card;
}

const named = (record, language, marker) => ({
  record,
  title: marker.mark(plain(localized(record, 'name', language))),
});

const countSessions = (program, test) => program.sessions.filter(test).length;

const CARDS = {
  session: (...args) => scheduled('session', ...args),
  talk: (...args) => scheduled('talk', ...args),
  person(id, { program, language }, marker) {
    const person = program.person(id);
    const card = named(person, language, marker);
    const [usual] = affiliationsOfPerson(program, id);
    const alias = language === 'ja' ? person.nameKana : person.nameJa;
    return {
      ...card,
      alias: marker.mark(plain(alias === textOf(card.title) ? '' : alias)),
      byline: marker.mark(plain(usual && localized(usual, 'name', language))),
    };
  },
  affiliation(id, { program, language }, marker) {
    const affiliation = affiliationsOf(program).get(id);
    return { ...named(affiliation, language, marker), count: affiliation.personIds.size };
  },
  room: (id, { program, language }, marker) => ({
    ...named(program.room(id), language, marker),
    count: countSessions(program, (session) => session.roomIds.includes(id)),
  }),
  category: (id, { program, language }, marker) => ({
    ...named(program.category(id), language, marker),
    count: countSessions(program, (session) => session.categoryId === id),
  }),
  guide(id, { program, language }, marker) {
    const page = program.guidePages.find((candidate) => candidate.id === id);
    const title = marker.mark(plain(localized(page, 'title', language)));
    marker.quote(plain(localized(page, 'body', language)));
    return { record: page, title };
  },
  notice(id, { notices }, marker) {
    const notice = notices.find((candidate) => candidate.id === id);
    return { record: notice, title: marker.mark(plain(notice.title)), byline: marker.mark(plain(notice.senderName)) };
  },
};

/**
 * The card of one result of `search`. `context` is `{program, language, words, abstractOf?, notices?}`. Every card has
 * its `record`, a `title` and `excerpts`; texts are runs for `RichText`, in which matches are flagged `hit`.
 */
export function resultCard(type, id, context) {
  const { program, language, words, abstractOf } = context;
  const marker = createMarker(words);
  const card = CARDS[type](id, context, marker);

  const { titles, details = [] } = FIELDS[type](card.record, program);
  for (const text of [...titles, ...details]) marker.quote(plain(text));

  const abstract = type === 'talk' && card.record.hasAbstract && abstractOf?.(id);
  if (abstract) {
    const bodies = new Set([localized(abstract, 'body', language), abstract.bodyJa, abstract.bodyEn]);
    for (const body of bodies) marker.quote(parseMarkup(body), true);
  }
  return { ...card, excerpts: marker.excerpts };
}
