import { deleteRecord } from '@congress/core/folder/edits.js';
import { MAX_DRAFT_LENGTH, saveDraft } from '@congress/core/folder/notes.js';
import { selectCongressId, selectProgram } from '../program/slice.js';
import { currentTarget, editFolder } from './editFolder.js';
import { draftDropped, draftKept, placeOf, selectAllDrafts, selectFolder } from './folderSlice.js';
import { updateFolderAt } from './folderThunks.js';

/**
 * Stores an editor's draft `{id, targetType, targetId, text, baseText, place}` in the folder that it was typed in, and
 * says whether that worked. If not, the draft stays in memory and on My Folder, so that the user can leave the editor
 * to make room.
 */
export const saveNote = (typed) => async (dispatch, getState) => {
  const { place = placeOf(selectFolder(getState())), ...draft } = typed;
  const isOpen = place.congressId === selectCongressId(getState());
  const target = isOpen ? currentTarget(selectProgram(getState()), draft.targetType, draft.targetId) : null;
  const change = ({ notes }) => ({ notes: saveDraft(notes, { ...draft, target }) });
  const saved =
    draft.text.length <= MAX_DRAFT_LENGTH && (await dispatch(updateFolderAt(place, change)).catch(() => false));
  dispatch((saved ? draftDropped : draftKept)({ ...draft, place }));
  return saved;
};

/** For when there may be room again. */
export const retryDrafts = () => (dispatch, getState) =>
  Promise.all(selectAllDrafts(getState()).map((draft) => dispatch(saveNote(draft))));

export const deleteNote = (id) => async (dispatch, getState) => {
  const done = await dispatch(
    editFolder(({ notes }) => ({ notes: notes[id] ? [{ ...deleteRecord(notes[id]), overflow: '' }] : [] })),
  );
  if (!done) return false;
  dispatch(draftDropped({ id, place: placeOf(selectFolder(getState())) }));
  dispatch(retryDrafts());
  return true;
};
