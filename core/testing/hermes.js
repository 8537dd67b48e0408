// Runs plain JavaScript on Hermes, the phones' engine, through the command-line build that npm has.
import { execFileSync, spawnSync } from 'node:child_process';
import { appendFileSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

const require = createRequire(import.meta.url);
const FOLDER = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[process.platform] ?? '';
const HERMES = join(dirname(require.resolve('hermes-engine-cli/package.json')), FOLDER, 'hermes');

/** There are x86-64 builds only. */
export const hermesRunsHere = () => spawnSync(HERMES, ['--version']).status === 0;

/** A module and its imports as one script that defines `entry`. As in Metro, only what Hermes lacks is transformed. */
export function bundleForHermes(path) {
  const { outputFiles } = require('esbuild').buildSync({
    entryPoints: [path],
    bundle: true,
    write: false,
    globalName: 'entry',
    target: 'es2016',
    logLevel: 'error',
  });
  return require('@babel/core').transformSync(outputFiles[0].text, {
    babelrc: false,
    configFile: false,
    compact: true,
    sourceType: 'script',
    presets: [
      [require.resolve('@babel/preset-env'), { exclude: ['transform-regenerator', 'transform-typeof-symbol'] }],
    ],
  }).code;
}

/**
 * Compiles a bundle and its input to bytecode at `path`. Gives a function that starts Hermes on it and returns what the
 * module's default export returned for that input, through JSON. Bytes given to that function reach the module as its
 * second argument, with no new compilation: Hermes hands over what follows the bytecode as its epilogue.
 */
export function compileForHermes(bundle, input, path) {
  const call = `print(JSON.stringify(entry.default(${JSON.stringify(input)}, HermesInternal.getEpilogues().pop())));`;
  writeFileSync(`${path}.js`, `${bundle}\n${call}`);
  execFileSync(HERMES, ['-O', '-w', '-emit-binary', '-out', path, `${path}.js`]);
  const { size } = statSync(path);
  // Hermes prints in the locale's encoding.
  const options = { maxBuffer: 2 ** 30, env: { ...process.env, LC_ALL: 'C.UTF-8' } };
  return (bytes = new Uint8Array()) => {
    truncateSync(path, size);
    appendFileSync(path, bytes);
    return JSON.parse(execFileSync(HERMES, ['-b', path], options));
  };
}
