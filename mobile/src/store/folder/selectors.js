import { listFavorites, listNotes, listTags } from '@congress/core/folder/views.js';
import { createSelector } from '@reduxjs/toolkit';
import { selectProgram } from '../program/slice.js';
import { selectFolder } from './folderSlice.js';

const part = (name) => (state) => selectFolder(state)[name];

export const selectTagRecords = part('tags');

export const selectTags = createSelector([selectTagRecords], listTags);

export const selectFavoriteEntries = createSelector(
  [selectProgram, part('favorites'), selectTagRecords],
  (program, favorites, tags) => listFavorites(program, { favorites, tags }),
);

/** Notes that could not be written come first, flagged `isDraft`, in place of their stored versions. */
export const selectNotes = createSelector([part('notes'), part('drafts')], (notes, drafts) => [
  ...Object.values(drafts).map((draft) => ({ ...notes[draft.id], ...draft, isDraft: true })),
  ...listNotes(notes).filter((note) => !drafts[note.id]),
]);
