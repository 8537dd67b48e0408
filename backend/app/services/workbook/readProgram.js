import { createTimekeeper } from './cells/times.js';
import { readPeople } from './people/readPeople.js';
import { readCategories, withColors } from './sheets/categories.js';
import { checkBookings } from './sheets/clashes.js';
import { readCongress } from './sheets/congress.js';
import { listDays, readSessions } from './sheets/sessions.js';
import { readTalks } from './sheets/talks.js';
import { readTerms } from './sheets/terms.js';
import { readFloors, readGuide, readRooms } from './sheets/venue.js';

/**
 * From rows to `{content, abstracts}`. Reading goes on after an error, with undefined for the refused value, so that
 * one report lists them all.
 */
export async function readProgram(tables, { images, readDay }) {
  const rows = (kind) => tables[kind] ?? [];
  const { congress, eventTimeZone } = readCongress(rows('congress'));
  const timeAt = createTimekeeper(eventTimeZone ?? 'UTC');
  const floors = await readFloors(rows('floors'), images);
  const rooms = readRooms(rows('rooms'), floors);
  const categories = readCategories(rows('categories'));
  const cast = readPeople({ listed: rows('people'), sessions: rows('sessions'), talks: rows('talks') });
  const sessions = readSessions(rows('sessions'), { rooms, categories, cast, readDay, timeAt });
  const talks = readTalks(rows('talks'), { sessions: tables.sessions && sessions, cast, timeAt });
  if (tables.sessions) for (const catalog of [rooms, categories]) catalog.warnOfUnused();
  checkBookings({ sessions, talks, rooms: rooms.records, categories: categories.records, cast });
  return {
    content: {
      congress,
      eventTimeZone,
      days: listDays(sessions),
      categories: withColors(categories.records),
      rooms: rooms.records.map((room, order) => ({ ...room, order })),
      sessions: sessions.map(({ session }) => session),
      talks: talks.map(({ talk }) => talk),
      people: cast.people,
      floorMaps: [...floors.values()],
      guidePages: await readGuide(rows('guide'), images),
      terms: readTerms(rows('terms')),
      imageSizes: images.sizes,
    },
    abstracts: talks.map(({ abstract }) => abstract).filter(Boolean),
  };
}
