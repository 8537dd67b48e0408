import { staffCalls } from '../../api/staff.js';
import { refreshNotices } from '../notices/thunks.js';
import { selectSnapshot } from '../program/slice.js';
import { checkForUpdate } from '../program/update.js';
import { ask, writeOnce } from './calls.js';
import { rememberPassword } from './passwords.js';

/** Of the draft, or of a rollback to `version`. */
export const loadPreview = (version) => ask(staffCalls.preview, { params: { version } });

export const discardDraft = (id) => ask(staffCalls.discardDraft, { params: { id } });

export const loadVersions = () => ask(staffCalls.versions);

export const loadVersion = (version) => ask(staffCalls.version(version));

export const loadAbstract = (talkId) => ask(staffCalls.abstract(talkId));

/** A check that was already under way may have been answered before the write. */
const catchUpTo = (version) => async (dispatch, getState) => {
  await dispatch(checkForUpdate());
  if (selectSnapshot(getState()).version < version) await dispatch(checkForUpdate());
};

/** Publishes what the preview showed, with a yes to its concerns: the draft, or else `version` anew. */
export const publishPreview = (preview, version) => async (dispatch) => {
  const fields = { basis: preview.basis, confirmed: preview.concerns.length > 0, version };
  const published = await dispatch(writeOnce(version ? staffCalls.rollback : staffCalls.publish, fields));
  if (published.password) dispatch(rememberPassword({ ...preview, password: published.password }));
  dispatch(catchUpTo(published.version));
  return published;
};

/** `fields` are `{edit, basedOn, notice}`. Whether it is published or overtaken, the device then has the latest program. */
export const publishEdit = (fields) => async (dispatch) => {
  try {
    const published = await dispatch(writeOnce(staffCalls.edit, fields));
    await dispatch(catchUpTo(published.version));
    if (fields.notice) dispatch(refreshNotices());
    return published;
  } catch (error) {
    if (error.code === 'changed_meanwhile') await dispatch(checkForUpdate());
    throw error;
  }
};
