import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useEventTime } from '../../hooks/useEventTime.js';
import { useLocale } from '../../hooks/useLocale.js';
import { selectIsSyncing, selectSession, selectSyncProblem } from '../../store/account/slice.js';
import { syncNow } from '../../store/account/sync.js';
import { selectUnsentCount } from '../../store/folder/selectors.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { Message } from '../common/Message.js';
import { Section } from '../common/Section.js';
import { Text } from '../common/Text.js';
import { FolderOffer } from './FolderOffer.js';
import { LeaveAccount } from './LeaveAccount.js';

function Syncing({ lastSyncAt }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const eventTime = useEventTime();
  const { attempt, busy } = useAttempt();
  const problem = useSelector(selectSyncProblem);
  const waiting = useSelector(selectUnsentCount);
  const sync = () =>
    attempt(syncNow(), (found) => found === 'account.problems.not_signed_in' && navigation.navigate('SignIn'));
  return (
    <>
      <Text size="sm" tone="soft">
        {lastSyncAt ? t('account.lastSync', { time: eventTime(lastSyncAt) }) : t('account.neverSynced')}
      </Text>
      {waiting > 0 && (
        <Text size="sm" tone="soft">
          {t('account.waiting', { number: waiting })}
        </Text>
      )}
      {problem && <Message tone="danger">{t(problem)}</Message>}
      <Button icon="sync" label={t('account.syncNow')} busy={busy} onPress={sync} />
    </>
  );
}

export function SyncSettings() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const { account, owner, expired, lastSyncAt } = useSelector(selectSession);
  const isSyncing = useSelector(selectIsSyncing);
  const why = account ? 'account.deskOnly' : expired ? 'account.problems.not_signed_in' : 'account.why';
  return (
    <Section title={t('account.title')}>
      <Card className="gap-2">
        {(account || owner) && <Text weight="semibold">{account?.email ?? owner}</Text>}
        {isSyncing && <Syncing lastSyncAt={lastSyncAt} />}
        {!isSyncing && (
          <>
            <Text tone="soft">{t(why)}</Text>
            <Button kind="secondary" label={t('account.signInToSync')} onPress={() => navigation.navigate('SignIn')} />
          </>
        )}
        <FolderOffer withButton />
        <LeaveAccount />
      </Card>
    </Section>
  );
}
