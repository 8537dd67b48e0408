import { PROGRAM_FORMAT } from '@congress/core/program/upgrade.js';
import { createTimekeeper } from './cells/times.js';
import { readPeople } from './people/readPeople.js';
import { readCategories, withColors } from './sheets/categories.js';
import { checkBookings } from './sheets/clashes.js';
import { readCongress } from './sheets/congress.js';
import { readExhibitors } from './sheets/exhibitors.js';
import { readLabels } from './sheets/labels.js';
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
  const { congress, eventTimeZone } = await readCongress(rows('congress'), images);
  const timeAt = createTimekeeper(eventTimeZone ?? 'UTC');
  const floors = await readFloors(rows('floors'), images);
  const rooms = readRooms(rows('rooms'), floors);
  const categories = readCategories(rows('categories'));
  const labels = readLabels(rows('labels'));
  const cast = readPeople({ listed: rows('people'), sessions: rows('sessions'), talks: rows('talks') });
  const sessions = readSessions(rows('sessions'), { rooms, categories, labels, cast, readDay, timeAt });
  const talks = readTalks(rows('talks'), { sessions: tables.sessions && sessions, cast, timeAt });
  const exhibitors = await readExhibitors(rows('exhibitors'), { rooms, images });
  if (tables.sessions) for (const catalog of [rooms, categories, labels]) catalog.warnOfUnused();
  const takesPlace = ({ session }) => !session?.cancelled;
  checkBookings({
    sessions: sessions.filter(takesPlace),
    talks: talks.filter(takesPlace),
    rooms: rooms.records,
    categories: categories.records,
    cast,
  });
  return {
    content: {
      format: PROGRAM_FORMAT,
      congress,
      eventTimeZone,
      days: listDays(sessions),
      categories: withColors(categories.records),
      labels: withColors(labels.records),
      rooms: rooms.records.map((room, order) => ({ ...room, order })),
      sessions: sessions.map(({ session }) => session),
      talks: talks.map(({ talk }) => talk),
      people: cast.people,
      floorMaps: [...floors.values()],
      guidePages: await readGuide(rows('guide'), images),
      exhibitors,
      terms: readTerms(rows('terms')),
      imageSizes: images.sizes,
    },
    abstracts: talks.map(({ abstract }) => abstract).filter(Boolean),
  };
}
