import { syncRequestSchema } from '@congress/core/folder/schema.js';
import { parseInput } from '../errors.js';
import { syncFolder } from '../services/folder/sync.js';

export const sync = async ({ server, account, body }) =>
  syncFolder(server.db, account.id, parseInput(syncRequestSchema, body));
