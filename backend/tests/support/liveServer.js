import { runCommand, startServe } from './command.js';
import { createStorage } from './databases.js';
import { callServer } from './http.js';

/**
 * A real `congress serve` process on a free port with its own data, serving `workbook` or else the sample.
 * `prepare(server)` runs before either, on the empty data.
 * `congress(args, {input})` runs a command on that data, and gives `{code, stdout, stderr}`.
 */
export async function startLiveServer({ workbook, password, prepare, env: extraEnv, kind, bin, cwd } = {}) {
  const storage = await createStorage(kind);
  const env = { ...storage.env, ...extraEnv };
  const congress = (args, options) => runCommand(args, { env, bin, cwd, ...options });
  let serving;

  async function succeed(args, options) {
    const result = await congress(args, options);
    if (result.code !== 0) throw new Error(`congress ${args.join(' ')} failed:\n${result.stdout}${result.stderr}`);
    return result;
  }

  async function publish(path) {
    await succeed(['import', path]);
    return succeed(['publish', '--yes']);
  }

  /** Ends the process and keeps the data. */
  function kill(signal = 'SIGTERM') {
    serving?.child.kill(signal);
    return serving?.finished;
  }

  const server = {
    dataDir: storage.dataDir,
    env,
    congress,
    publish,
    kill,
    call: (method, path, options) => callServer(server.url, method, path, options),
    /** Starts it again after `kill`, on the same port. */
    async start() {
      const port = server.url && { PORT: new URL(server.url).port };
      serving = await startServe({ env: { ...env, ...port }, bin, cwd });
      Object.assign(server, { url: serving.url, pid: serving.child.pid });
    },
    logs: () => serving.output(),
    async stop() {
      await kill();
      await storage.remove();
    },
  };

  try {
    await prepare?.(server);
    if (workbook) await publish(workbook);
    if (workbook && password) await succeed(['password', 'set'], { input: password });
    await server.start();
    return server;
  } catch (error) {
    await server.stop();
    throw error;
  }
}
