import { isCorrected, mayEdit, mayWithdraw } from '@congress/core/notices/notices.js';
import { senderLabel } from '@congress/core/program/exhibitors.js';
import { findLinks } from '@congress/core/text/links.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useEventTime } from '../../hooks/useEventTime.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { selectAccount } from '../../store/account/slice.js';
import { selectIsUnread } from '../../store/notices/selectors.js';
import { markRead } from '../../store/notices/thunks.js';
import { Badge } from '../common/Badge.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { Icon } from '../common/Icon.js';
import { LinkedText } from '../common/LinkedText.js';
import { Text } from '../common/Text.js';
import { Touchable } from '../common/Touchable.js';
import { View } from '../common/views.js';
import { SenderLinks } from '../exhibitors/SenderLinks.js';
import { WithdrawButton } from './WithdrawButton.js';

/** Tapping a notice shows all of it and marks it read. */
export function NoticeCard({ notice, startsOpen = false, onOpen }) {
  const { t, language } = useLocale();
  const program = useProgram();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const eventTime = useEventTime();
  const account = useSelector(selectAccount);
  const isUnread = useSelector((state) => selectIsUnread(state, notice));
  // By id, since the list reuses a card for other notices.
  const [openId, setOpenId] = useState(startsOpen ? notice.id : null);
  const isOpen = openId === notice.id;
  const isExhibitor = notice.senderType === 'exhibitor';
  // A link cannot lie inside the button.
  const hasLinks = findLinks(notice.body).length > 0;
  const body = <LinkedText text={notice.body} tone="soft" selectable={isOpen} numberOfLines={isOpen ? undefined : 3} />;

  function toggle() {
    setOpenId(isOpen ? null : notice.id);
    if (!isOpen) onOpen?.();
    if (isUnread) dispatch(markRead(notice));
  }

  return (
    <Card
      className={`gap-2 ${isExhibitor ? '' : notice.urgent ? 'border-l-4 border-danger' : 'border-l-4 border-brand'}`}
    >
      <Touchable aria-expanded={isOpen} className="gap-1" onPress={toggle}>
        <View className="flex-row flex-wrap items-center gap-2">
          {isUnread && (
            <View accessible role="img" aria-label={t('notices.unread')} className="h-2 w-2 rounded-full bg-danger" />
          )}
          {notice.urgent && <Badge tone="danger" label={t('notices.urgent')} />}
          <Badge tone={isExhibitor ? 'soft' : 'brand'} label={t(`notices.${notice.senderType}`)} />
          {isExhibitor && (
            <Text size="sm" weight="semibold" tone="soft" className="shrink">
              {senderLabel(program, notice, language)}
            </Text>
          )}
          <Text size="sm" tone={isCorrected(notice) ? 'warning' : 'muted'} className="shrink">
            {isCorrected(notice)
              ? t('notices.corrected', { when: eventTime(notice.updatedAt) })
              : eventTime(notice.publishedAt)}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text weight="bold" className="min-w-0 flex-1">
            {notice.title}
          </Text>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} tone="muted" />
        </View>
        {!hasLinks && body}
      </Touchable>
      {hasLinks && body}
      {isOpen && <SenderLinks notice={notice} />}
      {mayWithdraw(account, notice) && (
        <View className="flex-row flex-wrap gap-2">
          {mayEdit(account, notice) && (
            <Button
              kind="secondary"
              label={t('notices.edit')}
              onPress={() => navigation.navigate('NoticeComposer', { id: notice.id })}
            />
          )}
          <WithdrawButton key={notice.id} id={notice.id} />
        </View>
      )}
    </Card>
  );
}
