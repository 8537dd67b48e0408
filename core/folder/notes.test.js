import fc from 'fast-check';
import { createNote, deleteRecord } from './edits.js';
import { saveDraft, wholeText } from './notes.js';
import { lengthOf } from './records.js';

const draft = (text, baseText = '') => ({ id: 'n', targetType: 'talk', targetId: 't1', target: null, text, baseText });
const save = (notes, ...texts) => ({
  ...notes,
  ...Object.fromEntries(saveDraft(notes, draft(...texts)).map((note) => [note.id, note])),
});

test('an untouched draft stores nothing', () => {
  expect(saveDraft({}, draft(''))).toEqual([]);
  expect(saveDraft(save({}, 'a'), draft('a', 'a'))).toEqual([]);
});

test('text past 5,000 characters is kept apart, and joins the note again once there is room', () => {
  const long = `${'𠮷'.repeat(5000)}末`;
  const notes = save({}, long);
  expect([lengthOf(notes.n.text), notes.n.overflow, wholeText(notes.n)]).toEqual([5000, '末', long]);
  expect(save(notes, long.slice(2), long).n).toMatchObject({ text: long.slice(2), overflow: '' });
});

test('text that the editor never showed is kept as a copy on the same talk', () => {
  const notes = save(save(save({}, 'base'), 'from the other tab', 'base'), 'mine', 'base');
  expect(Object.values(notes)).toMatchObject([
    { id: 'n', text: 'mine' },
    { copyOf: 'n', text: 'from the other tab', targetId: 't1' },
  ]);
});

test('typing on in a note that was deleted elsewhere brings it back', () => {
  const notes = save({ n: deleteRecord(save({}, 'a').n) }, 'ab', 'a');
  expect(Object.values(notes)).toMatchObject([{ text: 'ab', deleted: false }]);
});

test('however two editors take turns, all that either typed is in some note', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(0, 1), { maxLength: 20 }), (turns) => {
      let notes = {};
      const shown = ['', ''];
      turns.forEach((editor, turn) => {
        const text = `${shown[editor]}<${turn}>`;
        notes = save(notes, text, shown[editor]);
        shown[editor] = text;
      });
      expect(Object.values(notes).map(wholeText)).toEqual(expect.arrayContaining(shown.filter(Boolean)));
    }),
  );
});

test('clearing a note deletes it, unless it holds text that the user has not seen', () => {
  const note = createNote({ text: 'first' });
  const draft = (text, baseText) => ({ id: note.id, text, baseText });
  const [cleared] = saveDraft({ [note.id]: note }, draft(' \n', 'first'));
  expect(cleared).toMatchObject({ deleted: true, text: '' });
  expect(saveDraft({ [note.id]: cleared }, draft('again', ''))).toMatchObject([{ deleted: false, text: 'again' }]);
  expect(saveDraft({ [note.id]: note }, draft('', 'older'))).toEqual([]);
  expect(saveDraft({}, draft(' ', ''))).toEqual([]);
});
