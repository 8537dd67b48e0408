import { lengthOf } from '@congress/core/folder/records.js';
import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { watchForeground } from '../platform/lifecycle.js';
import { watchPageClose } from '../platform/pageClose.js';
import { openNote } from '../store/folder/openNote.js';

/**
 * Binds an uncontrolled text input to a note, and saves as the user types, leaves or goes to the background.
 * The input takes `initialText` as its default value and `revision` as its key. The folder must be ready.
 */
export function useNoteDraft({ id, targetType, targetId }) {
  const store = useStore();
  const [changed, setChanged] = useState();
  const [note] = useState(() => openNote(store, { id, targetType, targetId }, setChanged));

  useEffect(() => {
    const stops = [store.subscribe(note.follow), watchForeground(note.flush), watchPageClose(note.flush), note.flush];
    return () => stops.forEach((stop) => stop());
  }, [store, note]);

  const view = changed ?? note.view();
  return { ...view, length: lengthOf(view.text), type: note.type, save: note.flush, remove: note.remove };
}
