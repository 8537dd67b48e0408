import fc from 'fast-check';
import { areas } from '../src/locales/areas.js';
import { categoryColors, contrast } from '../src/styles/categoryColors.js';
import { palettes } from '../src/styles/colors.js';
import { readSources } from './support/sources.js';

const flatten = (texts, prefix) =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[`${prefix}.${key}`, text]] : flatten(text, `${prefix}.${key}`),
  );
const entriesIn = (language) => Object.entries(areas).flatMap(([name, area]) => flatten(area[language], name));
const keysIn = (language) => [...new Set(entriesIn(language).map(([key]) => key.replace(/_(one|other)$/, '')))].sort();

test('every text exists in both languages', () => {
  expect(keysIn('ja')).toEqual(keysIn('en'));
  expect([...entriesIn('ja'), ...entriesIn('en')].filter(([, text]) => !text)).toEqual([]);
});

// Hermes has no Intl.PluralRules, and i18next then asks for "_one" in any language. A bare key serves every count.
test('no Japanese text has a plural form', () => {
  expect(entriesIn('ja').filter(([key]) => /_(one|other)$/.test(key))).toEqual([]);
});

const code = readSources().join('\n');
const captures = (pattern) => [...code.matchAll(pattern)].map((match) => match[1]);

test('every text is used: by its key, by a key built in a template, or in a group that the code names', () => {
  const quoted = new Set(captures(/['"](\w+\.[\w.]+)['"]/g));
  const built = captures(/`(\w+\.[\w.]*\$\{[^`]+)`/g).map(
    (template) => new RegExp(`^${template.replace(/\$\{[^}]+\}/g, '\\w+')}$`),
  );
  const isUsed = (key) =>
    quoted.has(key) || quoted.has(key.replace(/\.\w+$/, '')) || built.some((pattern) => pattern.test(key));
  expect(keysIn('en').filter((key) => !isUsed(key))).toEqual([]);
});

test('every text that the code names exists', () => {
  const named = captures(/\bt\('([^']+)'/g);
  const known = new Set(keysIn('en'));
  expect(named.length).toBeGreaterThan(100);
  expect(named.filter((key) => !known.has(key))).toEqual([]);
});

describe.each(Object.entries(palettes))('in %s', (_, palette) => {
  test('text meets WCAG AA on its grounds', () => {
    const onPlain = ['ink', 'soft', 'muted', 'brand', 'danger'].flatMap((text) =>
      ['page', 'surface', 'sunken', 'brand-tint'].map((ground) => [text, ground]),
    );
    const onTints = ['danger', 'success', 'warning'].map((text) => [text, `${text}-tint`]);
    const others = [
      ['on-brand', 'brand'],
      ['on-brand', 'danger'],
      ['bar-active', 'bar'],
      ['bar-idle', 'bar'],
      ['on-gold', 'gold'],
      ['ink', 'highlight'],
    ];
    expect(
      [...onPlain, ...onTints, ...others].filter(([text, ground]) => contrast(palette[text], palette[ground]) < 4.5),
    ).toEqual([]);
  });

  test('a block is legible on any category color', () => {
    fc.assert(
      fc.property(fc.nat(0xffffff), (number) => {
        const { tint, ink } = categoryColors(`#${number.toString(16).padStart(6, '0')}`, palette);
        expect(Math.min(contrast(ink, tint), contrast(palette.ink, tint))).toBeGreaterThanOrEqual(4.5);
      }),
    );
  });
});
