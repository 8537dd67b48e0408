import { wholeText } from '@congress/core/folder/notes.js';
import { isBlank } from '@congress/core/folder/records.js';
import { isSamePlace, placeOf, selectFolder } from './folderSlice.js';
import { deleteNote, saveNote } from './notes.js';

const SAVE_EVERY_MS = 400;

/**
 * One editor's hold on a note `{id, targetType, targetId}`. `onChange` gets `{text, initialText, revision, status}`:
 * `revision` rises when the text is replaced from elsewhere, and `status` is 'new', 'typing', 'saved', 'failed' or
 * 'deletedElsewhere'. `inCopy` says that the editor has gone on in a conflicting copy.
 */
export function openNote({ dispatch, getState }, identity, onChange) {
  const folder = () => selectFolder(getState());
  const place = placeOf(folder());
  let { id } = identity;
  const kept = folder().drafts[id];
  const stored = folder().notes[id];

  let baseText = kept?.baseText ?? (stored ? wholeText(stored) : '');
  const text = kept?.text ?? baseText;
  let view = { text, initialText: text, revision: 0, status: kept ? 'failed' : text ? 'saved' : 'new' };
  let timer;
  let isSaving = false;
  let isRemoved = false;
  let hasTyped = false;

  function show(fields) {
    view = { ...view, ...fields };
    onChange(view);
  }

  const isUnsaved = () => view.status === 'typing' || view.status === 'failed';

  async function flush() {
    clearTimeout(timer);
    timer = undefined;
    if (isSaving || isRemoved || !isUnsaved()) return;
    const sent = view.text;
    isSaving = true;
    const saved = await dispatch(saveNote({ ...identity, id, text: sent, baseText, place }));
    isSaving = false;
    if (saved) baseText = isBlank(sent) ? '' : sent;
    if (view.text !== sent) await flush();
    else show({ status: saved ? (baseText ? 'saved' : 'new') : 'failed' });
  }

  return {
    view: () => view,
    flush,

    type(typed) {
      hasTyped = true;
      show({ text: typed, status: view.status === 'failed' ? 'failed' : 'typing' });
      timer ??= setTimeout(flush, SAVE_EVERY_MS);
    },

    /** Shows what another tab or device wrote, unless that would take away what the user is typing. */
    follow() {
      const latest = folder().notes[id];
      if (isRemoved || isSaving || !isSamePlace(folder(), place) || !latest || wholeText(latest) === baseText) return;
      // The user's text lost to another device's. Typing on in its copy ends the conflict, which would else recur.
      const isOwnCopy = (note) => note.copyOf === id && !note.deleted && wholeText(note) === baseText;
      const copy = hasTyped && Object.values(folder().notes).find(isOwnCopy);
      if (copy) {
        id = copy.id;
        show({ inCopy: true });
      }
      if (copy || isUnsaved()) return;
      baseText = wholeText(latest);
      // The text of a note deleted elsewhere stays on screen, and typing on brings the note back.
      if (latest.deleted) show({ status: 'deletedElsewhere' });
      else show({ text: baseText, initialText: baseText, revision: view.revision + 1, status: 'saved' });
    },

    async remove() {
      // Nothing may save the text again on the way out.
      isRemoved = true;
      isRemoved = await dispatch(deleteNote(id));
      return isRemoved;
    },
  };
}
