import { resolveTarget } from './lookups.js';

/**
 * Everything a person does, in time order: targets as `resolveTarget` gives them, each with a `role` of 'chair',
 * 'speaker' or 'coauthor'. A chair's `title` is the role written in the workbook, if any.
 */
export function appearancesOf(program, personId) {
  const found = [];
  for (const session of program.sessions) {
    const seat = session.chairIds.indexOf(personId);
    if (seat !== -1) {
      found.push({
        ...resolveTarget(program, 'session', session.id),
        role: 'chair',
        title: session.chairDetails[seat]?.role ?? '',
      });
    }
    for (const talk of session.talkIds.map(program.talk)) {
      const speaks = talk.speakerIds.includes(personId);
      if (speaks || talk.authorIds.includes(personId)) {
        found.push({ ...resolveTarget(program, 'talk', talk.id), role: speaks ? 'speaker' : 'coauthor' });
      }
    }
  }
  return found.sort((a, b) => Date.parse(a.start) - Date.parse(b.start));
}
