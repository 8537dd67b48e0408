import { contentSchema } from '@congress/core/program/schema.js';
import { createTimekeeper } from './cells/times.js';
import { withoutExamples } from './examples.js';
import { createImageStore } from './files/images.js';
import { readSheets } from './files/readSheets.js';
import { REQUIRED_SHEETS, sheetLabel, SHEETS } from './layout.js';
import { createReport } from './report.js';
import { readCategories, withColors } from './sheets/categories.js';
import { checkBookings } from './sheets/clashes.js';
import { readCongress } from './sheets/congress.js';
import { createPeople } from './sheets/people.js';
import { listDays, readSessions } from './sheets/sessions.js';
import { readTalks } from './sheets/talks.js';
import { readFloors, readGuide, readRooms } from './sheets/venue.js';
import { readTable } from './table.js';

/** The rows of every kind of sheet: none for one that is absent, and null for one that could not be read. */
function readTables(sheets, report) {
  const written = Object.fromEntries(
    Object.keys(SHEETS).map((kind) => [kind, sheets[kind] ? readTable(kind, sheets[kind], report) : []]),
  );
  const tables = withoutExamples(written, sheets, report);
  for (const kind of REQUIRED_SHEETS.filter((required) => tables[required]?.length === 0)) {
    if (sheets[kind])
      report.error(
        { sheet: sheets[kind].name },
        `The sheet has no rows of your own. Enter the ${kind} under the header.`,
      );
    else
      report.error(
        { sheet: sheetLabel(kind) },
        `The workbook has no such sheet. Add a sheet of that name or, in a folder, ${kind}.csv.`,
      );
    tables[kind] = null;
  }
  return tables;
}

// Reading goes on after an error, with undefined for the refused value, so that one report lists them all.
async function readProgram(tables, images) {
  const rows = (kind) => tables[kind] ?? [];
  const { congress, eventTimeZone } = readCongress(rows('congress'));
  const timeAt = createTimekeeper(eventTimeZone ?? 'UTC');
  const floors = await readFloors(rows('floors'), images);
  const rooms = readRooms(rows('rooms'), floors);
  const categories = readCategories(rows('categories'));
  const directory = createPeople(rows('people'));
  const sessions = readSessions(rows('sessions'), { rooms, categories, people: directory, timeAt });
  const talks = readTalks(rows('talks'), { sessions: tables.sessions && sessions, people: directory, timeAt });
  const people = directory.finish();
  if (tables.sessions) for (const catalog of [rooms, categories]) catalog.warnOfUnused();
  checkBookings({ sessions, talks, rooms: rooms.records, categories: categories.records, people });
  return {
    content: {
      congress,
      eventTimeZone,
      days: listDays(sessions),
      categories: withColors(categories.records),
      rooms: rooms.records.map((room, order) => ({ ...room, order })),
      sessions: sessions.map(({ session }) => session),
      talks: talks.map(({ talk }) => talk),
      people,
      floorMaps: [...floors.values()],
      guidePages: await readGuide(rows('guide'), images),
      imageSizes: images.sizes,
    },
    abstracts: talks.map(({ abstract }) => abstract).filter(Boolean),
  };
}

/**
 * Reads an .xlsx file or a folder of CSV files into `{content, abstracts, images, errors, warnings}`.
 * A fault in the workbook never throws: it is listed in `errors`, and then `content` is null.
 */
export async function readWorkbook(path, { language = 'en' } = {}) {
  const report = createReport(language);
  const source = await readSheets(path, report).catch((error) => report.refuse({}, error));
  const images = source && createImageStore(source.folder);
  const program = source && (await readProgram(readTables(source.sheets, report), images));
  const problems = report.problems();
  if (problems.errors.length > 0) return { content: null, abstracts: [], images: [], ...problems };
  return { ...program, content: contentSchema.parse(program.content), images: images.list(), ...problems };
}
