import { idFromName } from '@congress/core/folder/edits.js';
import { useSelector } from 'react-redux';
import { validate as isUuid } from 'uuid';
import { Screen } from '../../components/common/Screen.js';
import { NoteEditor } from '../../components/folder/NoteEditor.js';
import { WhenFolderReady } from '../../components/folder/WhenFolderReady.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useProgram } from '../../hooks/useProgram.js';
import { currentTarget } from '../../store/folder/editFolder.js';
import { selectFolder } from '../../store/folder/folderSlice.js';

export function NoteEditorScreen({ route: { params = {} }, navigation }) {
  const { t } = useLocale();
  const program = useProgram();
  // The address may be mistyped or stale. What is written under it must still be a note that can sync.
  const id = isUuid(params.id) ? params.id : idFromName(['address', params.id]);
  const { targetType, targetId } = params;
  const link = currentTarget(program, targetType, targetId)
    ? { targetType, targetId }
    : { targetType: 'none', targetId: null };
  const known = useSelector((state) => selectFolder(state).notes[id] ?? selectFolder(state).drafts[id]);

  return (
    <Screen title={t('folder.notes.title')}>
      <WhenFolderReady>
        <NoteEditor key={id} note={known ?? { id, ...link }} onDeleted={() => navigation.goBack()} />
      </WhenFolderReady>
    </Screen>
  );
}
