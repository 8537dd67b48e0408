import { publishRequestSchema } from '@congress/core/publishing/schema.js';
import { parseInput } from '../errors.js';
import { previewPublish } from '../services/program/preview.js';
import { publish } from '../services/program/publishing.js';

export async function previewProgram(request) {
  const { hasDraft, congressName, nextVersion, changes, concerns, basis } = await previewPublish(request.server.db);
  return { hasDraft, congressName, nextVersion, changes, concerns, basis };
}

export async function publishProgram({ server: { db }, body }) {
  const { edition, password } = await publish(db, {
    orRepublish: true,
    ...parseInput(publishRequestSchema, body ?? {}),
  });
  return { ...edition, password };
}
