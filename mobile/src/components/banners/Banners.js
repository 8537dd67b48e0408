import { presentTarget } from '@congress/core/folder/targets.js';
import { resolveTarget } from '@congress/core/program/lookups.js';
import { plainText } from '@congress/core/text/markup.js';
import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useIsCramped } from '../../hooks/useIsCramped.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { useInsets } from '../../platform/safeArea.js';
import { selectUnreadUrgent } from '../../store/notices/selectors.js';
import { markRead } from '../../store/notices/thunks.js';
import { readAllStarredChanges, readStarredChange, selectStarredChanges } from '../../store/program/starredChanges.js';
import { View } from '../common/views.js';
import { Banner } from './Banner.js';

const SCREENS = { session: 'Session', talk: 'Talk' };

function UrgentNotice({ notices: [notice, ...others], open }) {
  const { t } = useLocale();
  const dispatch = useDispatch();
  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      heading={t('banners.urgent')}
      title={notice.title}
      more={others.length}
      readLabel={t('banners.readNotice')}
      onOpen={() => open('Notices', { id: notice.id })}
      onRead={() => dispatch(markRead(notice))}
    />
  );
}

function StarredChange({ changes: [change, ...others], open }) {
  const { t, text, when, rooms } = useLocale();
  const dispatch = useDispatch();
  const program = useProgram();
  const shown = presentTarget(program, change.favorite);
  const live = shown.status === 'live' && resolveTarget(program, change.targetType, change.targetId);
  function read() {
    dispatch(readStarredChange(change));
    if (shown.status !== 'removed') open(SCREENS[change.targetType], { id: change.targetId });
  }
  return (
    <Banner
      tone="warning"
      icon="star"
      heading={t(`banners.starred.${live ? change.kind : shown.status}`)}
      title={plainText(text(shown.title, 'title'))}
      detail={live && `${when(live.start, live.end)}  ${rooms(live.rooms)}`}
      more={others.length}
      readLabel={t('banners.readChanges')}
      onOpen={read}
      onRead={() => dispatch(readAllStarredChanges())}
    />
  );
}

/**
 * Unread urgent notices and changes to what the user starred. They stand below the screen of `route`, where they
 * neither move nor cover what she is reading.
 */
export function Banners({ route, navigation }) {
  const dispatch = useDispatch();
  const insets = useInsets();
  const notices = useSelector(selectUnreadUrgent);
  const changes = useSelector(selectStarredChanges);
  const hasRoom = !useIsCramped() || notices.length === 0;

  // Going to an item by any way reads its change.
  const targetType = Object.keys(SCREENS).find((type) => SCREENS[type] === route.name);
  const targetId = route.params?.id;
  useEffect(() => {
    if (targetType) dispatch(readStarredChange({ targetType, targetId }));
  }, [dispatch, targetType, targetId]);

  function open(name, params) {
    if (name !== route.name || params.id !== targetId) navigation.dispatch(StackActions.push(name, params));
  }
  return (
    <View style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
      {changes.length > 0 && hasRoom && <StarredChange changes={changes} open={open} />}
      {notices.length > 0 && <UrgentNotice notices={notices} open={open} />}
    </View>
  );
}
