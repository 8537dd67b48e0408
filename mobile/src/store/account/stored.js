import { FIRST_SHELF } from '@congress/core/folder/records.js';
import { readValue } from '../../platform/keyValue.js';

export const SESSION_KEY = 'account/session';

/** One stored value, so that who is signed in and whose folder is shown change in a single write. */
export const NO_SESSION = {
  account: null,
  /** The email of an account whose token the server has stopped taking. */
  expired: null,
  /** The email of the account whose folder is shown, or null for the folder that is nobody's. */
  owner: null,
  /** The owner of the first shelf, in the same way. */
  firstOwner: null,
  /** Whether the user has answered the question about adding nobody's folder to the account. */
  asked: false,
  /** What a sign-out still has to do with a folder: see leaving.js. */
  leaving: null,
  cursors: {},
  lastSyncAt: null,
};

export const shelfOf = ({ firstOwner }, owner) =>
  owner === firstOwner ? FIRST_SHELF : `${FIRST_SHELF}-${encodeURIComponent(owner ?? 'nobody')}`;

export const shownShelf = (session) => shelfOf(session, session.owner);

/**
 * Release 1.2.1 had one folder, on the first shelf, and its `owner` was whoever had synced it last. It is still theirs
 * if they never signed out. After a sign-out anyone may have written in it, so it is nobody's. No record has to move.
 */
function upgrade({ syncing, owner, ...session }) {
  const isOwned = syncing || (owner && owner === session.expired);
  const firstOwner = isOwned ? owner : null;
  return { ...session, firstOwner, owner: session.account?.email ?? firstOwner };
}

export async function readSession() {
  const stored = (await readValue(SESSION_KEY)) ?? {};
  return { ...NO_SESSION, ...('syncing' in stored ? upgrade(stored) : stored) };
}
