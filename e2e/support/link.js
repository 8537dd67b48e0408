import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

const PACKET = 2800;

/**
 * A network link before the server at `target`, which a browser's own throttle cannot be: that leaves out the service
 * worker. Browsers open its `url`. All replies share `bytesPerSecond`, and each waits `latencyMs`. `carried` lists
 * `{path, bytes}` for each request. While `isCut(path)` holds, nothing more of that path gets through.
 */
export async function startLink(target, { bytesPerSecond = Infinity, latencyMs = 0 } = {}) {
  const link = { carried: [], isCut: () => false };
  let freeAt = 0;

  async function carry(load, bytes) {
    // Up to 10 ms may be made up for, since a timer always wakes late.
    freeAt = Math.max(freeAt, performance.now() - 10) + (bytes * 1000) / bytesPerSecond;
    if (freeAt > performance.now()) await sleep(freeAt - performance.now());
    if (link.isCut(load.path)) throw new Error('The link is cut.');
    load.bytes += bytes;
  }

  async function pass(asked, reply) {
    const load = { path: asked.url, bytes: 0 };
    await carry(load, 0);
    link.carried.push(load);
    const onward = asked.pipe(request(target + asked.url, { method: asked.method, headers: asked.headers }));
    const [[answer]] = await Promise.all([once(onward, 'response'), sleep(latencyMs)]);
    await carry(load, answer.rawHeaders.join(': ').length);
    reply.writeHead(answer.statusCode, answer.headers);
    for await (const chunk of answer) {
      for (let at = 0; at < chunk.length && !reply.destroyed; at += PACKET) {
        const packet = chunk.subarray(at, at + PACKET);
        await carry(load, packet.length);
        reply.write(packet);
      }
    }
    reply.end();
  }

  const server = createServer((asked, reply) => pass(asked, reply).catch(() => reply.destroy()));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return Object.assign(link, {
    url: `http://127.0.0.1:${server.address().port}`,
    /** The bytes so far, without the program's images. */
    bytes: () => link.carried.reduce((sum, { path, bytes }) => sum + (path.startsWith('/images/') ? 0 : bytes), 0),
    stop: () => server.close().closeAllConnections(),
  });
}
