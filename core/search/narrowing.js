import { filterSessions } from '../program/filters.js';
import { BLOCK, NONE, withPlace } from './masks.js';
import { RECORDS } from './programIndex.js';

/**
 * `within` for `search`: the sessions that Program's `filters` let through, their talks, and the people in either.
 * Undefined if no filter is set.
 */
export function narrowing(program, filters) {
  if (Object.values(filters).every((chosen) => chosen.length === 0)) return undefined;
  const sessions = filterSessions(program, filters);
  const talks = sessions.flatMap((session) => session.talkIds.map(program.talk));
  const personIds = [
    ...sessions.flatMap((session) => session.chairIds),
    ...talks.flatMap((talk) => [...talk.authorIds, ...talk.speakerIds]),
  ];
  const setOf = (type, kept) => {
    const wanted = new Set(kept);
    const records = RECORDS[type](program);
    const blocks = Math.ceil(records.length / BLOCK);
    return records.reduce((set, record, place) => (wanted.has(record) ? withPlace(set, blocks, place) : set), NONE);
  };
  return {
    session: setOf('session', sessions),
    talk: setOf('talk', talks),
    person: setOf('person', personIds.map(program.person)),
  };
}
