import { exhibitorsAt, sendersOf } from './exhibitors.js';

const program = {
  exhibitors: [
    { id: 'heart', nameJa: '心臓メディカル', nameEn: 'Heart Medical', booth: 'A-1' },
    { id: 'books', nameJa: '医学書店', nameEn: '', booth: 'A-11' },
    { id: 'press', nameJa: '医学出版', nameEn: '', booth: 'A-11' },
    { id: 'b2', nameJa: 'B2', nameEn: 'B2', booth: '' },
    { id: 'shoes', nameJa: '靴工房', nameEn: '', booth: 'B2' },
  ],
};

test.each([
  ['心臓 ﾒﾃﾞｨｶﾙ', ['heart']],
  ['heart medical', ['heart']],
  ['Ａ－１', ['heart']],
  ['A-11', ['books', 'press']],
  ['B2', ['b2']],
  ['Heart', []],
  [' ', []],
])('the booth "%s" stands for %j', (booth, ids) => {
  expect(exhibitorsAt(program, booth).map(({ id }) => id)).toEqual(ids);
});

test("the organizer's notice is no exhibitor's, whatever its sender is called", () => {
  expect(sendersOf(program, { senderType: 'organizer', senderName: 'A-1' })).toEqual([]);
  expect(sendersOf(program, { senderType: 'exhibitor', senderName: 'A-1' })).toHaveLength(1);
});
