import { AppError } from '../errors.js';
import { readEpoch } from '../services/epoch.js';

export async function showHealth(request) {
  try {
    await readEpoch(request.server.db);
  } catch (cause) {
    throw new AppError('database_unreachable', 'The database cannot be reached.', { status: 503, cause });
  }
  return { status: 'ok' };
}
