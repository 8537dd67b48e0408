import { i18n } from '../../locales/i18n.js';
import { tagPickerOpened } from '../tagPicker.js';
import { showToast } from '../toasts.js';
import { star, unstar } from './favorites.js';
import { selectFavorite } from './stars.js';

/** One tap on a row's star. Its toast offers undo, and for a new star the tags. */
export const toggleStar = (type, id) => async (dispatch, getState) => {
  if (selectFavorite(getState(), type, id)) return dispatch(unstar(type, id, { withUndo: true }));
  if (!(await dispatch(star(type, id)))) return undefined;
  const action = [
    { label: i18n.t('program.star.tags'), run: () => dispatch(tagPickerOpened({ type, id })) },
    { label: i18n.t('folder.undo'), run: () => dispatch(unstar(type, id)) },
  ];
  return dispatch(showToast({ text: i18n.t('program.star.added'), action }));
};
