import { publicReply } from './preparedReplies.js';

/**
 * Every app asks for the version whenever it comes to the foreground, and for so small a reply Fastify's own work
 * would be half the cost. So the plain case is answered ahead of it. Anything else, errors included, goes to `route`.
 */
export function withVersionShortcut(currentProgram, route) {
  async function answer(request, response) {
    try {
      const { status, headers, payload } = await publicReply(request, (await currentProgram()).version);
      response.writeHead(status, headers).end(payload);
    } catch {
      route(request, response);
    }
  }
  return (request, response) =>
    (request.url === '/program/version' && request.method === 'GET' ? answer : route)(request, response);
}
