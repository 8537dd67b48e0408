import { deleteRecord } from '@congress/core/folder/edits.js';
import { MAX_DRAFT_LENGTH, saveDraft } from '@congress/core/folder/notes.js';
import { selectProgram } from '../program/slice.js';
import { currentTarget, editFolder } from './editFolder.js';
import { draftDropped, draftKept, selectFolder } from './folderSlice.js';
import { updateFolder } from './folderThunks.js';

/**
 * Stores an editor's draft `{id, targetType, targetId, text, baseText}` and says whether that worked. If not, the draft
 * stays in memory and on My Folder, so that the user can leave the editor to make room.
 */
export const saveNote = (draft) => async (dispatch, getState) => {
  const program = selectProgram(getState());
  const target = currentTarget(program, draft.targetType, draft.targetId);
  const change = ({ notes }) => ({ notes: saveDraft(notes, { ...draft, target }) });
  const saved =
    draft.text.length <= MAX_DRAFT_LENGTH &&
    (await dispatch(updateFolder(program.congress.id, change)).catch(() => false));
  dispatch(saved ? draftDropped(draft.id) : draftKept(draft));
  return saved;
};

export const deleteNote = (id) => async (dispatch, getState) => {
  const done = await dispatch(
    editFolder(({ notes }) => ({ notes: notes[id] ? [{ ...deleteRecord(notes[id]), overflow: '' }] : [] })),
  );
  if (!done) return false;
  dispatch(draftDropped(id));
  // There may be room for these now.
  for (const draft of Object.values(selectFolder(getState()).drafts)) dispatch(saveNote(draft));
  return true;
};
