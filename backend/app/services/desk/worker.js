// The process that workers.js starts. It runs one job at a time, on a database connection of its own.
import { openDatabase } from '../../../database/connection.js';
import { JOBS } from './jobs.js';

const DATABASE_WAIT_MS = 20_000;

let parts = [];

async function runJob({ name, input, settings }) {
  const bytes = Buffer.concat(parts);
  parts = [];
  const db = await openDatabase(settings, { waitMs: DATABASE_WAIT_MS });
  const result = await JOBS[name](db, input, bytes).finally(() => db.destroy());
  // The server passes bytes on without parsing them.
  return result instanceof Uint8Array ? result : Buffer.from(JSON.stringify(result));
}

const describe = ({ code, texts, status, retryAfter, cause, details, stack }, language) => ({
  ...{ code, texts, status, retryAfter, stack },
  causeCode: cause?.code,
  details: texts && details?.(language),
});

process.on('message', async (message) => {
  if (message.part) return parts.push(message.part);
  const reply = await runJob(message).then(
    (result) => ({ result }),
    (error) => ({ error: describe(error, message.input.language) }),
  );
  process.send(reply);
});

// It ends with the server, and no sooner: Ctrl+C reaches both, and the server lets calls under way finish.
if (!process.connected) process.exit();
process.on('disconnect', () => process.exit());
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
