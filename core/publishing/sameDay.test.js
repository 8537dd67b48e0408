import fc from 'fast-check';
import { noticeEditSchema } from '../notices/schema.js';
import { contentSchema } from '../program/schema.js';
import {
  at,
  buildPerson,
  buildRoom,
  buildSession,
  buildSnapshot,
  buildTalk,
  DAY_1,
  DAY_2,
} from '../testing/snapshots.js';
import { applyEdit, findItem } from './applyEdit.js';
import { listChanges } from './changeList.js';
import { changedMeanwhile, findUndone, marksOf } from './conflicts.js';
import { editSchema } from './editSchema.js';
import { previewEdit } from './sameDay.js';

const span = (from, to, day) => ({ start: at(from, day), end: at(to, day) });
const content = buildSnapshot({
  rooms: [buildRoom('hall', { nameJa: '第1会場', nameEn: 'Room 1' }), buildRoom('annex')],
  people: [buildPerson('sato', { affiliation: '東病院' })],
  sessions: [
    buildSession('first', { titleJa: 'シンポジウム', titleEn: 'Symposium', chairIds: ['sato'] }),
    buildSession('second', span('10:10', '11:00')),
    buildSession('beside', { roomIds: ['annex'], chairIds: ['ito'], ...span('10:00', '11:00') }),
    buildSession('tomorrow', span('10:10', '11:00', DAY_2)),
  ],
  talks: [
    buildTalk('paper', 'first', { authorIds: ['ito', 'kato'], hasAbstract: true, ...span('09:30', '10:00') }),
    buildTalk('lecture', 'second', { authorIds: ['mori'], affiliations: ['西大学'], authorAffiliations: [[0]] }),
  ],
});
const program = { content, abstracts: [{ talkId: 'paper', bodyJa: '本文', bodyEn: '' }] };

const ofSession = (kind, id, fields) => editSchema.parse({ kind, type: 'session', id, ...fields });
const ofTalk = (kind, id, fields) => editSchema.parse({ kind, type: 'talk', id, ...fields });
const delay = (minutes, restOfRoom) => ofSession('delay', 'first', { minutes, restOfRoom });
const edited = (edit) => findItem(applyEdit(program, edit).content, edit);
const retitle = (type, id, titleJa = '新題') => ({ kind: 'title', type, id, titleJa, titleEn: '' });

test('a delay takes its talks along, and names the room and the speaker that it books twice', () => {
  expect(applyEdit(program, delay(20)).content.talks[0]).toMatchObject(span('09:50', '10:20'));
  expect(previewEdit(content, delay(20))).toMatchObject({
    moved: [span('09:20', '10:20')],
    clashes: [
      { kind: 'room', en: 'Room 1 is booked twice: "Symposium" (09:20–10:20) and "second" (10:10–11:00).' },
      { kind: 'person', ja: 'ito：「paper paper」（09:50–10:20）と「beside」（10:00–11:00）が重なります。' },
    ],
    notice: {
      title: '【時間変更】シンポジウム / New time: Symposium',
      body:
        '7月17日(土)の「シンポジウム」は20分遅れて、09:20–10:20に行います（変更前 09:00–10:00）。\n\n' +
        '"Symposium" on Sat, Jul 17 starts 20 min later: 09:20–10:20 instead of 09:00–10:00.',
    },
  });
});

test("a notice's title names an item once if it has one name", () => {
  expect(previewEdit(content, ofSession('delay', 'second', { minutes: 5 })).notice.title).toBe(
    '【時間変更】second / New time',
  );
});

test("the rest of the room's day moves too, and no other room or day", () => {
  const { moved, clashes } = previewEdit(content, delay(20, true));
  expect(moved.map(({ id }) => id)).toEqual(['first', 'second']);
  expect(clashes.map(({ kind }) => kind)).toEqual(['person']);
});

test('a session that crosses midnight changes the days', () => {
  const late = { content: buildSnapshot({ sessions: [buildSession('first', span('23:50', '23:59'))] }), abstracts: [] };
  expect([late, applyEdit(late, delay(20))].map((one) => one.content.days)).toEqual([[DAY_1], [DAY_2]]);
});

test('a cancelled session holds no room', () => {
  const move = ofSession('room', 'second', { roomIds: ['annex'] });
  expect(previewEdit(content, move).clashes).toHaveLength(1);
  expect(previewEdit(applyEdit(program, ofSession('cancel', 'beside')).content, move).clashes).toEqual([]);
});

test('a co-author takes over a paper, and a lecturer is replaced with their affiliation', () => {
  expect(edited(ofTalk('speaker', 'paper', { replaces: 'ito', person: { id: 'kato' } }))).toMatchObject({
    speakerIds: ['kato'],
    authorIds: ['ito', 'kato'],
  });
  const { talks, people } = applyEdit(
    program,
    ofTalk('speaker', 'lecture', { replaces: 'mori', person: { id: 'sato' } }),
  ).content;
  expect(talks[1]).toMatchObject({ authorIds: ['sato'], affiliations: ['東病院'], authorAffiliations: [[0]] });
  expect(people.map(({ id }) => id)).toEqual(['sato', 'ito', 'kato']);
});

