import { mayPost } from '@congress/core/notices/notices.js';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useLocale } from '../../hooks/useLocale.js';
import { deleteAccount, signOut } from '../../store/account/leaving.js';
import { selectAccount } from '../../store/account/slice.js';
import { syncNow } from '../../store/account/sync.js';
import { selectUnsentCount } from '../../store/folder/selectors.js';
import { AskFirst } from '../common/AskFirst.js';
import { Button } from '../common/Button.js';
import { ConfirmDialog } from '../common/ConfirmDialog.js';
import { Message } from '../common/Message.js';

/** `owner` is the email of the account whose folder is shown, signed in or expired. */
export function LeaveAccount({ owner }) {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const { attempt, busy, problem } = useAttempt();
  const [isAsking, setAsking] = useState(false);
  const account = useSelector(selectAccount);
  const unsent = useSelector(selectUnsentCount);
  const state = !account ? 'expired' : unsent > 0 ? 'unsent' : 'allSent';
  const leave = (keepCopy) => () => attempt(signOut({ keepCopy }));
  function ask() {
    dispatch(syncNow());
    setAsking(true);
  }
  return (
    <>
      {owner && <Button kind="secondary" label={t('account.signOut')} onPress={ask} />}
      {account && (
        <AskFirst
          text={mayPost(account) ? 'account.deleteWithRole' : 'account.delete'}
          busy={busy}
          onConfirm={() => attempt(deleteAccount())}
        />
      )}
      {problem && <Message tone="danger">{problem}</Message>}
      {isAsking && (
        <ConfirmDialog
          title={t('account.leave.question')}
          message={`${t(`account.leave.${state}`, { email: owner, number: unsent })}\n\n${t('account.leave.copy')}`}
          actions={[
            { label: t('account.leave.remove'), onPress: leave(false) },
            { label: t('account.leave.keep'), kind: 'secondary', onPress: leave(true) },
          ]}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
