import { http } from '../../src/api/client.js';

/** Sends the app's requests to a stand-in server. */
export function connectTo(server) {
  http.defaults.adapter = async (config) => {
    const query = new URLSearchParams(
      Object.entries(config.params ?? {}).filter(([, value]) => value != null),
    ).toString();
    const aborted = new Promise((_, reject) =>
      config.signal.addEventListener('abort', () => reject(new Error('aborted'))),
    );
    const {
      status,
      headers = {},
      body,
    } = await Promise.race([
      server.handle({
        method: config.method.toUpperCase(),
        url: config.url + (query && `?${query}`),
        headers: Object.fromEntries(
          Object.entries(config.headers.toJSON()).map(([name, value]) => [name.toLowerCase(), value]),
        ),
        body: config.data,
      }),
      aborted,
    ]);
    return { status, headers, data: typeof body === 'string' ? body : JSON.stringify(body), config };
  };
}
