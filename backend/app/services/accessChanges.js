// Every decision that takes access away is also noted here, so that a restore can make it again. Comparing the two
// databases would not do: what one lacks may have been ended, or may never have been there.

const store = (trx, change) =>
  trx
    .insertInto('accessChanges')
    .values(change)
    .onConflict((conflict) => conflict.columns(['kind', 'subject']).doUpdateSet(change))
    .execute();

/** `kind` is one of those in backup/carryOver.js. Only the latest change of a subject is kept. */
export const noteAccessChange = (trx, kind, subject, value = null) =>
  store(trx, { kind, subject, value: JSON.stringify(value), madeAt: Date.now() });

export const readAccessChanges = (trx) => trx.selectFrom('accessChanges').selectAll().execute();

/** Adds those of another database's changes that this one does not know, and gives them with `value` parsed. */
export async function adoptAccessChanges(trx, changes) {
  const nameOf = ({ kind, subject }) => `${kind} ${subject}`;
  const known = new Map((await readAccessChanges(trx)).map((change) => [nameOf(change), change.madeAt]));
  const later = changes.filter((change) => change.madeAt > (known.get(nameOf(change)) ?? -1));
  for (const change of later) await store(trx, change);
  return later.map((change) => ({ ...change, value: JSON.parse(change.value) }));
}
