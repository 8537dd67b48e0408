import { favoriteId } from '@congress/core/folder/edits.js';
import { isUpdated } from '@congress/core/folder/targets.js';
import { isCancelled } from '@congress/core/program/lookups.js';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { useLocale } from '../../hooks/useLocale.js';
import { useOpenNote } from '../../hooks/useOpenNote.js';
import { useProgram } from '../../hooks/useProgram.js';
import { afterPaint } from '../../platform/afterPaint.js';
import { exportToCalendar } from '../../store/folder/calendar.js';
import { markSeen, star } from '../../store/folder/favorites.js';
import { selectNotes } from '../../store/folder/selectors.js';
import { selectFavorite } from '../../store/folder/stars.js';
import { CalendarButton } from '../calendar/CalendarButton.js';
import { Badge } from '../common/Badge.js';
import { Button } from '../common/Button.js';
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
      <View className="gap-1 px-3 pb-2 roomy:px-4">
        <Badge tone="warning" label={t('folder.updated')} />
        <Text size="sm" tone="soft">
          {t('folder.movedHint')}
        </Text>
      </View>
    )
  );
}

/** The foot of a session's or a talk's card: what a user can do with it, and their notes. `target` is of resolveTarget. */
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
    // The star shows at once, and does not wait for the sheet to be drawn.
    if (await dispatch(star(type, id))) afterPaint(() => setPicking(true));
  }

  async function addToCalendar(destination) {
    if (await dispatch(star(type, id))) await dispatch(exportToCalendar(destination, favoriteId(type, id)));
  }

  return (
    <View>
      {favorite && <UpdatedNotice key={favorite.id} favorite={favorite} />}
      <View className="flex-row flex-wrap justify-around border-t border-line">
        <Button
          compact
          kind="plain"
          icon={favorite ? 'star' : 'star-outline'}
          label={t(favorite ? 'folder.starred' : 'folder.favorite')}
          onPress={starAndPick}
        />
        {!isCancelled(target) && (
          <CalendarButton compact kind="plain" icon="calendar-outline" label={t('calendar.add')} run={addToCalendar} />
        )}
        <Button
          compact
          kind="plain"
          icon="create-outline"
          label={t('folder.addNote')}
          onPress={() => openNote({ targetType: type, targetId: id })}
        />
      </View>
      {notes.map((note) => (
        <View key={note.id} className="px-3 pb-3 roomy:px-4">
          <NoteCard note={note} />
        </View>
      ))}
      {isPicking && favorite && <TagPicker favorite={favorite} onClose={() => setPicking(false)} />}
    </View>
  );
}
