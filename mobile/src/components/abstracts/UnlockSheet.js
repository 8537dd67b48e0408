import { useDispatch, useSelector } from 'react-redux';
import { useLocale } from '../../hooks/useLocale.js';
import { closeUnlockSheet, selectUnlockSheet } from '../../store/abstracts/sheet.js';
import { Message } from '../common/Message.js';
import { Sheet } from '../common/Sheet.js';
import { Text } from '../common/Text.js';
import { DownloadProgress, DownloadStatus } from './DownloadStatus.js';
import { PasswordForm } from './PasswordForm.js';

/** Mounted once. Open it with `openUnlockSheet`. */
export function UnlockSheet() {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const { open, stage } = useSelector(selectUnlockSheet);
  if (!open) return null;
  return (
    <Sheet title={t('abstracts.unlockTitle')} onClose={() => dispatch(closeUnlockSheet())}>
      {stage === 'downloading' ? (
        <>
          <Message tone="success">{t('abstracts.accepted')}</Message>
          <DownloadStatus>
            <DownloadProgress fraction={0} />
          </DownloadStatus>
          <Text size="sm" tone="soft">
            {t('abstracts.mayClose')}
          </Text>
        </>
      ) : (
        <PasswordForm />
      )}
    </Sheet>
  );
}
