import { isCancelled, openProgram, resolveTarget } from '../program/lookups.js';
import { collide, isPosterSession, spanOf } from '../schedule/overlap.js';
import { localized } from '../text/localized.js';
import { formatSpan } from '../time/clock.js';
import { touched } from './applyEdit.js';
import { itemName } from './editWords.js';

/** What each room and each chair or speaker is booked for, as resolved targets. */
function listBookings(program) {
  const holders = new Map();
  function book(kind, ids, type, { id }) {
    const target = resolveTarget(program, type, id);
    for (const holder of isCancelled(target) ? [] : ids) {
      const key = `${kind} ${holder}`;
      if (!holders.has(key)) holders.set(key, { kind, holder: program[kind](holder), targets: [] });
      holders.get(key).targets.push({ ...target, ...spanOf(target), use: target.session });
    }
  }
  for (const session of program.sessions) {
    book('room', session.roomIds, 'session', session);
    book('person', session.chairIds, 'session', session);
  }
  for (const talk of program.talks) book('person', talk.speakerIds, 'talk', talk);
  return [...holders.values()];
}

/** The double bookings that involve one of `sessionIds`, by holder and pair of sessions. */
function findClashes(content, sessionIds) {
  const program = openProgram(content);
  const isPoster = ({ session }) => isPosterSession(session, program.category(session.categoryId));
  const clashes = new Map();
  for (const { kind, holder, targets } of listBookings(program)) {
    for (const one of targets.filter(({ session }) => sessionIds.has(session.id))) {
      for (const other of targets) {
        if (!collide(one, other)) continue;
        // Poster sessions may share their hall.
        if (kind === 'room' && isPoster(one) && isPoster(other)) continue;
        const key = JSON.stringify([kind, holder.id, [one.session.id, other.session.id].sort()]);
        if (!clashes.has(key)) clashes.set(key, { kind, holder, pair: [one, other] });
      }
    }
  }
  return clashes;
}

function inWords({ kind, holder, pair }) {
  const name = (language) => localized(holder, 'name', language);
  const span = ({ start, end }) => formatSpan(start, end);
  return {
    kind,
    en: `${name('en')} is booked twice: ${pair.map((one) => `"${itemName(one.record, 'en')}" (${span(one)})`).join(' and ')}.`,
    ja: `${name('ja')}：${pair.map((one) => `「${itemName(one.record, 'ja')}」（${span(one)}）`).join('と')}が重なります。`,
  };
}

/** `{kind, en, ja}` for each double booking of a room or a person that `after`, an edit of `before`, adds. */
export function findNewClashes(before, after) {
  const sessionIds = new Set([
    ...touched(before, after, 'session').map(({ id }) => id),
    ...touched(before, after, 'talk').map(({ sessionId }) => sessionId),
  ]);
  const earlier = findClashes(before, sessionIds);
  return [...findClashes(after, sessionIds)].filter(([key]) => !earlier.has(key)).map(([, clash]) => inWords(clash));
}
