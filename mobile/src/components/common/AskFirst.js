import { useState } from 'react';
import { useLocale } from '../../hooks/useLocale.js';
import { Button } from './Button.js';
import { ConfirmDialog } from './ConfirmDialog.js';

/** A button for what cannot be undone. `text` is the key of its `label`, `question` and `detail`. */
export function AskFirst({ text, busy, onConfirm }) {
  const { t } = useLocale();
  const [isAsking, setAsking] = useState(false);
  const label = t(`${text}.label`);
  return (
    <>
      <Button kind="danger" label={label} busy={busy} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmDialog
          title={t(`${text}.question`)}
          message={t(`${text}.detail`)}
          actions={[{ label, kind: 'danger', onPress: onConfirm }]}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
