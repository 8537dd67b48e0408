import { mayPost } from '@congress/core/notices/notices.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useBusy } from '../../hooks/useBusy.js';
import { useLocale } from '../../hooks/useLocale.js';
import { selectAccount } from '../../store/account/slice.js';
import { refreshNotices } from '../../store/notices/thunks.js';
import { Button } from '../common/Button.js';
import { EmptyState } from '../common/EmptyState.js';
import { IconButton } from '../common/IconButton.js';
import { List } from '../common/List.js';
import { Screen } from '../common/Screen.js';
import { View } from '../common/views.js';
import { NoticeCard } from './NoticeCard.js';

const renderNotice = ({ item }) => (
  <View className="px-3 pb-2 roomy:px-4">
    <NoticeCard notice={item} />
  </View>
);

export function NoticeBoard({ title, notices }) {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const canPost = mayPost(useSelector(selectAccount));
  const [busy, whileBusy] = useBusy();
  const refresh = () => whileBusy(() => dispatch(refreshNotices()));

  useEffect(() => {
    dispatch(refreshNotices());
  }, [dispatch]);

  return (
    <Screen
      title={title}
      actions={<IconButton icon="refresh" label={t('notices.refresh')} disabled={busy} onPress={refresh} />}
    >
      <List
        data={notices}
        rowHeight={160}
        renderItem={renderNotice}
        keyExtractor={(notice) => notice.id}
        refreshing={busy}
        onRefresh={refresh}
        ListHeaderComponent={
          <View className={canPost ? 'p-3 roomy:p-4' : 'pt-3'}>
            {canPost && (
              <Button icon="add" label={t('notices.write')} onPress={() => navigation.navigate('NoticeComposer')} />
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState icon="megaphone-outline" title={t('notices.emptyTitle')} hint={t('notices.emptyHint')} />
        }
      />
    </Screen>
  );
}
