import { roleIn } from './roles.js';

test.each([
  ['コメンテーター', 'コメンテーター', 'Commentator'],
  ['ｺﾒﾝﾃｰﾀ', 'ｺﾒﾝﾃｰﾀ', 'Commentator'],
  ['Moderators', '司会', 'Moderators'],
  ['co-chair', '共同座長', 'co-chair'],
  ['症例提示／Case Presenter', '症例提示', 'Case Presenter'],
  ['企画/運営', '企画/運営', '企画/運営'],
  ['Interpreter', 'Interpreter', 'Interpreter'],
  ['', '', ''],
])('the role %j in each language', (role, ja, en) => {
  expect([roleIn(role, 'ja'), roleIn(role, 'en')]).toEqual([ja, en]);
});
