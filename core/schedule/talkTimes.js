// When each talk is given. Most programs print no times for talks, so they are estimated.
import { perProgram, resolveTarget } from '../program/lookups.js';
import { clockOf, formatSpan, MINUTE, offsetOf, writeTime } from '../time/clock.js';
import { isPosterSession } from './overlap.js';

// Nobody speaks for less. So many items in so little time are on display, not given in turn.
const SHORTEST_SHARE = 2 * MINUTE;

/** A poster session's talks hang side by side, unless `talkMinutes` says that they are presented in turn. */
const showsPosters = (program, session, talks) =>
  !session.talkMinutes &&
  (talks.some((talk) => talk.board) || isPosterSession(session, program.category(session.categoryId)));

/** Runs of talks that share the time up to the next printed start: each begins at a talk with a start, or with none. */
function runsOf(talks) {
  const runs = [];
  for (const talk of talks) {
    if (talk.start || runs.length === 0) runs.push([talk]);
    else runs[runs.length - 1].push(talk);
  }
  return runs;
}

function estimateRun(session, run, until, times) {
  const [first] = run;
  // A talk with only a start shares its time with those after it.
  const sharing = first.start && first.end ? run.slice(1) : run;
  if (sharing.every((talk) => talk.start)) return;
  const from = Date.parse(first.start ? (first.end ?? first.start) : session.start);
  const share = (Date.parse(until) - from) / sharing.length;
  if (share < (session.talkMinutes ? MINUTE : SHORTEST_SHARE)) return;
  const length = Math.min(share, (session.talkMinutes ?? Infinity) * MINUTE);
  const timeAt = (turn) => writeTime(from + Math.round((turn * length) / MINUTE) * MINUTE, offsetOf(session.start));
  // Chairs move on when a talk is withdrawn, and an estimate that is early misses nothing.
  sharing
    .filter((talk) => talk.start || !talk.withdrawn)
    .forEach((talk, turn) =>
      times.set(talk.id, { start: timeAt(turn), end: timeAt(turn + 1), estimated: !talk.start }),
    );
}

function timesOf(program, session) {
  const talks = session.talkIds.map(program.talk);
  const times = new Map();
  for (const talk of talks.filter(({ start }) => start)) {
    const { start, end } = resolveTarget(program, 'talk', talk.id);
    times.set(talk.id, { start, end, estimated: false });
  }
  if (times.size < talks.length && !showsPosters(program, session, talks)) {
    const runs = runsOf(talks);
    runs.forEach((run, index) => estimateRun(session, run, runs[index + 1]?.[0].start ?? session.end, times));
  }
  return times;
}

const knownTimes = perProgram(() => new Map());

/**
 * `{start, end, estimated}` of a talk: its printed times, or else an estimate from its session's `talkMinutes` or an even
 * share. Undefined for a poster that hangs for the whole session, and for a withdrawn talk with no printed time.
 * Whatever shows an estimate must mark it as one.
 */
export function talkTime(program, talk) {
  const known = knownTimes(program);
  if (!known.has(talk.sessionId)) known.set(talk.sessionId, timesOf(program, program.session(talk.sessionId)));
  return known.get(talk.sessionId).get(talk.id);
}

const ABOUT = { ja: (clock) => `${clock}頃`, en: (clock) => `about ${clock}` };

/** '13:40頃' or 'about 13:40' for an estimate, and '13:40' for a printed time. */
export function formatStart({ start, estimated }, language) {
  return estimated ? ABOUT[language](clockOf(start)) : clockOf(start);
}

/** As formatStart for an estimate, whose end would claim too much, and '13:40–13:55' for a printed time. */
export const formatTime = (time, language) =>
  time.estimated ? formatStart(time, language) : formatSpan(time.start, time.end);
