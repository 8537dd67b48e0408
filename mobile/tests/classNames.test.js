// NativeWind is off in the other tests. Here it runs as on a phone, on the style sheet compiled for that phone.
import { parseSync, traverse } from '@babel/core';
import { buildSnapshot } from '@congress/core/testing/snapshots.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { Platform, StyleSheet } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
import { injectData, setupAllComponents } from 'react-native-css-interop/test';
import { loadBundledSnapshot } from '../assets/program/index.js';
import { PAGES, TABS } from '../src/navigation/routes.js';
import { palettes } from '../src/styles/colors.js';
import { congressPalette } from '../src/styles/congressPalette.js';
import { launchApp } from './support/app.js';
import { readSources } from './support/sources.js';

const css = execFileSync(process.execPath, [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'], {
  cwd: join(__dirname, '..'),
  env: { ...process.env, NATIVEWIND_OS: Platform.OS },
  stdio: 'pipe',
});
const sheet = cssToReactNativeRuntime(css, { inlineRem: 16 });

const hasStyle = (name) => Boolean(sheet.rules[name]?.n?.some((rule) => rule.d?.length));

/** The words of each string in a className, and of any other that holds a class, as the tables of tones do. */
function classNamesIn(code) {
  const names = [];
  traverse(parseSync(code, { configFile: false, parserOpts: { plugins: ['jsx'] } }), {
    'StringLiteral|TemplateElement'(path) {
      const words = (path.node.value.raw ?? path.node.value).match(/\S+/g) ?? [];
      const attribute = path.findParent((parent) => parent.isJSXAttribute())?.node.name.name;
      const isClassName = /className$/i.test(attribute) && !path.parentPath.isBinaryExpression();
      const holdsClass = words.some((word) => /^(bg|text)-/.test(word) || (word.includes('-') && word in sheet.rules));
      if (isClassName || holdsClass) names.push(...words);
    },
  });
  return names;
}

beforeAll(setupAllComponents);
beforeEach(() => injectData(sheet));

test('every class name that a phone meets compiles to a native style', () => {
  const names = readSources((file) => !/\bweb\b/.test(file)).flatMap(classNamesIn);
  expect(names).toEqual(expect.arrayContaining(['flex-1', 'text-ink', 'roomy:p-4']));
  expect(names.filter((name) => !name.startsWith('web:') && !hasStyle(name))).toEqual([]);
});

const { sessions, talks, people, rooms, categories, exhibitors } = loadBundledSnapshot();
const samples = { sessions, talks, people, rooms, categories, exhibitors };
const paths = [...Object.values(TABS).map((tab) => tab.path), ...Object.values(PAGES)].map((path) =>
  path.replace(/(\w+)\/:id/, (_, kind) => `${kind}/${samples[kind]?.[0]?.id ?? 'new'}`),
);

test.each(paths)('on /%s every className becomes a style, with its colors resolved', async (path) => {
  await launchApp({ path: `/${path}` });
  const views = screen.root.findAll((node) => typeof node.type === 'string').map((node) => node.props);
  expect(views.flatMap((props) => props.className ?? props.contentContainerClassName ?? [])).toEqual([]);

  const colors = views
    .flatMap((props) => Object.entries(StyleSheet.flatten(props.style) ?? {}))
    .flatMap(([property, value]) => (/color$/i.test(property) && value) || []);
  expect(colors).toContain(palettes.light.gold);
  expect(colors.filter((color) => typeof color !== 'string' || color.includes('var('))).toEqual([]);
});

test("colors follow the congress's and the chosen theme, and a control dims while it is pressed", async () => {
  const snapshot = buildSnapshot();
  snapshot.congress.color = '#B0245A';
  await launchApp({ snapshot, path: '/more/settings' });
  for (const name of ['Dark', 'Light']) {
    fireEvent.press(screen.getByRole('radio', { name }));
    const { brand } = congressPalette(name.toLowerCase(), '#B0245A');
    const heading = screen.getByRole('heading', { name: 'Settings' });
    expect(heading).toHaveStyle({ color: brand, fontSize: 17, fontFamily: 'Montserrat' });
  }

  const tab = screen.getByRole('tab', { name: 'Search' });
  fireEvent(tab, 'pressIn');
  expect(StyleSheet.flatten(tab.props.style).opacity).toBeCloseTo(0.6);
});
