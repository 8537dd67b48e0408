// Small valid snapshots for tests. Every field has a default, so a test states only what it is about.
import { upgradeProgram } from '../program/upgrade.js';

export const DAY_1 = '2027-07-17';
export const DAY_2 = '2027-07-18';

/** at('09:30') is that time on Day 1 in Tokyo. */
export const at = (clock, day = DAY_1) => `${day}T${clock}:00+09:00`;

export const buildPerson = (id, fields) => ({
  id,
  nameJa: id,
  nameKana: '',
  nameEn: '',
  affiliation: '',
  affiliationEn: '',
  ...fields,
});

export const buildRoom = (id, fields) => ({ id, nameJa: id, nameEn: '', floorMapId: null, hotspot: null, ...fields });

export const buildCategory = (id, fields) => ({ id, nameJa: id, nameEn: '', color: '#215878', ...fields });

export function buildSession(id, { roomIds = ['hall'], chairIds = [], ...fields } = {}) {
  return {
    id,
    titleJa: id,
    titleEn: '',
    categoryId: 'oral',
    roomId: roomIds[0] ?? null,
    roomIds,
    start: at('09:00'),
    end: at('10:00'),
    chairIds,
    chairDetails: chairIds.map(() => ({ role: '', affiliation: '' })),
    noteJa: '',
    noteEn: '',
    code: '',
    codeEn: '',
    labelIds: [],
    sponsor: '',
    sponsorEn: '',
    cancelled: false,
    talkMinutes: null,
    descriptionJa: '',
    descriptionEn: '',
    ...fields,
  };
}

export function buildTalk(id, sessionId, { authorIds = [], ...fields } = {}) {
  return {
    id,
    sessionId,
    number: id,
    titleJa: id,
    titleEn: '',
    start: null,
    end: null,
    speakerIds: authorIds.slice(0, 1),
    authorIds,
    affiliations: [],
    affiliationsEn: [],
    authorAffiliations: authorIds.map(() => []),
    hasAbstract: false,
    withdrawn: false,
    keywords: [],
    board: '',
    ...fields,
  };
}

/** The given records, followed by a default one for each id that is used and not given. */
function complete(given, usedIds, build) {
  const known = new Set(given.map((record) => record.id));
  return [...given, ...[...new Set(usedIds)].filter((id) => !known.has(id)).map((id) => build(id))];
}

/** Derives days, talkIds and room order, and makes up any room, category or person that is only referred to. */
export function buildSnapshot({
  sessions = [buildSession('s1')],
  talks = [],
  rooms = [],
  categories = [],
  people = [],
  ...fields
} = {}) {
  const personIds = [...sessions.flatMap((s) => s.chairIds), ...talks.flatMap((t) => t.authorIds)];
  return upgradeProgram({
    version: 1,
    publishedAt: '2027-06-01T00:00:00.000Z',
    congress: { id: 'test-congress', nameJa: 'テスト学術集会', nameEn: 'Test Congress' },
    eventTimeZone: 'Asia/Tokyo',
    days: [...new Set(sessions.map((s) => s.start.slice(0, 10)))].sort(),
    categories: complete(
      categories,
      sessions.map((s) => s.categoryId),
      buildCategory,
    ),
    rooms: complete(
      rooms,
      sessions.flatMap((s) => s.roomIds),
      buildRoom,
    ).map((room, order) => ({ ...room, order })),
    sessions: sessions.map((s) => ({ ...s, talkIds: talks.filter((t) => t.sessionId === s.id).map((t) => t.id) })),
    talks,
    people: complete(people, personIds, buildPerson),
    floorMaps: [],
    guidePages: [],
    imageSizes: {},
    ...fields,
  });
}
