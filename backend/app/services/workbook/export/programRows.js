// The inverse of readProgram: a program as the rows of each sheet, each row with its cells by field.
import { posix } from 'node:path';
import { writePeople } from '../people/writePeople.js';
import { fromMarkup, fromPlain } from './texts.js';
import { createTimeWriter } from './times.js';

const KINDS = { overview: '概要', access: 'アクセス' };

const byId = (records) => new Map(records.map((record) => [record.id, record]));
const cellsOf = (write) => (record, fields) =>
  Object.fromEntries(fields.map((field) => [field, write(record[field], field)]));
const [plain, marked] = [cellsOf(fromPlain), cellsOf(fromMarkup)];
const both = (...fields) => fields.flatMap((field) => [`${field}Ja`, `${field}En`]);

/** An image goes by the name under which it is stored. */
export const imageName = (url) => (url ? posix.basename(url) : '');

/** A name with a `;` would be cut in two, so such a record is listed by its English name. */
const listNames = (records, field) =>
  fromPlain(records.map(({ nameJa, nameEn }) => (/[;；]/.test(nameJa) ? nameEn : nameJa)).join('; '), field);

/** Without a `;` in the cell, a comma would separate. */
const listKeywords = (keywords) =>
  fromPlain(keywords.join('; ') + (keywords.length === 1 && /[、，,\u3000]/.test(keywords[0]) ? ';' : ''), 'keywords');

// Excel keeps 15 digits of a number.
const exactly = (number) => (Number(number.toPrecision(15)) === number ? number : String(number));

/** The talks where they stand in the program, with those of each session in its own order. */
function inSessionOrder({ sessions, talks }) {
  const records = byId(talks);
  const queues = new Map(sessions.map(({ id, talkIds }) => [id, talkIds.values()]));
  return talks.map(({ sessionId }) => records.get(queues.get(sessionId).next().value));
}

function scheduleRows(content, abstracts) {
  const [rooms, categories, labels, talks] = ['rooms', 'categories', 'labels', 'talks'].map((list) =>
    byId(content[list]),
  );
  const bodies = new Map(abstracts.map((abstract) => [abstract.talkId, abstract]));
  const cast = writePeople(content);
  const writeTimes = createTimeWriter(content.eventTimeZone);
  const find = (records, ids) => ids.map((id) => records.get(id));
  const clocks = new Map(
    content.sessions.map((session) => [session.id, writeTimes(session, find(talks, session.talkIds))]),
  );
  return {
    sessions: content.sessions.map((session) => ({
      id: session.id,
      code: session.code,
      codeEn: session.codeEn,
      ...marked(session, both('title')),
      category: fromPlain(categories.get(session.categoryId).nameJa, 'category'),
      room: listNames(find(rooms, session.roomIds), 'room'),
      date: clocks.get(session.id).date,
      ...clocks.get(session.id).timesOf(session),
      ...cast.chairsOf(session),
      ...plain(session, [...both('note', 'description'), 'sponsor', 'sponsorEn']),
      labels: listNames(find(labels, session.labelIds), 'labels'),
      cancelled: session.cancelled ? '中止' : '',
      talkMinutes: session.talkMinutes,
    })),
    talks: inSessionOrder(content).map((talk) => ({
      id: talk.id,
      sessionId: talk.sessionId,
      number: talk.number,
      ...marked(talk, both('title')),
      ...clocks.get(talk.sessionId).timesOf(talk),
      ...cast.authorsOf(talk),
      abstractJa: fromMarkup(bodies.get(talk.id)?.bodyJa ?? '', 'abstractJa'),
      abstractEn: fromMarkup(bodies.get(talk.id)?.bodyEn ?? '', 'abstractEn'),
      withdrawn: talk.withdrawn ? '取り下げ' : '',
      keywords: listKeywords(talk.keywords),
      board: talk.board,
    })),
    people: cast.listed,
  };
}

function venueRows({ rooms, floorMaps, exhibitors, guidePages }) {
  const [roomsById, floors] = [byId(rooms), byId(floorMaps)];
  return {
    rooms: rooms.map((room) => ({
      ...plain(room, both('name')),
      floor: fromPlain(floors.get(room.floorMapId)?.floorLabel ?? '', 'floor'),
      ...Object.fromEntries(Object.entries(room.hotspot ?? {}).map(([side, fraction]) => [side, exactly(fraction)])),
    })),
    floors: floorMaps.map(({ floorLabel, floorLabelEn, imageUrl }) => ({
      label: fromPlain(floorLabel, 'label'),
      labelEn: fromPlain(floorLabelEn, 'labelEn'),
      image: imageName(imageUrl),
    })),
    exhibitors: exhibitors.map((exhibitor) => ({
      ...plain(exhibitor, both('name', 'description')),
      booth: exhibitor.booth,
      url: exhibitor.url,
      logo: imageName(exhibitor.logoUrl),
      room: fromPlain(roomsById.get(exhibitor.roomId)?.nameJa ?? '', 'room'),
    })),
    guide: guidePages.map((page) => ({
      kind: fromPlain(page.kindName, 'kind') || KINDS[page.kind],
      ...plain(page, both('title', 'body')),
      images: page.imageUrls.map(imageName).join('; '),
    })),
  };
}

export function programRows({ content, abstracts }) {
  const { congress } = content;
  return {
    congress: [
      {
        id: congress.id,
        ...plain(congress, [...both('name', 'shortName'), 'contact']),
        timeZone: content.eventTimeZone,
        color: congress.color,
        logo: imageName(congress.logoUrl),
        url: congress.url,
        privacyUrl: congress.privacyUrl,
      },
    ],
    ...scheduleRows(content, abstracts),
    ...venueRows(content),
    categories: content.categories.map((category) => ({ ...plain(category, both('name')), color: category.color })),
    labels: content.labels.map((label) => ({ ...plain(label, both('name', 'description')), color: label.color })),
    terms: content.terms.map((words) => ({ words: fromPlain(words.join('; '), 'words') })),
  };
}
