import { KINDS } from '@congress/core/folder/records.js';
import { isUnsent } from '@congress/core/folder/syncDevice.js';
import { listNotes, listTags } from '@congress/core/folder/views.js';
import { createSelector } from '@reduxjs/toolkit';
import { selectFolder } from './folderSlice.js';

const part = (name) => (state) => selectFolder(state)[name];

export const selectTagRecords = part('tags');

export const selectTags = createSelector([selectTagRecords], listTags);

/** Notes that could not be written come first, flagged `isDraft`, in place of their stored versions. */
export const selectNotes = createSelector([part('notes'), part('drafts')], (notes, drafts) => [
  ...Object.values(drafts).map((draft) => ({ ...notes[draft.id], ...draft, overflow: '', isDraft: true })),
  ...listNotes(notes).filter((note) => !drafts[note.id]),
]);

/** The records of which the server lacks something, notes that could not be written among them. */
export const selectUnsentCount = createSelector([selectFolder], (folder) => {
  const unsent = KINDS.flatMap((kind) => Object.values(folder[kind]).filter(isUnsent));
  return new Set([...unsent.map(({ id }) => id), ...Object.keys(folder.drafts)]).size;
});
