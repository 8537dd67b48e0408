import { createNote, deleteRecord, editRecord, idFromName } from './edits.js';
import { isBlank, lengthOf, MAX_NOTE_LENGTH } from './records.js';

/** Past this a draft is not stored at all: Android cannot read back a value of more than about 2 MB. */
export const MAX_DRAFT_LENGTH = 100_000;

/** Text past the limit stays on the device as the note's `overflow`, so that it is there to be shortened later. */
export const wholeText = (note) => (note.deleted ? '' : note.text + (note.overflow ?? ''));

function split(whole) {
  if (whole.length <= MAX_NOTE_LENGTH) return { text: whole, overflow: '' };
  const text = Array.from(whole).slice(0, MAX_NOTE_LENGTH).join('');
  return { text, overflow: whole.slice(text.length) };
}

const newNote = (fields, whole, now) => {
  const { text, overflow } = split(whole);
  return { ...createNote({ ...fields, text }, now), overflow };
};

/** The note without its overflow, after a new note that holds it: for when the text that it continued has changed. */
export function releaseOverflow(note, now = Date.now()) {
  const id = idFromName(['overflow', note.id, note.overflow]);
  return [
    { ...newNote({ ...note, id }, note.overflow, now), copyOf: note.id },
    { ...note, overflow: '' },
  ];
}

/** The records to store so that no overflow stays on a note that is not full, where nothing would tell of it. */
export const releaseStrayOverflow = (notes) =>
  Object.values(notes).flatMap((note) =>
    note.overflow && lengthOf(note.text) < MAX_NOTE_LENGTH ? releaseOverflow(note) : [],
  );

/**
 * The records that store an editor's draft `{id, targetType, targetId, target, text, baseText}`. `baseText` is what
 * the editor last showed or saved. If the note holds other text by now, from another tab or device, that is kept as a copy.
 * Clearing a note deletes it, and typing on brings it back.
 */
export function saveDraft(notes, { text, baseText, ...fields }, now = Date.now()) {
  const stored = notes[fields.id];
  const storedText = stored ? wholeText(stored) : '';
  if (text === storedText) return [];
  if (isBlank(text))
    return storedText && storedText === baseText ? [{ ...deleteRecord(stored, now), overflow: '' }] : [];
  if (!stored) return [newNote(fields, text, now)];

  const edited = editRecord(stored, split(text), now);
  if (storedText === baseText || storedText === '') return [edited];
  const id = idFromName(['unseen', stored.id, stored.updatedAt]);
  return [{ ...newNote({ ...stored, id }, storedText, now), copyOf: stored.id }, edited];
}
