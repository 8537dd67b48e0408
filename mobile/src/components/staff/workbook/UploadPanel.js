import { useState } from 'react';
import { useLocale } from '../../../hooks/useLocale.js';
import { combineFiles, uploadWorkbook } from '../../../store/staff/workbooks.js';
import { Button } from '../../common/Button.js';
import { Text } from '../../common/Text.js';
import { View } from '../../common/views.js';
import { Problem } from '../Problem.js';
import { useDeskCall } from '../useDeskCall.js';
import { DropZone } from './DropZone.js';
import { Refusal } from './Refusal.js';

const NOTHING = { files: [], hidden: undefined, faults: null };

/** Sends files as soon as they are chosen. It keeps them while they have faults, and calls `onDraft` once they have none. */
export function UploadPanel({ onDraft }) {
  const { t } = useLocale();
  const { attempt, failure } = useDeskCall();
  const [{ files, hidden, faults }, setUpload] = useState(NOTHING);
  const [sent, setSent] = useState(null);
  const busy = sent !== null;

  const sending = (upload) => async (dispatch) => {
    setUpload({ ...upload, faults: null });
    setSent(0);
    const options = { hidden: upload.hidden, onSent: setSent };
    const found = await dispatch(uploadWorkbook(upload.files, options)).finally(() => setSent(null));
    setUpload(found ? { ...upload, faults: found } : NOTHING);
    if (!found) onDraft();
  };
  const send = (answer) => attempt(sending({ files, hidden: answer }));
  // New files may hide other rows, so the question about those comes again.
  const add = (chosen) =>
    attempt(async (dispatch) => {
      const added = await chosen;
      if (added.length > 0) await dispatch(sending({ files: combineFiles(files, added) }));
    });

  return (
    <>
      <DropZone sent={sent} onFiles={add} />
      {files.length > 0 && !busy && (
        <View className="flex-row flex-wrap items-center justify-end gap-x-2 pl-1">
          <Text size="sm" tone="soft" className="min-w-0 shrink grow basis-32">
            {files.map(({ name }) => name).join(', ')}
          </Text>
          {failure && <Button kind="plain" label={t('common.retry')} onPress={() => send(hidden)} />}
          <Button kind="plain" label={t('staff.upload.startOver')} onPress={() => setUpload(NOTHING)} />
        </View>
      )}
      <Problem failure={failure} />
      {faults && <Refusal faults={faults} onAnswer={send} />}
    </>
  );
}
