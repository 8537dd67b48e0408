import { useLocale } from '../../hooks/useLocale.js';
import { useOpenNote } from '../../hooks/useOpenNote.js';
import { usePrinting } from '../../hooks/usePrinting.js';
import { Badge } from '../common/Badge.js';
import { Card } from '../common/Card.js';
import { Text } from '../common/Text.js';
import { TargetSummary } from './TargetSummary.js';

// Laying out a whole note to show three lines of it is slow.
const PREVIEW_LENGTH = 100;

function previewOf(text) {
  const characters = Array.from(text.trim().slice(0, 2 * PREVIEW_LENGTH + 1));
  return characters.slice(0, PREVIEW_LENGTH).join('') + (characters.length > PREVIEW_LENGTH ? '…' : '');
}

export function NoteCard({ note, showTarget }) {
  const { t } = useLocale();
  const openNote = useOpenNote();
  const preview = usePrinting() ? note.text.trim() : previewOf(note.text);
  return (
    <Card
      testID="note"
      className={showTarget ? 'gap-2' : 'gap-2 border border-line'}
      onPress={() => openNote({ id: note.id })}
    >
      {showTarget && note.targetType !== 'none' && <TargetSummary record={note} />}
      <Text numberOfLines={3}>{preview}</Text>
      {note.isDraft && <Badge tone="danger" label={t('folder.notes.notSaved')} />}
      {Boolean(note.overflow) && <Badge tone="warning" label={t('folder.notes.overLimit')} />}
      {Boolean(note.copyOf) && <Badge tone="warning" label={t('folder.notes.copy')} />}
    </Card>
  );
}
