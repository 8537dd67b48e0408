import { dayOf } from '../time/clock.js';

const byId = (records) => new Map(records.map((record) => [record.id, record]));

function once(compute) {
  let value;
  return () => (value ??= compute());
}

/** Computes something from a program the first time it is asked for, and keeps it as long as that program lives. */
export function perProgram(compute) {
  const cache = new WeakMap();
  return (program) => {
    if (!cache.has(program)) cache.set(program, compute(program));
    return cache.get(program);
  };
}

function sortSessions(sessions, rooms) {
  const keyed = sessions.map((session, row) => ({
    session,
    row,
    start: Date.parse(session.start),
    order: rooms.get(session.roomId)?.order ?? -1,
  }));
  keyed.sort((a, b) => a.start - b.start || a.order - b.order || a.row - b.row);
  return keyed.map((entry) => entry.session);
}

/**
 * The program as screens read it: the snapshot's own fields, with `sessions` sorted by start and then room order,
 * and look-ups by id that give undefined for an unknown one. Only what the timeline needs is built up front.
 */
export function openProgram(snapshot) {
  const rooms = byId(snapshot.rooms);
  const categories = byId(snapshot.categories);
  const labels = byId(snapshot.labels);
  const sessions = sortSessions(snapshot.sessions, rooms);
  const sessionsById = once(() => byId(sessions));
  const talksById = once(() => byId(snapshot.talks));
  const peopleById = once(() => byId(snapshot.people));
  const exhibitorsById = once(() => byId(snapshot.exhibitors));

  return Object.freeze({
    ...snapshot,
    sessions,
    room: (id) => rooms.get(id),
    category: (id) => categories.get(id),
    label: (id) => labels.get(id),
    exhibitor: (id) => exhibitorsById().get(id),
    session: (id) => sessionsById().get(id),
    talk: (id) => talksById().get(id),
    person: (id) => peopleById().get(id),
    sessionsOn: (day) => sessions.filter((session) => dayOf(session.start) === day),
  });
}

/**
 * A session or a talk with when and where it happens, or undefined if the program has none of that id.
 * A talk without times of its own takes its session's. `type` is 'session' or 'talk'.
 */
export function resolveTarget(program, type, id) {
  const talk = type === 'talk' ? program.talk(id) : undefined;
  const session = program.session(type === 'talk' ? talk?.sessionId : id);
  if (!session) return undefined;
  return {
    type,
    id,
    record: talk ?? session,
    session,
    talk,
    start: talk?.start ?? session.start,
    end: talk?.end ?? talkEnd(program, talk, session),
    rooms: session.roomIds.map(program.room),
  };
}

/** Whether a resolved target will not take place: a withdrawn talk, a cancelled session, or a talk of one. */
export const isCancelled = ({ session, talk }) => session.cancelled || Boolean(talk?.withdrawn);

const nextStartsIn = perProgram(() => new Map());

/** For each start among a session's talks, the next one. Kept, since every talk of a long session asks. */
function nextStarts(program, session) {
  const known = nextStartsIn(program);
  if (!known.has(session)) {
    const starts = [...new Set(session.talkIds.map((id) => program.talk(id).start))].filter(Boolean);
    starts.sort((a, b) => Date.parse(a) - Date.parse(b));
    known.set(session, new Map(starts.map((start, index) => [start, starts[index + 1]])));
  }
  return known.get(session);
}

/** A talk with only a start runs until the next one starts. */
function talkEnd(program, talk, session) {
  if (!talk?.start) return session.end;
  const latest = Date.parse(session.end) >= Date.parse(talk.start) ? session.end : talk.start;
  const next = nextStarts(program, session).get(talk.start);
  return next && Date.parse(next) < Date.parse(latest) ? next : latest;
}
