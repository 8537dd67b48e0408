import { useDispatch } from 'react-redux';
import { useLocale } from '../../hooks/useLocale.js';
import { useStarred } from '../../hooks/useStarred.js';
import { toggleStar } from '../../store/folder/toggleStar.js';
import { IconButton } from '../common/IconButton.js';

/** Stars or un-stars a session or a talk. `name` tells a screen reader which. It goes beside a button, never in one. */
export function StarButton({ type, id, name }) {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const starred = useStarred(type, id);
  return (
    <IconButton
      testID={`star-${type}-${id}`}
      icon={starred ? 'star' : 'star-outline'}
      tone={starred ? 'star' : 'outline'}
      label={`${t(starred ? 'folder.removeFavorite' : 'program.star.add')}: ${name}`}
      onPress={() => dispatch(toggleStar(type, id))}
    />
  );
}
