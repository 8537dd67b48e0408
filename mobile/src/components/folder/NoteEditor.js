import { MAX_NOTE_LENGTH } from '@congress/core/folder/records.js';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useColors } from '../../hooks/useColors.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useNoteDraft } from '../../hooks/useNoteDraft.js';
import { Button } from '../common/Button.js';
import { IconButton } from '../common/IconButton.js';
import { Message } from '../common/Message.js';
import { ScrollPage } from '../common/ScrollPage.js';
import { Text } from '../common/Text.js';
import { DeleteDialog } from './DeleteDialog.js';
import { TargetSummary } from './TargetSummary.js';

/** `note` needs only `id`, `targetType` and `targetId`: a new note is stored once it has text. */
export function NoteEditor({ note, onDeleted }) {
  const { t } = useLocale();
  const colors = useColors();
  const draft = useNoteDraft(note);
  const [isAsking, setAsking] = useState(false);
  const over = draft.length - MAX_NOTE_LENGTH;
  const failed = draft.status === 'failed';

  return (
    <ScrollPage>
      {note.targetType !== 'none' && <TargetSummary record={note} />}
      <View className="flex-row items-center gap-2">
        <Text size="sm" tone={failed ? 'danger' : 'muted'} className="flex-1">
          {t(`folder.notes.status.${draft.status}`)}
        </Text>
        <Text size="sm" tone={over > 0 ? 'danger' : 'muted'}>
          {`${draft.length} / ${MAX_NOTE_LENGTH}`}
        </Text>
        <IconButton icon="trash-outline" label={t('folder.notes.delete')} onPress={() => setAsking(true)} />
      </View>
      {over > 0 && <Message tone="danger">{t('folder.notes.tooLong', { over })}</Message>}
      {failed && <Message tone="danger">{t('folder.notes.failed')}</Message>}
      {failed && <Button kind="secondary" label={t('common.retry')} onPress={draft.save} />}
      {/* A controlled value or a maxLength would break Japanese composition. */}
      <TextInput
        key={draft.revision}
        multiline
        autoFocus={draft.initialText === ''}
        aria-label={t('folder.notes.text')}
        placeholder={t('folder.notes.placeholder')}
        placeholderTextColor={colors.muted}
        defaultValue={draft.initialText}
        onChangeText={draft.type}
        onBlur={draft.save}
        textAlignVertical="top"
        className="min-h-40 flex-1 rounded border border-outline bg-surface p-3 text-lg text-ink"
      />
      {isAsking && (
        <DeleteDialog
          title={t('folder.notes.deleteTitle')}
          message={t('folder.notes.deleteBody')}
          onDelete={async () => (await draft.remove()) && onDeleted()}
          onClose={() => setAsking(false)}
        />
      )}
    </ScrollPage>
  );
}
