import fc from 'fast-check';
import { areas } from '../src/locales/areas.js';
import staff from '../src/locales/staff.js';
import { categoryColors } from '../src/styles/categoryColors.js';
import { palettes } from '../src/styles/colors.js';
import { congressPalette } from '../src/styles/congressPalette.js';
import { contrast } from '../src/styles/contrast.js';
import { readSources } from './support/sources.js';

const flatten = (texts, prefix) =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[`${prefix}.${key}`, text]] : flatten(text, `${prefix}.${key}`),
  );
const entriesIn = (language) =>
  Object.entries({ ...areas, staff }).flatMap(([name, area]) => flatten(area[language], name));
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

const PAIRS = [
  ...['ink', 'soft', 'muted', 'brand', 'danger'].flatMap((text) =>
    ['page', 'surface', 'sunken', 'brand-tint'].map((ground) => [text, ground]),
  ),
  ...['danger', 'success', 'warning'].flatMap((tone) => [tone, 'brand'].map((text) => [text, `${tone}-tint`])),
  ['on-brand', 'brand'],
  ['on-brand', 'danger'],
  ['bar-active', 'bar'],
  ['bar-idle', 'bar'],
  ['on-gold', 'gold'],
  ['ink', 'highlight'],
];
const illegibleIn = (palette) => PAIRS.filter(([text, ground]) => contrast(palette[text], palette[ground]) < 4.5);

const channel = fc.oneof(fc.constantFrom(0, 255), fc.noBias(fc.nat(255)));
const anyColor = fc.tuple(channel, channel, channel).map((channels) => `#${Buffer.from(channels).toString('hex')}`);

describe.each(Object.entries(palettes))('in %s', (scheme, palette) => {
  test('text meets WCAG AA on its grounds, whatever the color of the congress', () => {
    expect(congressPalette(scheme, '')).toBe(palette);
    expect(illegibleIn(palette)).toEqual([]);
    fc.assert(
      fc.property(anyColor, (color) => void expect(illegibleIn(congressPalette(scheme, color))).toEqual([])),
      { numRuns: 500 },
    );
  });

  test('a block is legible on any category color', () => {
    fc.assert(
      fc.property(anyColor, (color) => {
        const { tint, ink } = categoryColors(color, palette);
        expect(Math.min(contrast(ink, tint), contrast(palette.ink, tint))).toBeGreaterThanOrEqual(4.5);
      }),
    );
  });
});

test('a color that is legible as it is stays as it is', () => {
  expect(congressPalette('light', '#7a1f3d')).toMatchObject({ brand: '#7a1f3d', bar: '#7a1f3d' });
});
