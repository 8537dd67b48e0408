import { starAll } from '@congress/core/folder/starAll.js';
import { listTags } from '@congress/core/folder/views.js';
import { i18n } from '../../locales/i18n.js';
import { nextTagColor } from '../../styles/tagColors.js';
import { showToast } from '../toasts.js';
import { editFolder } from './editFolder.js';
import { isSamePlace } from './folderSlice.js';

/** Stars targets, as resolveTarget gives them, under the tag of this name, and offers to undo it. */
export const starAllUnder = (name, targets) => async (dispatch) => {
  let outcome;
  let place;
  const done = await dispatch(
    editFolder((folder) => {
      place = folder;
      outcome = starAll(folder, targets, { name, color: nextTagColor(listTags(folder.tags)) });
      return outcome.changes;
    }),
  );
  if (!done) return;
  const undo = (folder) => (isSamePlace(folder, place) ? outcome.undo(folder) : {});
  const text = i18n.t(outcome.tag ? 'day.person.done' : 'day.person.doneUntagged', { name: outcome.tag?.name });
  dispatch(showToast({ text, action: { label: i18n.t('folder.undo'), run: () => dispatch(editFolder(undo)) } }));
};
