import { useState } from 'react';
import { useLocale } from '../../hooks/useLocale.js';
import { Button } from '../common/Button.js';
import { ConfirmDialog } from '../common/ConfirmDialog.js';

/** A button for what cannot be undone. `text` is the key of its `label`, `question` and `detail`. */
export function AskFirst({ text, busy, onConfirm }) {
  const { t } = useLocale();
  const [isAsking, setAsking] = useState(false);
  const label = t(`${text}.label`);
  function confirm() {
    setAsking(false);
    onConfirm();
  }
  return (
    <>
      <Button kind="danger" label={label} busy={busy} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          visible
          title={t(`${text}.question`)}
          message={t(`${text}.detail`)}
          actions={[{ label, kind: 'danger', onPress: confirm }]}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
