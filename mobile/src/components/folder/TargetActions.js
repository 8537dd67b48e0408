import { favoriteId } from '@congress/core/folder/edits.js';
import { isUpdated } from '@congress/core/folder/targets.js';
import { isCancelled } from '@congress/core/program/lookups.js';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { useLocale } from '../../hooks/useLocale.js';
import { useOpenNote } from '../../hooks/useOpenNote.js';
import { useProgram } from '../../hooks/useProgram.js';
import { exportToCalendar } from '../../store/folder/calendar.js';
import { markSeen, star } from '../../store/folder/favorites.js';
import { selectNotes } from '../../store/folder/selectors.js';
import { selectFavorite } from '../../store/folder/stars.js';
import { CalendarButton } from '../calendar/CalendarButton.js';
import { Badge } from '../common/Badge.js';
import { Button } from '../common/Button.js';
import { ButtonRow } from '../common/ButtonRow.js';
import { Text } from '../common/Text.js';
import { View } from '../common/views.js';
import { NoteCard } from './NoteCard.js';
import { TagPicker } from './TagPicker.js';

/** Looking at the item clears its "Updated" elsewhere. Here it stays for the rest of the visit. */
function UpdatedNotice({ favorite }) {
  const { t } = useLocale();
  const dispatch = useDispatch();
  const updated = isUpdated(useProgram(), favorite);
  const isFocused = useIsFocused();
  const [wasUpdated, setWasUpdated] = useState(false);
  if (updated && !wasUpdated) setWasUpdated(true);

  const { targetType, targetId } = favorite;
  useEffect(() => {
    if (updated && isFocused) dispatch(markSeen(targetType, targetId));
  }, [dispatch, updated, isFocused, targetType, targetId]);

  return (
    wasUpdated && (
      <View className="gap-1">
        <Badge tone="warning" label={t('folder.updated')} />
        <Text size="sm" tone="soft">
          {t('folder.movedHint')}
        </Text>
      </View>
    )
  );
}

/** What a user can do with a session or talk, and their notes on it. `target` is of resolveTarget. */
export function TargetActions({ target }) {
  const { type, id } = target;
  const { t } = useLocale();
  const dispatch = useDispatch();
  const openNote = useOpenNote();
  const favorite = useSelector((state) => selectFavorite(state, type, id));
  const notes = useSelector(
    (state) => selectNotes(state).filter((note) => note.targetId === id && note.targetType === type),
    shallowEqual,
  );
  const [isPicking, setPicking] = useState(false);

  async function starAndPick() {
    if (await dispatch(star(type, id))) setPicking(true);
  }

  async function addToCalendar(destination) {
    if (await dispatch(star(type, id))) await dispatch(exportToCalendar(destination, favoriteId(type, id)));
  }

  return (
    <View className="gap-2">
      {favorite && <UpdatedNotice key={favorite.id} favorite={favorite} />}
      <ButtonRow>
        <Button
          kind={favorite ? 'primary' : 'secondary'}
          icon={favorite ? 'star' : 'star-outline'}
          label={t(favorite ? 'folder.starred' : 'folder.favorite')}
          onPress={starAndPick}
        />
        {!isCancelled(target) && (
          <CalendarButton icon="calendar-outline" label={t('calendar.add')} run={addToCalendar} />
        )}
        <Button
          kind="secondary"
          icon="create-outline"
          label={t('folder.addNote')}
          onPress={() => openNote({ targetType: type, targetId: id })}
        />
      </ButtonRow>
      {notes.map((note) => (
        <NoteCard key={note.id} note={note} />
      ))}
      {isPicking && favorite && <TagPicker favorite={favorite} onClose={() => setPicking(false)} />}
    </View>
  );
}
