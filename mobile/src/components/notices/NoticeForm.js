import { checkNoticeField, mayMarkUrgent, NOTICE_LIMITS, undoesAnotherEdit } from '@congress/core/notices/notices.js';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { v4 as randomId } from 'uuid';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useLocale } from '../../hooks/useLocale.js';
import { selectAccount } from '../../store/account/slice.js';
import { selectVisibleNotices } from '../../store/notices/selectors.js';
import { publishNotice } from '../../store/notices/thunks.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { ChoiceRow } from '../common/ChoiceRow.js';
import { ConfirmDialog } from '../common/ConfirmDialog.js';
import { Message } from '../common/Message.js';
import { Text } from '../common/Text.js';
import { TextField } from '../common/TextField.js';
import { WithdrawButton } from './WithdrawButton.js';

/** Writes a new notice, or edits `notice`. */
export function NoticeForm({ notice }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { attempt, busy, problem } = useAttempt();
  const [start] = useState(() => ({
    id: notice?.id ?? randomId(),
    title: notice?.title ?? '',
    body: notice?.body ?? '',
    urgent: Boolean(notice?.urgent),
    basedOn: notice?.updatedAt ?? null,
  }));
  const [draft, setDraft] = useState(start);
  const offersUrgency = mayMarkUrgent(useSelector(selectAccount)) || draft.urgent;
  const [isChecked, setChecked] = useState(false);
  const [isDone, setDone] = useState(false);
  const [leaving, setLeaving] = useState(null);
  const flawOf = (field) => checkNoticeField(field, draft[field]);
  const latest = useSelector(selectVisibleNotices).find(({ id }) => id === start.id);
  const newer = latest && undoesAnotherEdit(latest, start) && !isDone && !busy ? latest : null;

  const isChanged = ['title', 'body', 'urgent'].some((field) => draft[field] !== start[field]);
  usePreventRemove(isChanged && !isDone, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (isDone) navigation.popTo('OwnNotices');
  }, [isDone, navigation]);

  function publish(basedOn) {
    setChecked(true);
    if (!flawOf('title') && !flawOf('body'))
      attempt(publishNotice({ ...draft, basedOn }, !notice), () => setDone(true));
  }

  return (
    <>
      {['title', 'body'].map((field) => (
        <TextField
          key={field}
          label={t(`notices.fields.${field}`)}
          multiline={field === 'body'}
          limit={NOTICE_LIMITS[field]}
          defaultValue={start[field]}
          error={isChecked && flawOf(field) && t('notices.length', { max: NOTICE_LIMITS[field] })}
          onChangeText={(text) => setDraft((last) => ({ ...last, [field]: text }))}
        />
      ))}
      {offersUrgency && (
        <ChoiceRow
          label={t('notices.markUrgent')}
          checked={draft.urgent}
          onPress={() => setDraft((last) => ({ ...last, urgent: !last.urgent }))}
        />
      )}
      {problem && <Message tone="danger">{problem}</Message>}
      <Button label={t('notices.publish')} busy={busy} onPress={() => publish(start.basedOn)} />
      {newer && (
        <Card className="gap-2">
          <Message tone="warning">{t('notices.newer')}</Message>
          <Text weight="semibold">{newer.title}</Text>
          <Text>{newer.body}</Text>
          <Button kind="danger" label={t('notices.replace')} onPress={() => publish(newer.updatedAt)} />
        </Card>
      )}
      {notice && <WithdrawButton id={notice.id} onDone={() => setDone(true)} />}
      {leaving && (
        <ConfirmDialog
          title={t('common.discardQuestion')}
          actions={[{ label: t('common.discard'), kind: 'danger', onPress: () => navigation.dispatch(leaving) }]}
          onClose={() => setLeaving(null)}
        />
      )}
    </>
  );
}
