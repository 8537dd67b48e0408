import { bracketed, searchable } from '../testing/searchable.js';
import { buildRoom, buildSession, buildSnapshot, buildTalk } from '../testing/snapshots.js';

const exhibitor = (id, fields) => ({ id, nameEn: '', descriptionJa: '', descriptionEn: '', roomId: null, ...fields });

const { find, cards } = searchable(
  buildSnapshot({
    rooms: [buildRoom('hall', { nameJa: '展示ホール' })],
    labels: [{ id: 'credit', nameJa: '指導士単位', nameEn: 'Credits' }],
    sessions: [
      buildSession('ten', { code: 'シンポジウム10', sponsor: '架空製薬', descriptionJa: '多職種で<b>議論</b>する' }),
      buildSession('one', { code: 'シンポジウム1', codeEn: 'Symposium 1', labelIds: ['credit'] }),
    ],
    talks: [
      buildTalk('P1-1', 'one', { board: 'A-12', keywords: ['フレイル', 'gait speed'] }),
      buildTalk('P1-2', 'one', { board: 'A-1' }),
    ],
    exhibitors: [
      exhibitor('books', { nameJa: '医書店', booth: 'E-10' }),
      exhibitor('gas', { nameJa: '青波器械', booth: 'E-1', descriptionJa: '呼気ガス分析装置', roomId: 'hall' }),
    ],
  }),
);

test.each([
  ['シンポジウム１', ['session:one', 'session:ten']],
  ['symposium 1', ['session:one']],
  ['単位', ['session:one']],
  ['credits', ['session:one']],
  ['架空製薬', ['session:ten']],
  ['多職種', ['session:ten']],
  ['ふれいる', ['talk:P1-1']],
  ['a-01', ['talk:P1-2']],
  ['A-1', ['talk:P1-2', 'talk:P1-1']],
  ['E1', ['exhibitor:gas', 'exhibitor:books']],
  ['呼気ガス', ['exhibitor:gas']],
])('%s finds %j', (query, expected) => expect(find(query)).toEqual(expected));

test("a card has the session's code, the poster's board or the exhibitor's booth", () => {
  expect(bracketed(cards('単位', 'en')[0].label)).toBe('Symposium 1');
  expect(bracketed(cards('A-12')[0].stand)).toBe('【A-12】');
  expect([cards('a-012')[0].label, cards('a-012')[0].stand].map(bracketed)).toEqual(['P1-1', '【A-12】']);
  const [{ title, stand, place }] = cards('青波');
  expect([title, stand, place].map(bracketed)).toEqual(['【青波】器械', 'E-1', '展示ホール']);
});

test("a session's card names its sponsor once, whatever found it", () => {
  expect(bracketed(cards('多職種')[0].sponsor)).toBe('架空製薬');
  const [{ sponsor, excerpts }] = cards('架空製薬');
  expect([bracketed(sponsor), excerpts]).toEqual(['【架空製薬】', []]);
});

test('markup in a description is quoted as text', () => {
  expect(cards('議論')[0].excerpts.map(({ runs }) => bracketed(runs))).toEqual(['多職種で<b>【議論】</b>する']);
});
