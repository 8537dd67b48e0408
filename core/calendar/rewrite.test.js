import fc from 'fast-check';
import { rewriteTexts } from './rewrite.js';

const all = (text) => ({ title: text, location: text, notes: text });

test("a rewrite replaces the app's text, keeps the user's around it, and can be repeated", () => {
  const ours = fc.constantFrom('Room 1', 'Room 10', 'Room 1 / Room 2', '第2会場', "$& $'");
  const theirs = fc.string({ unit: fc.constantFrom(...'あ★\n<>') });
  fc.assert(
    fc.property(ours, ours, theirs, theirs, (before, next, above, below) => {
      const rewritten = rewriteTexts(all(above + before + below), all(before), all(next));
      expect(rewritten).toEqual(all(above + next + below));
      expect(rewriteTexts(rewritten, all(before), all(next))).toEqual(rewritten);
    }),
  );
});

test('text that the user put in place of ours stays, behind ours if that has changed', () => {
  expect(rewriteTexts(all('Mine'), all('Old'), all('Old'))).toEqual(all('Mine'));
  expect(rewriteTexts(all('Mine'), all('Old'), all('New'))).toEqual({ ...all('New Mine'), notes: 'New\nMine' });
});

test('where what was written is not known, the notes are kept whole', () => {
  const current = { title: '★ Title', location: 'Room 10', notes: 'O-1\nMine' };
  const next = { title: 'Title', location: 'Room 1', notes: 'O-1' };
  expect(rewriteTexts(current, undefined, next)).toEqual({ ...current, location: 'Room 1' });
  expect(rewriteTexts(current, undefined, { ...next, notes: 'O-2' }).notes).toBe('O-2\nO-1\nMine');
});
