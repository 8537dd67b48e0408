import fc from 'fast-check';
import { findLinks, linkRuns } from './links.js';
import { parseMarkup } from './markup.js';

const hrefs = (text) => findLinks(text).map((link) => link.href);

test.each([
  ['詳細はhttps://example.org/a。次に', 'https://example.org/a'],
  ['（https://example.org/a?b=1&c=2#d）、', 'https://example.org/a?b=1&c=2#d'],
  ['「http://example.org/」をご覧ください', 'http://example.org/'],
  ['https://example.org/からお申し込みください', 'https://example.org/'],
  ['https://example.org/files/抄録集.pdfを参照', 'https://example.org/files/抄録集.pdf'],
  ['See (https://example.org/a_(b)).', 'https://example.org/a_(b)'],
  ['URL:https://example.org/a　です', 'https://example.org/a'],
  ['<a href="https://example.org/">', 'https://example.org/'],
  ['www.example.org/x, then', 'https://www.example.org/x'],
  ['example.or.jp/2027まで', 'https://example.or.jp/2027'],
  ['連絡はa.b@example.orgまで', 'mailto:a.b@example.org'],
  ['E-mail:info@example.org', 'mailto:info@example.org'],
  ['info＠example.org', 'mailto:info@example.org'],
  ['mailto:a@example.org', 'mailto:a@example.org'],
  ['TEL:03-1234-5678（代表）', 'tel:0312345678'],
  ['電話０９０－１２３４－５６７８。', 'tel:09012345678'],
  ['03（1234）5678', 'tel:0312345678'],
  ['(03) 1234-5678.', 'tel:0312345678'],
  ['0120-123-456', 'tel:0120123456'],
  ['Call +81 (0)3 1234 5678', 'tel:+81312345678'],
  ['tel:+81312345678', 'tel:+81312345678'],
  ['https://example.org/03-1234-5678', 'https://example.org/03-1234-5678'],
])('%s leads to %s', (text, href) => {
  expect(hrefs(text)).toEqual([href]);
});

test.each([
  'javascript:alert(1)',
  'javascript://example.org/%0aalert(1)',
  'data:text/html,<b>x</b>',
  'ftp://example.org file:///etc/hosts intent://example.org',
  'Smith et.al, 5 mg.ml, Fig.1, p<0.05',
  '2027-07-17 09-10-2027 〒060-0001 UMIN000012345 0.03-1234-5678.5 0312345678',
  'ISBN 978-04-1234-5678-9, +12 34 56',
])('%s stays text', (text) => {
  expect(hrefs(text)).toEqual([]);
});

test('a link keeps its markup, and a footnote after it is no part of it', () => {
  expect(linkRuns(parseMarkup('<B>https://example.org/a</B><SUP>1</SUP>'))).toEqual([
    { text: 'https://example.org/a', b: true, href: 'https://example.org/a' },
    { text: '1', sup: true },
  ]);
});

test('any text stays whole, and leads only to the web, an email or a phone', () => {
  const parts = 'https:// javascript: mailto: tel: // www. example .org a@ / 03- 1234- 5678 ０ 。 ） 心臓 < " 𠮷 : ftp';
  const text = fc.string({ unit: fc.constantFrom(' ', '\n', ...parts.split(' ')), maxLength: 14, size: 'max' });
  fc.assert(
    fc.property(text, (written) => {
      const runs = linkRuns([{ text: written }]);
      expect(runs.map((run) => run.text).join('')).toBe(written);
      for (const { href } of runs.filter((run) => run.href))
        expect(href).toMatch(/^(https?:\/\/|mailto:|tel:)[^\s。）<"]+$/);
    }),
    { numRuns: 1000 },
  );
});
