import { wholeText } from '@congress/core/folder/notes.js';
import { selectFolder } from './folderSlice.js';
import { deleteNote, saveNote } from './notes.js';

const SAVE_EVERY_MS = 400;

/**
 * One editor's hold on a note `{id, targetType, targetId}`. `onChange` gets `{text, initialText, revision, status}`:
 * `revision` rises when the text is replaced from elsewhere, and `status` is 'new', 'typing', 'saved', 'failed' or
 * 'deletedElsewhere'.
 */
export function openNote({ dispatch, getState }, identity, onChange) {
  const storedNote = () => selectFolder(getState()).notes[identity.id];
  const { congressId, drafts } = selectFolder(getState());
  const kept = drafts[identity.id];
  const stored = storedNote();

  let baseText = kept?.baseText ?? (stored ? wholeText(stored) : '');
  const text = kept?.text ?? baseText;
  let view = { text, initialText: text, revision: 0, status: kept ? 'failed' : text ? 'saved' : 'new' };
  let timer;
  let isSaving = false;
  let isRemoved = false;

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
    const saved = await dispatch(saveNote({ ...identity, text: sent, baseText }, congressId));
    isSaving = false;
    if (saved) baseText = sent;
    if (view.text !== sent) await flush();
    else show({ status: saved ? 'saved' : 'failed' });
  }

  return {
    view: () => view,
    flush,

    type(typed) {
      show({ text: typed, status: view.status === 'failed' ? 'failed' : 'typing' });
      timer ??= setTimeout(flush, SAVE_EVERY_MS);
    },

    /** Shows what another tab or device wrote, unless the user has typed something that is not stored yet. */
    follow() {
      const latest = storedNote();
      if (isRemoved || isUnsaved() || !latest || wholeText(latest) === baseText) return;
      baseText = wholeText(latest);
      // The text of a note deleted elsewhere stays on screen, and typing on brings the note back.
      if (latest.deleted) show({ status: 'deletedElsewhere' });
      else show({ text: baseText, initialText: baseText, revision: view.revision + 1, status: 'saved' });
    },

    async remove() {
      // Nothing may save the text again on the way out.
      isRemoved = true;
      isRemoved = await dispatch(deleteNote(identity.id));
      return isRemoved;
    },
  };
}
