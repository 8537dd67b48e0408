import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectFavorite } from '../../store/folder/stars.js';
import { selectTagPickerTarget, tagPickerClosed } from '../../store/tagPicker.js';
import { TagPicker } from './TagPicker.js';

/** The picker that a star's toast opens. It stands above the screens, since a list reuses the row that was tapped. */
export function TagPickerHost() {
  const dispatch = useDispatch();
  const target = useSelector(selectTagPickerTarget);
  const favorite = useSelector((state) => target && selectFavorite(state, target.type, target.id));
  // Another device may take the star away. The picker must not come back with it.
  useEffect(() => {
    if (target && !favorite) dispatch(tagPickerClosed());
  }, [dispatch, target, favorite]);
  return favorite ? <TagPicker favorite={favorite} onClose={() => dispatch(tagPickerClosed())} /> : null;
}
