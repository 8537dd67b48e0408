import { countQueued } from '@congress/core/folder/syncDevice.js';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useEventTime } from '../../hooks/useEventTime.js';
import { useLocale } from '../../hooks/useLocale.js';
import { isOwnFolder } from '../../store/account/session.js';
import { selectSession, selectSyncProblem } from '../../store/account/slice.js';
import { startSyncing, syncNow } from '../../store/account/sync.js';
import { selectFolder } from '../../store/folder/folderSlice.js';
import { AskFirst } from '../common/AskFirst.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { Message } from '../common/Message.js';
import { Section } from '../common/Section.js';
import { Text } from '../common/Text.js';
import { LeaveAccount } from './LeaveAccount.js';

function Syncing({ lastSyncAt }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const eventTime = useEventTime();
  const { attempt, busy } = useAttempt();
  const problem = useSelector(selectSyncProblem);
  const waiting = useSelector((state) => countQueued(selectFolder(state)));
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

/** For staff, who may share an account, and for a folder that is another account's. */
function NotSyncing({ session }) {
  const { t } = useLocale();
  const { attempt, busy, problem } = useAttempt();
  const start = (erase) => () => attempt(startSyncing({ erase }));
  const isOwn = isOwnFolder(session);
  return (
    <>
      <Text tone="soft">{isOwn ? t('account.notSyncing') : t('account.othersFolder', { email: session.owner })}</Text>
      {problem && <Message tone="danger">{problem}</Message>}
      <Button kind="secondary" label={t('account.startSync')} busy={busy} onPress={start(false)} />
      {!isOwn && <AskFirst text="account.startEmpty" onConfirm={start(true)} />}
    </>
  );
}

export function SyncSettings() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const session = useSelector(selectSession);
  return (
    <Section title={t('account.title')}>
      {session.account ? (
        <Card className="gap-2">
          <Text weight="semibold">{session.account.email}</Text>
          {session.syncing ? <Syncing lastSyncAt={session.lastSyncAt} /> : <NotSyncing session={session} />}
          <LeaveAccount syncing={session.syncing} />
        </Card>
      ) : (
        <Card className="gap-3">
          <Text tone="soft">{t(session.expired ? 'account.problems.not_signed_in' : 'account.why')}</Text>
          <Button kind="secondary" label={t('account.signInToSync')} onPress={() => navigation.navigate('SignIn')} />
        </Card>
      )}
    </Section>
  );
}
