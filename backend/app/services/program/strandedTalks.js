// A talk's times are cells of their own, so it is easy to move a session and forget them. Shifting them here would not
// last: the next import of the same workbook would put them back.
import { openProgram } from '@congress/core/program/lookups.js';
import { clockOf, dayOf, formatSpan } from '@congress/core/time/clock.js';
import { AppError } from '../../errors.js';

const MAX_NAMED = 10;

function liesOutside(program, { sessionId, start, end }) {
  const session = program.session(sessionId);
  return Date.parse(start) < Date.parse(session.start) || Date.parse(end ?? start) > Date.parse(session.end);
}

/** The talks that kept their start, lay inside their session, and no longer do, by that session. */
function findStranded(before, after) {
  const stranded = after.talks.filter((talk) => {
    const was = before.talk(talk.id);
    if (talk.withdrawn || !talk.start || !was?.start || clockOf(was.start) !== clockOf(talk.start)) return false;
    // A talk that was only made longer is as staff typed it, and the importer warns of it.
    return (
      liesOutside(after, {
        ...talk,
        end: was.end && talk.end && clockOf(was.end) === clockOf(talk.end) ? talk.end : null,
      }) && !liesOutside(before, was)
    );
  });
  const bySession = new Map(stranded.map(({ sessionId }) => [after.session(sessionId), []]));
  for (const talk of stranded) bySession.get(after.session(talk.sessionId)).push(talk);
  return [...bySession];
}

function describe([session, talks]) {
  const span = `${dayOf(session.start)} ${formatSpan(session.start, session.end)}`;
  const named = talks.slice(0, MAX_NAMED).map(({ id, start }) => `${id} (${clockOf(start)})`);
  const list = [...named, ...(talks.length > MAX_NAMED ? ['…'] : [])].join(', ');
  return {
    en: `Session "${session.id}" is at ${span}, but these talks keep their old times, outside it: ${list}.`,
    ja: `セッション「${session.id}」は ${span} ですが、次の演題が元の時刻のままで、その時間外です: ${list}。`,
  };
}

const ADVICE = {
  en: 'Change their start and end in the talks sheet too, or empty both. Nothing was imported.',
  ja: '演題シートの開始と終了も変更するか、両方を空欄にしてください。何も取り込んでいません。',
};

/**
 * Refuses the content `after` if it leaves talks of `before`, the same congress as published, behind their session.
 * `startCells` has the place of each talk's start in the workbook, by id.
 */
export function refuseStrandedTalks(before, after, startCells) {
  const stranded = findStranded(openProgram(before), openProgram(after));
  if (stranded.length === 0) return;
  const code = 'talks_left_behind';
  const text = (language) => [...stranded.map(describe), ADVICE].map((line) => line[language]).join('\n');
  const asError = ([session, talks], language) => ({
    code,
    ...startCells?.get(talks[0].id),
    params: { sessionId: session.id, talkIds: talks.map(({ id }) => id) },
    message: `${describe([session, talks])[language]} ${ADVICE[language]}`,
  });
  const details = (language) => ({
    errors: stranded.map((one) => asError(one, language)),
    errorCount: stranded.length,
  });
  throw new AppError(code, { en: text('en'), ja: text('ja') }, { status: 422, details });
}
