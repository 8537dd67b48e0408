import { SAMPLE_CONGRESS_ID } from '@congress/core/program/edition.js';

const MOST_REMOVED_UNASKED = 1 / 5;

const idsOf = (records) => records.map((record) => record.id);
const KINDS = {
  sessions: (content) => idsOf(content.sessions),
  talks: (content) => idsOf(content.talks),
  abstracts: (content) => idsOf(content.talks.filter((talk) => talk.hasAbstract)),
};

/** `{before, after, removed}` for sessions, talks and abstracts. */
export function countRecords(before, after) {
  const count = (list) => {
    const [was, is] = [before ? list(before) : [], new Set(list(after))];
    return { before: was.length, after: is.size, removed: was.filter((id) => !is.has(id)).length };
  };
  return Object.fromEntries(Object.entries(KINDS).map(([kind, list]) => [kind, count(list)]));
}

/** Signs that the wrong workbook was imported, each `{code, message}`. With any, publishing needs a person's yes. */
export function findConcerns(before, after) {
  if (!before || before.congress.id === SAMPLE_CONGRESS_ID) return [];
  if (before.congress.id !== after.congress.id) {
    const message =
      `This replaces congress "${before.congress.id}" with "${after.congress.id}". ` +
      "Attendees' folders and unlocked abstracts do not carry over.";
    return [{ code: 'replaces_congress', message }];
  }
  return Object.entries(countRecords(before, after))
    .filter(([, count]) => count.removed > count.before * MOST_REMOVED_UNASKED)
    .map(([kind, count]) => ({
      code: `removes_${kind}`,
      message: `This removes ${count.removed} of the ${count.before} published ${kind}.`,
    }));
}
