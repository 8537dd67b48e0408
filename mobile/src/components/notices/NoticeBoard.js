import { mayPost } from '@congress/core/notices/notices.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useBusy } from '../../hooks/useBusy.js';
import { useHeldNotices } from '../../hooks/useHeldNotices.js';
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

/** `controls(release)` stand above the notices, and call `release` when they choose others. */
export function NoticeBoard({ title, notices, controls }) {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const list = useRef(null);
  const canPost = mayPost(useSelector(selectAccount));
  const [busy, whileBusy] = useBusy();
  const { shown, waiting, hold, release } = useHeldNotices(notices);

  function refresh() {
    release();
    whileBusy(() => dispatch(refreshNotices()));
  }
  function showWaiting() {
    release();
    // After the list has taken them in, and kept its place.
    requestAnimationFrame(() => list.current?.scrollToOffset({ offset: 0, animated: false }));
  }

  useEffect(() => {
    dispatch(refreshNotices());
  }, [dispatch]);

  return (
    <Screen
      title={title}
      actions={<IconButton icon="refresh" label={t('notices.refresh')} disabled={busy} onPress={refresh} />}
    >
      <List
        ref={list}
        data={shown}
        rowHeight={160}
        renderItem={({ item }) => (
          <View className="px-3 pb-2 roomy:px-4">
            <NoticeCard notice={item} onOpen={hold} />
          </View>
        )}
        keyExtractor={(notice) => notice.id}
        refreshing={busy}
        onRefresh={refresh}
        ListHeaderComponent={
          <View className="gap-1 px-3 py-2 roomy:px-4">
            {canPost && (
              <Button icon="add" label={t('notices.write')} onPress={() => navigation.navigate('NoticeComposer')} />
            )}
            {controls?.(release)}
          </View>
        }
        ListEmptyComponent={
          <EmptyState icon="megaphone-outline" title={t('notices.emptyTitle')} hint={t('notices.emptyHint')} />
        }
      />
      {waiting > 0 && (
        <View role="status" className="items-center border-t border-line bg-surface p-2">
          <Button icon="arrow-up" label={t('notices.showNew', { waiting })} onPress={showWaiting} />
        </View>
      )}
    </Screen>
  );
}
