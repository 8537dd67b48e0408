import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expo } from './expo.mjs';

/** One export per platform for all the checks, into the folder that CONGRESS_EXPORTS then names. If set, it is used as it is. */
export default async function exportApps() {
  if (process.env.CONGRESS_EXPORTS) return;
  const folder = mkdtempSync(join(tmpdir(), 'congress-exports-'));
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
  process.env.CONGRESS_EXPORTS = folder;

  const into = (name) => ['export', '--source-maps', '--output-dir', join(folder, name)];
  await expo([...into('web'), '--platform', 'web']);
  // This is the JavaScript that Xcode and Gradle hand to Hermes's compiler, which they do not minify.
  await expo([...into('phones'), '--platform', 'ios', '--platform', 'android', '--no-minify', '--no-bytecode'], {
    env: { EXPO_PUBLIC_API_URL: 'https://congress.test', CONGRESS_TRIAL_BUILD: '1' },
  });
}
