// Reading, comparing and writing a whole program takes seconds, and a workbook may take any amount of memory. So the
// desk's heavy calls run in processes of their own, where attendees do not wait for them and a crash ends one call.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { AppError } from '../../errors.js';
import { busy, createLanes } from '../pacing.js';

const WORKER = fileURLToPath(new URL('./worker.js', import.meta.url));
export const WORKER_LIMITS = { lanes: 2, waiting: 6, ms: 100_000, heapMegabytes: 1536 };
// Long enough to go from a preview to its publish. After that, the memory is better given back.
const IDLE_MS = 60_000;
// A message is copied in one go, so an upload goes in parts.
const PART_BYTES = 1024 * 1024;

const tooHeavy = () =>
  new AppError(
    'too_heavy',
    {
      en: 'This needed more time or memory than the server allows, and was stopped. Remove sheets and rows that are not part of the program.',
      ja: 'サーバーが許す時間かメモリの上限を超えたため、中止しました。プログラムに関係のないシートや行を削除してください。',
    },
    { status: 422 },
  );

function toError({ code, texts, status, retryAfter, causeCode, details, stack }) {
  if (!texts) return Object.assign(new Error(), { code, stack });
  return new AppError(code, texts, { status, retryAfter, cause: { code: causeCode }, details: () => details });
}

function startWorker({ heapMegabytes }) {
  const child = fork(WORKER, {
    execArgv: [`--max-old-space-size=${heapMegabytes}`],
    serialization: 'advanced',
    stdio: 'ignore',
  });
  return { child, ended: once(child, 'exit').catch(() => [1]) };
}

async function ask({ child, ended }, job, bytes) {
  // If the worker is gone, its exit says why.
  const send = (message) => new Promise((resolve) => child.send(message, resolve));
  const answer = new Promise((resolve) => child.once('message', resolve));
  for (let at = 0; at < bytes.length; at += PART_BYTES) await send({ part: bytes.subarray(at, at + PART_BYTES) });
  await send(job);
  const stopped = ended.then(([code, signal]) => {
    // Out of memory, Node aborts, which Windows shows as this code.
    throw signal || code === 134 ? tooHeavy() : new Error(`A worker ended with code ${code}`);
  });
  return Promise.race([answer, stopped]);
}

/** Gives `{run, stop}`. `run(name, input, bytes?)` resolves to the bytes that the job of that name in jobs.js makes. */
export function createWorkers({ dataDir, databaseUrl }, limits = WORKER_LIMITS) {
  const lanes = createLanes(limits.lanes);
  const [all, idle] = [new Set(), new Set()];

  function takeWorker() {
    const [worker = startWorker(limits)] = idle;
    if (!all.has(worker)) worker.ended.then(() => [all, idle].forEach((set) => set.delete(worker)));
    all.add(worker);
    idle.delete(worker);
    return worker;
  }

  function endAfter(ms, worker) {
    clearTimeout(worker.timer);
    worker.timer = setTimeout(() => {
      idle.delete(worker);
      worker.child.kill('SIGKILL');
    }, ms).unref();
  }

  async function runNow(name, input, bytes) {
    const worker = takeWorker();
    endAfter(limits.ms, worker);
    const { result, error } = await ask(worker, { name, input, settings: { dataDir, databaseUrl } }, bytes);
    if (!worker.child.killed) idle.add(worker);
    endAfter(IDLE_MS, worker);
    if (error) throw toError(error);
    return result;
  }

  return {
    async run(name, input, bytes = Buffer.alloc(0)) {
      if (lanes.waiting() >= limits.waiting) throw busy();
      return lanes.run(() => runNow(name, input, bytes));
    },
    stop: () => Promise.all([...all].map(({ child, ended }) => child.kill('SIGKILL') && ended)),
  };
}
