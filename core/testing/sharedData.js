import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

/** The path of real test data in the `shared` folder beside the project, or null where it is not there. */
export function sharedData(relativePath) {
  const path = fileURLToPath(new URL(`../../../shared/${relativePath}`, import.meta.url));
  return existsSync(path) ? path : null;
}
