import { v4 as randomId } from 'uuid';
import { syncRequestSchema } from '../../folder/schema.js';
import { answerSync, countRecords, MAX_RECORDS_PER_REQUEST } from '../../folder/syncServer.js';
import { countChanges, diffPrograms } from '../../program/diff.js';
import { editionOf } from '../../program/edition.js';
import { createMemoryFolders } from '../memoryFolderStore.js';
import { createEdits } from './edits.js';
import { createNotices } from './notices.js';
import { ok, refuse } from './replies.js';
import { createSignIn, taking } from './signIn.js';

function createSync(state) {
  const folders = new Map();
  let lastSync = Promise.resolve();

  async function sync({ account, input }) {
    if (countRecords(input.changes) > MAX_RECORDS_PER_REQUEST) return refuse(413, 'too_many_records');
    const congressId = input.congressId ?? state.snapshot?.congress.id;
    if (!congressId) return refuse(404, 'no_program');
    if (!folders.has(account.id)) folders.set(account.id, createMemoryFolders());
    return ok(await answerSync(folders.get(account.id).open(congressId), input, Date.now()));
  }
  return taking(syncRequestSchema, (request) => (lastSync = lastSync.then(() => sync(request))));
}

function createPublishing(state) {
  let draft;
  const receipts = new Map();
  const basis = () => `${Boolean(draft)} ${state.snapshot.version}`;
  const whenPublished = (handler) => (request) => (state.snapshot ? handler(request) : refuse(404, 'no_program'));
  return {
    setDraft: (snapshot, concerns = []) => void (draft = { snapshot, concerns }),
    preview: whenPublished(() => {
      const next = draft?.snapshot ?? state.snapshot;
      const { sessions, talks } = diffPrograms(state.snapshot, next);
      return ok({
        hasDraft: Boolean(draft),
        congressName: next.congress.nameJa,
        nextVersion: state.snapshot.version + 1,
        changes: { sessions: countChanges(sessions), talks: countChanges(talks) },
        concerns: draft?.concerns ?? [],
        basis: basis(),
      });
    }),
    publish: whenPublished(({ body }) => {
      if (receipts.has(body?.requestId)) return ok(receipts.get(body.requestId));
      if (draft?.concerns.length > 0) return refuse(409, 'needs_confirmation');
      if (body?.basis && body.basis !== basis()) return refuse(409, 'changed_meanwhile');
      const { version, publishedAt } = state.snapshot;
      const time = new Date(Math.max(Date.now(), Date.parse(publishedAt) + 1));
      state.snapshot = {
        ...(draft?.snapshot ?? state.snapshot),
        version: version + 1,
        publishedAt: time.toISOString(),
      };
      draft = undefined;
      if (body?.requestId) receipts.set(body.requestId, editionOf(state.snapshot));
      return ok(editionOf(state.snapshot));
    }),
  };
}

export function createAccounts(state) {
  const epoch = randomId();
  const { signedIn, routes, controls } = createSignIn({ onErase: (account) => notices.withdrawBoothNotices(account) });
  const notices = createNotices({ signedIn, epoch, congressId: () => state.snapshot?.congress.id ?? '' });
  const { preview, publish, setDraft } = createPublishing(state);
  return {
    routes: {
      ...routes,
      ...notices.routes,
      ...createEdits(state, { signedIn, postNotice: notices.routes['POST /notices'] }),
      'POST /sync': signedIn(createSync(state)),
      'GET /admin/program/preview': signedIn(preview, ['staff']),
      'POST /admin/program/bump': signedIn(publish, ['staff']),
    },
    controls: { ...controls, setDraft },
  };
}
