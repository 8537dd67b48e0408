// How same-day edits stand to each other, and to a draft that does not know of them.
import { delayedWith, findAbstract, findItem, isAlike, LIST_OF, touched, touchesAbstract } from './applyEdit.js';

/** All that an edit was decided on. A talk's times are left out: they move with its session, which is another item. */
function groundsOf({ content, abstracts }, edit) {
  const record = findItem(content, edit);
  if (!record) return undefined;
  const moves = edit.kind === 'delay' ? delayedWith(content, record, edit) : [];
  return [
    content.congress.id,
    Object.entries(edit.type === 'talk' ? { ...record, start: null, end: null } : record).sort(),
    moves.map(({ id, start, end }) => [id, start, end]),
    edit.type === 'talk' && findAbstract(abstracts, edit.id),
  ];
}

/** Whether the item of an edit made on the program `seen` is otherwise in the program `now`. */
export const changedMeanwhile = (seen, now, edit) => !isAlike(groundsOf(seen, edit), groundsOf(now, edit));

const EDITED_FIELDS = {
  session: ['start', 'end', 'roomIds', 'chairIds', 'cancelled', 'titleJa', 'titleEn'],
  talk: ['start', 'end', 'speakerIds', 'withdrawn', 'titleJa', 'titleEn'],
  abstract: ['bodyJa', 'bodyEn'],
};

/** Gives `valueAt({type, id, field})`, which is undefined if the program has no such session or talk. */
function openValues({ content, abstracts }) {
  const byId = (type) => new Map(content[LIST_OF[type]].map((record) => [record.id, record]));
  const records = { session: byId('session'), talk: byId('talk') };
  const texts = new Map(abstracts.map((abstract) => [abstract.talkId, abstract]));
  return ({ type, id, field }) =>
    type === 'abstract' ? records.talk.get(id) && (texts.get(id)?.[field] ?? '') : records[type].get(id)?.[field];
}

/** What an edit set, as `{type, id, field, value}`. */
export function marksOf(before, after, edit) {
  const [was, is] = [openValues(before), openValues(after)];
  const items = Object.keys(LIST_OF).flatMap((type) =>
    touched(before.content, after.content, type).map(({ id }) => ({ type, id })),
  );
  return [...items, ...(touchesAbstract(edit) ? [{ type: 'abstract', id: edit.id }] : [])]
    .flatMap((item) => EDITED_FIELDS[item.type].map((field) => ({ ...item, field })))
    .filter((place) => !isAlike(was(place), is(place)))
    .map((place) => ({ ...place, value: is(place) }));
}

/** Those of `edits`, each with its `marks`, that still hold in the `published` program and would not in `next`. */
export function findUndone(edits, published, next) {
  if (edits.length === 0) return [];
  const [now, then] = [openValues(published), openValues(next)];
  const isLost = (mark) =>
    isAlike(now(mark), mark.value) && then(mark) !== undefined && !isAlike(then(mark), mark.value);
  return edits.filter(({ marks }) => marks.some(isLost));
}
