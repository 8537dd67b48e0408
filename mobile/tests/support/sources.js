import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

const SOURCE = join(__dirname, '../../src');

/** The code of each of the app's modules whose path under src/ is wanted. */
export const readSources = (isWanted = () => true) =>
  readdirSync(SOURCE, { recursive: true })
    .filter((file) => file.endsWith('.js') && !file.endsWith('.test.js') && isWanted(file))
    .map((file) => readFileSync(join(SOURCE, file), 'utf8'));
