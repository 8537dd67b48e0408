import { createTag, deleteRecord, editRecord } from '@congress/core/folder/edits.js';
import { cleanTagName, tagProblem } from '@congress/core/folder/tags.js';
import { editFolder } from './editFolder.js';

/** Creates a tag, or edits that of `id`. Gives `{tag}`, or `{problem}`: one of tagProblem's, or 'notSaved'. */
export const saveTag =
  ({ id, name, color }) =>
  async (dispatch) => {
    let outcome;
    const saved = await dispatch(
      editFolder(({ tags }) => {
        const problem = tagProblem(tags, name, tags[id] && id);
        const fields = { name: cleanTagName(name), color };
        outcome = problem ? { problem } : { tag: tags[id] ? editRecord(tags[id], fields) : createTag(fields) };
        return { tags: problem ? [] : [outcome.tag] };
      }),
    );
    return saved ? outcome : { problem: 'notSaved' };
  };

/** No favorite is rewritten: readers pass over a deleted tag. */
export const deleteTag = (id) => editFolder(({ tags }) => ({ tags: tags[id] ? [deleteRecord(tags[id])] : [] }));
