import { useLocale } from '../../hooks/useLocale.js';
import { ConfirmDialog } from '../common/ConfirmDialog.js';

export function DeleteDialog({ title, message, onDelete, onClose }) {
  const { t } = useLocale();
  const confirm = () => {
    onClose();
    onDelete();
  };
  const actions = [{ label: t('common.delete'), kind: 'danger', onPress: confirm }];
  return <ConfirmDialog visible title={title} message={message} actions={actions} onClose={onClose} />;
}
