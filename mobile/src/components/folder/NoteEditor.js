import { MAX_NOTE_LENGTH } from '@congress/core/folder/records.js';
import { useState } from 'react';
import { useLocale } from '../../hooks/useLocale.js';
import { useNoteDraft } from '../../hooks/useNoteDraft.js';
import { Button } from '../common/Button.js';
import { ConfirmDialog } from '../common/ConfirmDialog.js';
import { IconButton } from '../common/IconButton.js';
import { Input } from '../common/Input.js';
import { Message } from '../common/Message.js';
import { Text } from '../common/Text.js';
import { ScrollView, View } from '../common/views.js';
import { TargetLink } from './TargetLink.js';

/** `note` needs only `id`, `targetType` and `targetId`: a new note is stored once it has text. */
export function NoteEditor({ note, onDeleted }) {
  const { t } = useLocale();
  const draft = useNoteDraft(note);
  const [isAsking, setAsking] = useState(false);
  const over = draft.length - MAX_NOTE_LENGTH;
  const failed = draft.status === 'failed';
  const remove = async () => (await draft.remove()) && onDeleted();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="w-full max-w-reading grow gap-2 self-center p-3 roomy:p-4"
    >
      {note.targetType !== 'none' && <TargetLink record={note} />}
      <View className="flex-row items-center gap-2">
        <Text size="sm" tone={failed ? 'danger' : 'muted'} className="flex-1">
          {t(`folder.notes.status.${draft.status}`)}
        </Text>
        <Text size="sm" tone={over > 0 ? 'danger' : 'muted'}>
          {`${draft.length} / ${MAX_NOTE_LENGTH}`}
        </Text>
        <IconButton icon="trash-outline" label={t('folder.notes.delete')} onPress={() => setAsking(true)} />
      </View>
      {draft.inCopy && <Message tone="warning">{t('folder.notes.inCopy')}</Message>}
      {over > 0 && <Message tone="danger">{t('folder.notes.tooLong', { over })}</Message>}
      {failed && <Message tone="danger">{t('folder.notes.failed')}</Message>}
      {failed && <Button kind="secondary" label={t('common.retry')} onPress={draft.save} />}
      <View className="min-h-24 flex-1 flex-row rounded border border-outline bg-surface px-3">
        <Input
          key={draft.revision}
          multiline
          autoFocus={draft.initialText === ''}
          label={t('folder.notes.text')}
          placeholder={t('folder.notes.placeholder')}
          defaultValue={draft.initialText}
          onChangeText={draft.type}
          onBlur={draft.save}
        />
      </View>
      {isAsking && (
        <ConfirmDialog
          title={t('folder.notes.deleteTitle')}
          message={t('folder.notes.deleteBody')}
          actions={[{ label: t('common.delete'), kind: 'danger', onPress: remove }]}
          onClose={() => setAsking(false)}
        />
      )}
    </ScrollView>
  );
}
