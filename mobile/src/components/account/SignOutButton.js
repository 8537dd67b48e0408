import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useLocale } from '../../hooks/useLocale.js';
import { signOut } from '../../store/account/leaving.js';
import { selectSession } from '../../store/account/slice.js';
import { syncNow } from '../../store/account/sync.js';
import { selectUnsentCount } from '../../store/folder/selectors.js';
import { Button } from '../common/Button.js';
import { ConfirmDialog } from '../common/ConfirmDialog.js';
import { Message } from '../common/Message.js';

/** Shown while somebody is signed in, or an account's folder is still in view after its sign-in has expired. */
export function SignOutButton() {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const { attempt, problem } = useAttempt();
  const [isAsking, setAsking] = useState(false);
  const { account, owner } = useSelector(selectSession);
  const unsent = useSelector(selectUnsentCount);
  const state = !account ? 'expired' : unsent > 0 ? 'unsent' : 'allSent';
  const leave = (keepCopy) => () => attempt(signOut({ keepCopy }));
  function ask() {
    dispatch(syncNow());
    setAsking(true);
  }
  const question = owner
    ? {
        title: t('account.leave.question'),
        message: `${t(`account.leave.${state}`, { email: owner, number: unsent })}\n\n${t('account.leave.copy')}`,
        actions: [
          { label: t('account.leave.remove'), onPress: leave(false) },
          { label: t('account.leave.keep'), kind: 'secondary', onPress: leave(true) },
        ],
      }
    : { title: t('account.leave.plainQuestion'), actions: [{ label: t('account.signOut'), onPress: leave(false) }] };
  return (
    <>
      {(account || owner) && <Button kind="secondary" label={t('account.signOut')} onPress={ask} />}
      {problem && <Message tone="danger">{problem}</Message>}
      {isAsking && <ConfirmDialog {...question} onClose={() => setAsking(false)} />}
    </>
  );
}
