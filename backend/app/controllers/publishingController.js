import { previewPublish } from '../services/program/preview.js';
import { publish } from '../services/program/publishing.js';

export async function previewProgram(request) {
  const { hasDraft, congressName, nextVersion, changes, concerns, basis } = await previewPublish(request.server.db);
  return { hasDraft, congressName, nextVersion, changes, concerns, basis };
}

/** With the `basis` of a preview, it publishes what that preview showed or nothing. */
export async function publishProgram({ server: { db }, body }) {
  // A basis would also count as agreeing to the concerns, which only the command may do.
  const harmless = typeof body?.basis === 'string' && (await previewPublish(db)).concerns.length === 0;
  const { edition, password } = await publish(db, { orRepublish: true, confirmed: harmless ? body.basis : undefined });
  // The first publish of a congress makes its password, and this reply is the only place where staff can see it.
  return { ...edition, password };
}
