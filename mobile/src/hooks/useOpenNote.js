import { useNavigation } from '@react-navigation/native';
import { v4 as randomId } from 'uuid';

/** Gives a function that opens the editor on `{id}`, or on a new note: `{targetType, targetId}`, or `{}` for a free one. */
export function useOpenNote() {
  const navigation = useNavigation();
  // The id is in the address from the start, so that a reload comes back to the same note.
  return (params) => navigation.push('NoteEditor', { id: randomId(), ...params });
}
