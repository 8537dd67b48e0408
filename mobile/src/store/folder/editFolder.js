import { describeTarget } from '@congress/core/folder/records.js';
import { resolveTarget } from '@congress/core/program/lookups.js';
import { i18n } from '../../locales/i18n.js';
import { problemText } from '../problems.js';
import { selectProgram } from '../program/slice.js';
import { showToast } from '../toasts.js';
import { updateFolder } from './folderThunks.js';

/** What a record should remember of its session or talk, or null if the program has no such item. */
export function currentTarget(program, targetType, targetId) {
  const live = ['session', 'talk'].includes(targetType) && resolveTarget(program, targetType, targetId);
  return live ? describeTarget(live) : null;
}

/** `updateFolder` for something that the user did: `change(folder, program)`. Says so, and gives false, if it fails. */
export const editFolder = (change) => async (dispatch, getState) => {
  const congressId = selectProgram(getState()).congress.id;
  try {
    return await dispatch(updateFolder(congressId, (folder) => change(folder, selectProgram(getState()))));
  } catch (error) {
    dispatch(showToast({ text: i18n.t(problemText(error)), tone: 'danger' }));
    return false;
  }
};
