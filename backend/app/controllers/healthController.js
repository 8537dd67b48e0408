import { createWriteCheck } from '../services/health.js';

export function createHealthCheck({ db }) {
  const checkWriting = createWriteCheck(db);
  return () => checkWriting().then(() => ({ status: 'ok' }));
}
