import { editionOf } from '../../program/edition.js';
import { applyEdit, findAbstract } from '../../publishing/applyEdit.js';
import { changedMeanwhile } from '../../publishing/conflicts.js';
import { editRequestSchema } from '../../publishing/editSchema.js';
import { EditRefusal } from '../../publishing/refusal.js';
import { ok, refuse } from './replies.js';
import { taking } from './signIn.js';

/** The routes of same-day edits. */
export function createEdits(state, { signedIn, postNotice }) {
  const kept = new Map();
  const receipts = new Map();

  function publish({ input: { edit, basedOn, notice, requestId }, ...request }) {
    if (receipts.has(requestId)) return ok(receipts.get(requestId));
    const { version, publishedAt } = state.snapshot;
    const now = { content: state.snapshot, abstracts: state.abstracts };
    const seen = kept.set(publishedAt, now).get(basedOn.publishedAt);
    if (!seen || changedMeanwhile(seen, now, edit)) return refuse(409, 'changed_meanwhile');
    const { content, abstracts } = applyEdit(now, edit);
    const time = new Date(Math.max(Date.now(), Date.parse(publishedAt) + 1));
    Object.assign(state, {
      abstracts,
      snapshot: { ...content, version: version + 1, publishedAt: time.toISOString() },
    });
    if (notice) postNotice({ ...request, body: notice });
    if (requestId) receipts.set(requestId, editionOf(state.snapshot));
    return ok(editionOf(state.snapshot));
  }

  function publishOrRefuse(request) {
    try {
      return publish(request);
    } catch (error) {
      if (error instanceof EditRefusal) return refuse(422, error.code);
      throw error;
    }
  }

  function showAbstract({ params }) {
    const { version, publishedAt, talks } = state.snapshot;
    if (!talks.some(({ id }) => id === params.talkId)) return refuse(404, 'not_found');
    const { bodyJa = '', bodyEn = '' } = findAbstract(state.abstracts, params.talkId) ?? {};
    return ok({ version, publishedAt, bodyJa, bodyEn });
  }

  return {
    'POST /admin/program/edits': signedIn(taking(editRequestSchema, publishOrRefuse), ['staff']),
    'GET /admin/program/abstracts/:talkId': signedIn(showAbstract, ['staff']),
  };
}
