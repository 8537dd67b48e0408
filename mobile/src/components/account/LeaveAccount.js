import { mayPost } from '@congress/core/notices/notices.js';
import { useSelector } from 'react-redux';
import { useAttempt } from '../../hooks/useAttempt.js';
import { deleteAccount } from '../../store/account/leaving.js';
import { selectAccount } from '../../store/account/slice.js';
import { AskFirst } from '../common/AskFirst.js';
import { Message } from '../common/Message.js';
import { SignOutButton } from './SignOutButton.js';

export function LeaveAccount() {
  const { attempt, busy, problem } = useAttempt();
  const account = useSelector(selectAccount);
  return (
    <>
      <SignOutButton />
      {account && !account.deskOnly && (
        <AskFirst
          text={mayPost(account) ? 'account.deleteWithRole' : 'account.delete'}
          busy={busy}
          onConfirm={() => attempt(deleteAccount())}
        />
      )}
      {problem && <Message tone="danger">{problem}</Message>}
    </>
  );
}
