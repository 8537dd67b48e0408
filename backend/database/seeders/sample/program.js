import { createCast, createNamePool } from './cast.js';
import { labelsOf } from './congress.js';
import { createContents } from './contents.js';
import { createRandom } from './random.js';
import { createStudyPicker, listStudies } from './studies/catalog.js';
import { byKey, table } from './tables.js';
import { readTimetable, toClock } from './timetable.js';
import { roomName } from './venue.js';

const WITHDRAWN = ['O14-4', 'P8-6'];
const CANCELLED = ['HS6'];
const POSTER_MINUTES = 6;
const EXTRA_ROLES = { PD: 'コメンテーター', YIA: '審査委員長' };

const withAffiliation = (person) => `${person.ja} (${person.affiliation.ja})`;
const numbered = (lines) => lines.map((line, index) => `${index + 1}) ${line}`).join('\n');

function authorCells(authors) {
  const affiliations = [...new Set(authors.map((author) => author.affiliation.ja))];
  const english = affiliations.map((ja) => authors.find((author) => author.affiliation.ja === ja).affiliation.en);
  return {
    authors: `○${authors.map((author) => `${author.ja}<sup>${affiliations.indexOf(author.affiliation.ja) + 1}</sup>`).join('、')}`,
    affiliations: numbered(affiliations),
    affiliationsEn: numbered(english),
  };
}

function chairCell({ kind, ...slot }, content, cast) {
  const departments = [['cardiology'], content.chairsFrom ?? ['rehab', 'nursing']];
  if (kind.key === 'P') departments.reverse();
  const chairs = departments.slice(0, kind.chairs).map((from) => withAffiliation(cast.book(from, slot)));
  if (EXTRA_ROLES[kind.key])
    chairs.push(`${EXTRA_ROLES[kind.key]}: ${withAffiliation(cast.book(['cardiology'], slot))}`);
  return chairs.join('; ');
}

function talkRows(sessionId, slot, content, cast) {
  const { each } = slot.kind;
  return content.talks.map(({ departments, coauthored, ...texts }, index) => {
    const id = `${sessionId}-${index + 1}`;
    // The international sessions alternate between guests and hosts.
    const speaker = cast.book(slot.kind.key === 'IS' && index % 2 === 1 ? ['cardiology', 'rehab'] : departments, slot);
    return {
      id,
      sessionId,
      number: content.talks.length > 1 ? id : sessionId,
      ...texts,
      start: each ? toClock(slot.from + index * each) : '',
      end: each ? toClock(slot.from + (index + 1) * each) : '',
      ...authorCells(coauthored ? cast.team(speaker) : [speaker]),
      withdrawn: WITHDRAWN.includes(id) ? '取り下げ' : '',
    };
  });
}

/** Boards are counted through each day, and have the day's letter. */
function numberBoards({ sessions, talks }) {
  const posters = sessions.filter(({ id }) => /^P\d/.test(id));
  [...new Set(posters.map(({ date }) => date))].forEach((day, index) => {
    const ofDay = new Set(posters.filter(({ date }) => date === day).map(({ id }) => id));
    talks
      .filter(({ sessionId }) => ofDay.has(sessionId))
      .forEach((talk, place) => (talk.board = `${'AB'[index]}-${place + 1}`));
  });
}

/** A larger congress runs out of subjects, and then reports on them again, as real authors do. */
function numberRepeats(talks) {
  for (const [field, suffix] of [
    ['titleJa', (count) => `（第${count}報）`],
    ['titleEn', (count) => ` (part ${count})`],
  ]) {
    const counts = new Map();
    for (const talk of talks.filter((row) => row[field])) {
      const count = (counts.get(talk[field]) ?? 0) + 1;
      counts.set(talk[field], count);
      if (count > 1) talk[field] += suffix(count);
    }
  }
}

/** The sessions, talks and people sheets. Each step of `scale` runs the timetable again, in a building of its own. */
export function buildProgram({ seed, scale }) {
  const random = createRandom(seed);
  const [names, studies, timetable] = [createNamePool(random), listStudies(), readTimetable()];
  const [rooms, categories] = [byKey(table('rooms')), byKey(table('categories'))];
  const descriptions = byKey(table('descriptions'));
  const sheets = { sessions: [], talks: [], people: [] };
  const numbers = {};

  for (let building = 0; building < scale; building += 1) {
    const cast = createCast(random, names, { original: building === 0 });
    const nextContent = createContents(createStudyPicker(studies, random), random);
    for (const entry of timetable) {
      const { kind } = entry;
      const content = nextContent(kind);
      const slot = { ...entry, to: entry.from + (content.minutes ?? kind.minutes) };
      // A band lies across every room, so the other buildings do without theirs.
      if (building > 0 && slot.roomKeys.length === 0) continue;
      const number = (numbers[kind.key] = (numbers[kind.key] ?? 0) + 1);
      const id = kind.key + number;
      sheets.sessions.push({
        id,
        code: kind.ja ? kind.ja + number : content.labelJa,
        codeEn: kind.en ? `${kind.en} ${number}` : content.labelEn,
        titleJa: content.ja,
        titleEn: content.en,
        category: categories.get(kind.category).ja,
        room: slot.roomKeys.map((key) => roomName(rooms.get(key), building).nameJa).join('; '),
        date: slot.date,
        start: toClock(slot.from),
        end: toClock(slot.to),
        chairs: chairCell(slot, content, cast),
        noteJa: content.noteJa,
        noteEn: content.noteEn,
        labels: labelsOf(kind, number, content).join('; '),
        sponsor: content.sponsor,
        sponsorEn: content.sponsorEn,
        cancelled: CANCELLED.includes(id) ? '中止' : '',
        talkMinutes: kind.key === 'P' ? POSTER_MINUTES : '',
        descriptionJa: descriptions.get(id)?.ja,
        descriptionEn: descriptions.get(id)?.en,
      });
      sheets.talks.push(...talkRows(id, slot, content, cast));
    }
    sheets.people.push(...cast.appearing().map(({ ja, kana, en }) => ({ nameJa: ja, nameKana: kana, nameEn: en })));
  }
  numberRepeats(sheets.talks);
  numberBoards(sheets);
  return sheets;
}
