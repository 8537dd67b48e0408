import { combineFiles } from './workbooks.js';

const files = (names) => names.split(' ').map((name) => ({ name }));

test.each([
  ['a corrected workbook keeps the images', 'old.xlsx map.PNG', 'new.xlsx', 'map.PNG new.xlsx'],
  ['a missing image joins the workbook', 'book.xlsx a.jpg', 'b.webp', 'book.xlsx a.jpg b.webp'],
  ['an image replaces its namesake', 'book.xlsx a.png', 'a.png', 'book.xlsx a.png'],
  ['an archive stands alone', 'book.xlsx a.png', 'all.zip', 'all.zip'],
  ['nothing joins an archive', 'all.zip', 'book.xlsx', 'book.xlsx'],
  ['a file of another kind is not sent again', 'notes.pdf a.png', 'book.xlsx', 'a.png book.xlsx'],
])('%s', (_, earlier, added, sent) => {
  expect(combineFiles(files(earlier), files(added))).toEqual(files(sent));
});
