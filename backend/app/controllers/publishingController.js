import { editRequestSchema } from '@congress/core/publishing/editSchema.js';
import { publishRequestSchema, rollbackRequestSchema, versionNumber } from '@congress/core/publishing/schema.js';
import { parseInput } from '../errors.js';
import { refusal } from '../middleware/errorReplies.js';
import { sendJob } from '../middleware/jobReplies.js';
import { listVersions, versionIn } from '../services/program/history.js';
import { publishEdit, readAbstractText } from '../services/program/sameDayEdits.js';

export const showPreview = (request, reply) =>
  sendJob(request, reply, 'preview', { version: parseInput(versionNumber.optional(), request.query.version) });

const publishWith = (schema) => (request, reply) =>
  sendJob(request, reply, 'publish', parseInput(schema, request.body ?? {}));

export const publishDraft = publishWith(publishRequestSchema);

export const rollBack = publishWith(rollbackRequestSchema);

export const showVersions = async ({ server, language }) => ({
  versions: (await listVersions(server.db)).map(versionIn(language)),
});

export const showVersionChanges = (request, reply) =>
  sendJob(request, reply, 'versionChanges', { version: parseInput(versionNumber, request.params.version) });

export const edit = async ({ server, account, body }) =>
  publishEdit(server.db, account, parseInput(editRequestSchema, body));

export async function showAbstractText({ server, params }) {
  const text = await readAbstractText(server.db, params.talkId);
  if (!text) throw refusal(404);
  return text;
}
