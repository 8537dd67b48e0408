import fc from 'fast-check';
import { fold } from './fold.js';
import { EQUIVALENTS } from './foldTables.js';

test.each([
  ['case and width', 'ＣＴ ｖｏ２', 'ct VO2'],
  ['katakana and hiragana', 'リハビリ ヴ', 'りはびり ゔ'],
  ['half-width kana', 'ﾔﾏﾀﾞ ﾊﾟｰｸ', 'やまだ パーク'],
  ['dakuten written apart', 'か\u3099ん は゜', 'がん ぱ'],
  ['kanji of names', '髙橋 山﨑 齋藤 渡邊 渡邉 澤 𠮷田', '高橋 山崎 斎藤 渡辺 渡辺 沢 吉田'],
  ['kanji of medicine', '頸部 膣 囊胞', '頚部 腟 嚢胞'],
  ['radicals from a PDF', '⼭⽥ ⻑崎', '山田 長崎'],
  ['dashes', 'Ｏー１ a–b −5 ‑', 'O-1 a-b -5 -'],
  ['tildes', '1〜2～3', '1~2~3'],
  ['quotes', 'Crohn’s', "Crohn's"],
  ['Latin accents', 'Müller Satō İ Søren Straße', 'muller sato i soren strasse'],
  ['ligatures and numerals', 'ﬁne Ⅲ ㎎ ₂', 'fine III mg 2'],
  ['spaces and invisible characters', '山田\u3000太\u200b郎\n葛\u{e0100}\u00ad\ufeff', '山田太郎葛'],
])('ignores %s', (_, written, typed) => {
  expect(fold(written)).toBe(fold(typed));
});

test.each([
  ['がん', 'かん'],
  ['ぱ', 'ば'],
  ['ﾊﾞ', 'は'],
  ['びょういん', 'びよういん'],
  ['一', 'ー'],
])('keeps %s apart from %s', (a, b) => {
  expect(fold(a)).not.toContain(fold(b));
});

test('folds to lower-case hiragana, and leaves punctuation', () => {
  expect(fold('Peak ＶＯ２ (ガイド) .*\\')).toBe('peakvo2(がいど).*\\');
});

test('every variant in the table takes effect', () => {
  for (const [variant, usual] of EQUIVALENTS) expect([variant, fold(variant)]).toEqual([variant, usual]);
});

test('folding twice, or normalizing first, changes nothing', () => {
  const tricky = fc.constantFrom(...'かハｶﾞﾟ゛\u3099 e\u0301한ΣİﬁŒ㌔');
  const between = (min, max) => fc.integer({ min, max }).map((point) => String.fromCodePoint(point));
  const unit = fc.oneof(
    tricky,
    between(0, 0x24f),
    between(0x3030, 0x33ff),
    between(0xf900, 0xfb06),
    between(0xff00, 0xffef),
  );
  const text = fc.string({ unit });
  fc.assert(
    fc.property(text, fc.constantFrom('NFC', 'NFKC'), (written, form) => {
      expect(fold(fold(written))).toBe(fold(written));
      expect(fold(written.normalize(form))).toBe(fold(written));
    }),
    { numRuns: 500 },
  );
});

test('folds a text longer than a call can take as arguments', () => {
  expect(fold('ｶﾞA'.repeat(200_000))).toBe('がa'.repeat(200_000));
});
