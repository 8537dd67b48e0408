import { deleteRecord } from '@congress/core/folder/edits.js';
import { MAX_DRAFT_LENGTH, saveDraft } from '@congress/core/folder/notes.js';
import { selectCongressId, selectProgram } from '../program/slice.js';
import { currentTarget, editFolder } from './editFolder.js';
import { draftDropped, draftKept, selectFolder } from './folderSlice.js';
import { updateClosedFolder, updateFolder } from './folderThunks.js';

/**
 * Stores an editor's draft `{id, targetType, targetId, text, baseText}` in the folder of the congress that it was typed
 * in, and says whether that worked. If not, the draft stays in memory and on My Folder, so that the user can leave the
 * editor to make room.
 */
export const saveNote = (draft, typedIn) => async (dispatch, getState) => {
  const congressId = typedIn ?? selectCongressId(getState());
  const isOpen = () => congressId === selectCongressId(getState());
  const target = isOpen() ? currentTarget(selectProgram(getState()), draft.targetType, draft.targetId) : null;
  const change = ({ notes }) => ({ notes: saveDraft(notes, { ...draft, target }) });
  const store = async () => {
    if (!(await dispatch(updateFolder(congressId, change)))) await dispatch(updateClosedFolder(congressId, change));
    return true;
  };
  const saved = draft.text.length <= MAX_DRAFT_LENGTH && (await store().catch(() => false));
  if (isOpen()) dispatch(saved ? draftDropped(draft.id) : draftKept(draft));
  return saved;
};

/** For when there may be room again. */
export const retryDrafts = () => (dispatch, getState) => {
  for (const draft of Object.values(selectFolder(getState()).drafts)) dispatch(saveNote(draft));
};

export const deleteNote = (id) => async (dispatch) => {
  const done = await dispatch(
    editFolder(({ notes }) => ({ notes: notes[id] ? [{ ...deleteRecord(notes[id]), overflow: '' }] : [] })),
  );
  if (!done) return false;
  dispatch(draftDropped(id));
  dispatch(retryDrafts());
  return true;
};