test('a withdrawn talk loses its abstract', () => {
  const { abstracts, content: after } = applyEdit(program, ofTalk('withdraw', 'paper'));
  expect([abstracts, after.talks[0]]).toMatchObject([[], { withdrawn: true, hasAbstract: false }]);
});

test.each([
  ['no_change', delay(0)],
  ['no_change', ofSession('room', 'first', { roomIds: ['hall'] })],
  ['no_change', ofTalk('withdraw', 'paper', { withdrawn: false })],
  ['invalid_edit', ofSession('room', 'first', { roomIds: ['nowhere'] })],
  ['invalid_edit', ofSession('cancel', 'unknown')],
  ['invalid_edit', ofSession('chair', 'first', { replaces: 'ito', person: null })],
  ['invalid_edit', ofSession('chair', 'first', { replaces: null, person: { id: 'sato' } })],
  ['invalid_edit', retitle('talk', 'paper', '')],
])('%s: %j', (code, edit) => expect(previewEdit(content, edit).refusal.code).toBe(code));

test.each([
  [true, delay(10), ofSession('room', 'first', { roomIds: ['annex'] })],
  [true, ofSession('delay', 'second', { minutes: 5 }), delay(10, true)],
  [
    true,
    ofTalk('abstract', 'paper', { bodyJa: '一', bodyEn: '' }),
    ofTalk('abstract', 'paper', { bodyJa: '二', bodyEn: '' }),
  ],
  [false, retitle('session', 'second'), delay(10, true)],
  [false, delay(10), retitle('talk', 'paper')],
  [false, ofTalk('withdraw', 'paper'), delay(10)],
])('changed meanwhile is %s after %j for %j', (expected, first, second) =>
  expect(changedMeanwhile(program, applyEdit(program, first), second)).toBe(expected),
);

test('the list of changes has old beside new, by name', () => {
  const edits = [
    delay(10),
    ofSession('chair', 'first', { replaces: 'sato', person: { nameJa: '林 一' } }),
    ofTalk('abstract', 'paper', { bodyJa: '訂正', bodyEn: '' }),
  ];
  const items = listChanges(program, edits.reduce(applyEdit, program), 'ja');
  expect(items.map(({ name, fields }) => [name, ...fields.map((f) => `${f.label}: ${f.before} → ${f.after}`)])).toEqual(
    [
      ['シンポジウム', '日時: 2027-07-17 09:00–10:00 → 2027-07-17 09:10–10:10', '座長: sato → 林 一'],
      ['paper paper', '日時: 2027-07-17 09:30–10:00 → 2027-07-17 09:40–10:10'],
      ['paper paper', '本文（日本語）: 本文 → 訂正'],
    ],
  );
});

test('any run of edits leaves a valid program, a notice that fits, and a change that a stale draft is seen to undo', () => {
  const one = fc.constantFrom;
  const [session, talk] = [one('first', 'second', 'beside'), one('paper', 'lecture')];
  const id = one('sato', 'ito', 'kato', 'mori');
  const person = fc.oneof(fc.record({ id }), fc.constant({ id: 'hayashi', nameJa: '林', affiliation: '南病院' }));
  const text = one('', '文', '長'.repeat(1000));
  const kind = (name, type, fields) =>
    fc.record({ kind: one(name), type: one(type), id: type === 'talk' ? talk : session, ...fields });
  const anyEdit = fc.oneof(
    kind('delay', 'session', { minutes: fc.integer({ min: -720, max: 720 }), restOfRoom: fc.boolean() }),
    kind('room', 'session', { roomIds: fc.subarray(['hall', 'annex'], { minLength: 1 }) }),
    kind('chair', 'session', { replaces: fc.option(id), person: fc.option(person) }),
    kind('speaker', 'talk', { replaces: fc.option(id), person, staysAuthor: fc.boolean() }),
    kind('cancel', 'session', { cancelled: fc.boolean() }),
    kind('withdraw', 'talk', { withdrawn: fc.boolean() }),
    kind('title', 'talk', { titleJa: text, titleEn: text }),
    kind('abstract', 'talk', { bodyJa: one('', '別文'), bodyEn: one('', 'Other') }),
  );
  function step(before, edit) {
    const { refusal, notice } = previewEdit(before.content, edit);
    if (refusal || (edit.kind === 'abstract' && findItem(before.content, edit).hasAbstract)) return before;
    const after = applyEdit(before, edit);
    expect(contentSchema.safeParse(after.content).error).toBeUndefined();
    expect(noticeEditSchema.safeParse(notice).error).toBeUndefined();
    expect(after.abstracts.map(({ talkId }) => talkId)).toEqual(
      after.content.talks.filter(({ hasAbstract }) => hasAbstract).map((record) => record.id),
    );
    expect(listChanges(before, after, 'en')).not.toEqual([]);
    const kept = [{ marks: marksOf(before, after, edit) }];
    expect([findUndone(kept, after, before), findUndone(kept, after, after)]).toEqual([kept, []]);
    return after;
  }
  fc.assert(fc.property(fc.array(anyEdit, { maxLength: 8 }), (edits) => void edits.reduce(step, program)));
});
