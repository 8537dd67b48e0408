import { useSelector } from 'react-redux';
import { useLocale } from '../../hooks/useLocale.js';
import { useOpenNote } from '../../hooks/useOpenNote.js';
import { selectNotes } from '../../store/folder/selectors.js';
import { Button } from '../common/Button.js';
import { EmptyState } from '../common/EmptyState.js';
import { List } from '../common/List.js';
import { View } from '../common/views.js';
import { NoteCard } from './NoteCard.js';

const renderNote = ({ item }) => (
  <View className="px-3 pb-2 roomy:px-4">
    <NoteCard note={item} showTarget />
  </View>
);

export function NoteList() {
  const { t } = useLocale();
  const openNote = useOpenNote();
  return (
    <List
      data={useSelector(selectNotes)}
      rowHeight={160}
      renderItem={renderNote}
      keyExtractor={(note) => note.id}
      ListHeaderComponent={
        <View className="p-3 roomy:p-4">
          <Button icon="add" label={t('folder.notes.new')} onPress={() => openNote({})} />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="document-text-outline"
          title={t('folder.notes.emptyTitle')}
          hint={t('folder.notes.emptyHint')}
        />
      }
    />
  );
}
