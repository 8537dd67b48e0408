import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const MOBILE = fileURLToPath(new URL('../../..', import.meta.url));

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command with no network, and with no setting from a developer's mobile/.env. */
export const expo = (parameters, { cwd = MOBILE, env } = {}) =>
  promisify(execFile)(process.execPath, [CLI, ...parameters], {
    cwd,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      ...env,
    },
  });
