import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/common/Button.js';
import { Screen } from '../../components/common/Screen.js';
import { ScrollPage } from '../../components/common/ScrollPage.js';
import { NoticeBoard } from '../../components/notices/NoticeBoard.js';
import { NoticeCard } from '../../components/notices/NoticeCard.js';
import { useLocale } from '../../hooks/useLocale.js';
import { selectVisibleNotices } from '../../store/notices/selectors.js';
import { markRead } from '../../store/notices/thunks.js';

/** All notices or, coming from a search result, the one of `id` in full. */
export function NoticesScreen({ route, navigation }) {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const notices = useSelector(selectVisibleNotices);
  const found = notices.find((notice) => notice.id === route.params?.id);
  useEffect(() => {
    if (found) dispatch(markRead(found));
  }, [dispatch, found]);

  if (!found) return <NoticeBoard title={t('notices.title')} notices={notices} />;
  return (
    <Screen title={t('notices.title')}>
      <ScrollPage>
        <NoticeCard notice={found} startsOpen />
        <Button kind="plain" label={t('notices.showAll')} onPress={() => navigation.replaceParams({})} />
      </ScrollPage>
    </Screen>
  );
}
