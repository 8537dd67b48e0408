import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { FIRST_SCREEN } from '../../backend/config/paths.js';
import { ROOT } from '../shell.js';

const SOURCE = join(ROOT, 'mobile/src');

/** As Metro does, takes a file's sibling for the first of `platforms` that has one. */
const siblings = (platforms) => ({
  name: 'siblings',
  setup(build) {
    build.onResolve({ filter: /^\..*\.js$/ }, ({ path, resolveDir }) => {
      const files = platforms.map((platform) => join(resolveDir, path.replace(/js$/, `${platform}.js`)));
      return resolveDir.startsWith(SOURCE) ? { path: files.find(existsSync) } : undefined;
    });
  },
});

/** What the app loads later is no part of its first screen. */
const withoutLateScripts = {
  name: 'without-late-scripts',
  setup: (build) =>
    build.onResolve({ filter: /./ }, ({ kind }) => (kind === 'dynamic-import' ? { external: true } : undefined)),
};

/** Bundles the app's timeline as a module that the server runs, with the page's early script in it. */
export async function writeFirstScreen(folder) {
  const { build } = await import('esbuild');
  const bundle = (entry, options) =>
    build({ entryPoints: [join(SOURCE, 'launch/firstScreen', entry)], bundle: true, minify: true, ...options });

  const early = await bundle('early.js', { write: false, target: 'safari15', plugins: [siblings(['web'])] });
  await bundle('draw.js', {
    outfile: join(folder, FIRST_SCREEN),
    format: 'esm',
    jsx: 'automatic',
    loader: { '.js': 'jsx' },
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.js', '.js', '.json'],
    define: {
      __DEV__: 'false',
      'module.hot': 'undefined',
      'process.env.NODE_ENV': '"production"',
      'process.env.EARLY_SCRIPT': JSON.stringify(early.outputFiles[0].text.trim()),
    },
    plugins: [withoutLateScripts, siblings(['server', 'web'])],
  });
}
