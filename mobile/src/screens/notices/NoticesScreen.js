import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/common/Button.js';
import { Pill } from '../../components/common/Pill.js';
import { Screen } from '../../components/common/Screen.js';
import { ScrollPage } from '../../components/common/ScrollPage.js';
import { View } from '../../components/common/views.js';
import { NoticeBoard } from '../../components/notices/NoticeBoard.js';
import { NoticeCard } from '../../components/notices/NoticeCard.js';
import { useLocale } from '../../hooks/useLocale.js';
import { selectUnread, selectVisibleNotices } from '../../store/notices/selectors.js';
import { markRead } from '../../store/notices/thunks.js';

function AllNotices({ notices }) {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const [organizersOnly, setOrganizersOnly] = useState(false);
  const listed = useMemo(
    () => notices.filter(({ senderType }) => !organizersOnly || senderType === 'organizer'),
    [notices, organizersOnly],
  );
  const unread = useSelector(selectUnread);

  // Always there, so that the list does not move when the last notice is read.
  const controls = (release) =>
    notices.length > 0 && (
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Pill
          label={t('notices.organizersOnly')}
          selected={organizersOnly}
          onPress={() => {
            release();
            setOrganizersOnly(!organizersOnly);
          }}
        />
        <Button
          compact
          kind="plain"
          icon="checkmark-done"
          label={t('notices.markAllRead')}
          disabled={unread.length === 0}
          onPress={() => dispatch(markRead(...unread))}
        />
      </View>
    );
  return <NoticeBoard title={t('notices.title')} notices={listed} controls={controls} />;
}

/** All notices or, coming from a banner or a search result, the one of `id` in full. */
export function NoticesScreen({ route, navigation }) {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const notices = useSelector(selectVisibleNotices);
  const found = notices.find((notice) => notice.id === route.params?.id);
  // A correction that arrives while another screen covers this one has not been read.
  useFocusEffect(
    useCallback(() => {
      if (found) dispatch(markRead(found));
    }, [dispatch, found]),
  );

  if (!found) return <AllNotices notices={notices} />;
  return (
    <Screen title={t('notices.title')}>
      <ScrollPage>
        <NoticeCard notice={found} startsOpen />
        <Button kind="plain" label={t('notices.showAll')} onPress={() => navigation.replaceParams({})} />
      </ScrollPage>
    </Screen>
  );
}
