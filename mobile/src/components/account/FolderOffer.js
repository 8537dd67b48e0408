import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useLocale } from '../../hooks/useLocale.js';
import { acceptOffer, closeOffer } from '../../store/account/joining.js';
import { selectOffer, selectSession } from '../../store/account/slice.js';
import { showToast } from '../../store/toasts.js';
import { Button } from '../common/Button.js';
import { ConfirmDialog } from '../common/ConfirmDialog.js';
import { Message } from '../common/Message.js';
import { Text } from '../common/Text.js';

/** Asks once whether the folder that is nobody's should join the account. `withButton` lets the user come back to it. */
export function FolderOffer({ withButton }) {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const { attempt, busy, problem } = useAttempt();
  const counts = useSelector(selectOffer);
  const { account, asked } = useSelector(selectSession);
  const isFocused = useIsFocused();
  // Null until the user has opened or closed the question here.
  const [isOpen, setOpen] = useState(null);
  if (!counts || !account) {
    if (isOpen !== null) setOpen(null);
    return null;
  }

  const { email } = account;
  const accept = () =>
    attempt(
      acceptOffer(email),
      (added) => added && dispatch(showToast({ text: t('account.offer.added'), tone: 'success' })),
    );
  function close() {
    setOpen(false);
    // If this cannot be stored, the question only comes again.
    dispatch(closeOffer()).catch(() => {});
  }

  return (
    <>
      {withButton && (
        <>
          <Text size="sm" tone="soft">
            {t('account.offer.hidden')}
          </Text>
          <Button kind="secondary" label={t('account.offer.open')} busy={busy} onPress={() => setOpen(true)} />
        </>
      )}
      {problem && <Message tone="danger">{problem}</Message>}
      {isFocused && (isOpen ?? !asked) && (
        <ConfirmDialog
          title={t('account.offer.question', { email })}
          message={t('account.offer.detail', counts)}
          actions={[
            { label: t('account.offer.accept'), kind: 'secondary', onPress: accept },
            { label: t('account.offer.decline'), kind: 'secondary', onPress: () => {} },
          ]}
          onClose={close}
        />
      )}
    </>
  );
}
