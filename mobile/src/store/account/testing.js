import { selectFolder } from '../folder/folderSlice.js';
import { loadWholeFolder } from '../folder/folderThunks.js';
import { signIn } from './joining.js';
import { syncNow } from './sync.js';

const liveTexts = (notes) => notes.flatMap((note) => (note.deleted ? [] : note.text)).sort();

export const noteDraft = (id, text, baseText = '') => ({ id, targetType: 'none', targetId: null, text, baseText });

/** Signs in and waits for the first sync. `server` is a stand-in. */
export async function signInAs(store, server, email) {
  await server.handle({ method: 'POST', url: '/auth/otp/request', body: { email } });
  await store.dispatch(signIn(email, server.mailedCode(email)));
  await store.dispatch(syncNow());
}

export async function textsShown(store) {
  await store.dispatch(loadWholeFolder());
  return liveTexts(Object.values(selectFolder(store.getState()).notes));
}

export async function textsOnServer(server, email) {
  const headers = { authorization: `Bearer ${server.issueToken(email)}` };
  return liveTexts((await server.handle({ method: 'POST', url: '/sync', body: {}, headers })).body.changes.notes);
}
