import { mayPost } from '@congress/core/notices/notices.js';
import { countQueued } from '@congress/core/folder/syncDevice.js';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useLocale } from '../../hooks/useLocale.js';
import { deleteAccount, signOut } from '../../store/account/session.js';
import { selectAccount } from '../../store/account/slice.js';
import { selectFolder } from '../../store/folder/folderSlice.js';
import { AskFirst } from '../common/AskFirst.js';
import { Button } from '../common/Button.js';
import { ConfirmDialog } from '../common/ConfirmDialog.js';
import { Message } from '../common/Message.js';

export function LeaveAccount({ syncing }) {
  const { t } = useLocale();
  const { attempt, busy, problem } = useAttempt();
  const [isAsking, setAsking] = useState(false);
  const hasRole = mayPost(useSelector(selectAccount));
  // Text past a note's limit, and a note that could not be stored, are never sent either.
  const isUnsent = useSelector((state) => {
    const folder = selectFolder(state);
    return (
      countQueued(folder) > 0 ||
      Object.keys(folder.drafts).length > 0 ||
      Object.values(folder.notes).some((note) => note.overflow)
    );
  });
  const leave = (erase) => () => attempt(signOut({ erase }));
  const actions = [
    { label: t('account.keepFolder'), onPress: leave(false) },
    { label: t('account.removeFolder'), kind: 'danger', onPress: leave(true) },
  ];
  return (
    <>
      <Button kind="secondary" label={t('account.signOut')} onPress={syncing ? () => setAsking(true) : leave(false)} />
      <AskFirst
        text={hasRole ? 'account.deleteWithRole' : 'account.delete'}
        busy={busy}
        onConfirm={() => attempt(deleteAccount())}
      />
      {problem && <Message tone="danger">{problem}</Message>}
      {isAsking && (
        <ConfirmDialog
          title={t('account.keepQuestion')}
          message={t(isUnsent ? 'account.unsent' : 'account.allSent')}
          actions={actions}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
