import { applyEdit, touched } from './applyEdit.js';
import { findNewClashes } from './clashes.js';
import { describeEdit } from './editWords.js';
import { EditRefusal } from './refusal.js';

/** What an edit would do to a snapshot: `{moved, clashes, notice}`, or `{refusal: {code, en, ja}}`. */
export function previewEdit(snapshot, edit) {
  try {
    const { content } = applyEdit({ content: snapshot, abstracts: [] }, edit);
    return {
      moved: edit.kind === 'delay' ? touched(snapshot, content, 'session') : [],
      clashes: findNewClashes(snapshot, content),
      notice: describeEdit(snapshot, content, edit).notice,
    };
  } catch (error) {
    if (error instanceof EditRefusal) return { refusal: { code: error.code, ...error.texts } };
    throw error;
  }
}
