import { deleteRecord, editRecord, favoriteId, saveFavorite } from '@congress/core/folder/edits.js';
import { liveTagIds } from '@congress/core/folder/records.js';
import { isUpdated, markedSeen } from '@congress/core/folder/targets.js';
import { i18n } from '../../locales/i18n.js';
import { showToast } from '../toasts.js';
import { removeEventsOf } from './calendar.js';
import { currentTarget, editFolder } from './editFolder.js';

const changeFavorite = (targetType, targetId, change) =>
  editFolder((folder, program) => {
    const changed = change(folder.favorites[favoriteId(targetType, targetId)], folder, program);
    return { favorites: changed ? [changed] : [] };
  });

const isLive = (favorite) => Boolean(favorite) && !favorite.deleted;

/** Starring again brings back the earlier tags, so a slip of the thumb costs nothing. */
export const star = (targetType, targetId) =>
  changeFavorite(targetType, targetId, (previous, { tags }, program) => {
    if (isLive(previous)) return null;
    const tagIds = previous ? liveTagIds(previous, tags) : [];
    const target = currentTarget(program, targetType, targetId) ?? previous?.target;
    return { ...saveFavorite(previous, { targetType, targetId, tagIds, target }), seen: null };
  });

/** `withUndo` is for an item that has no screen left on which to star it again. */
export const unstar =
  (targetType, targetId, { withUndo = false } = {}) =>
  async (dispatch) => {
    const done = await dispatch(
      changeFavorite(targetType, targetId, (favorite) => isLive(favorite) && deleteRecord(favorite)),
    );
    const undo = { label: i18n.t('folder.undo'), run: () => dispatch(star(targetType, targetId)) };
    if (done && withUndo) dispatch(showToast({ text: i18n.t('folder.unstarred'), action: undo }));
    if (done) await dispatch(removeEventsOf(favoriteId(targetType, targetId)));
  };

export const setFavoriteTag = (targetType, targetId, tagId, isOn) =>
  changeFavorite(targetType, targetId, (favorite, { tags }) => {
    if (!isLive(favorite)) return null;
    const others = liveTagIds(favorite, tags).filter((id) => id !== tagId);
    return editRecord(favorite, { tagIds: isOn ? [...others, tagId] : others });
  });

export const markSeen = (targetType, targetId) =>
  changeFavorite(
    targetType,
    targetId,
    (favorite, _, program) => isLive(favorite) && isUpdated(program, favorite) && markedSeen(program, favorite),
  );
