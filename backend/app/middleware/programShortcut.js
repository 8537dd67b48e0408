import { publicReply } from './preparedReplies.js';

const PARTS = new Map([
  ['/program/version', 'version'],
  ['/program/snapshot', 'snapshot'],
]);

/**
 * Every app asks for these at launch, and their bytes are ready, so Fastify's own work would be up to half the cost.
 * The plain case is therefore answered ahead of it. Anything else, errors included, goes to `route`.
 */
export function withProgramShortcut(currentProgram, route) {
  async function answer(request, response, part) {
    try {
      const { status, headers, payload } = await publicReply(request, (await currentProgram())[part]);
      response.writeHead(status, headers).end(payload);
    } catch {
      route(request, response);
    }
  }
  return (request, response) => {
    const part = request.method === 'GET' && PARTS.get(request.url);
    return part ? answer(request, response, part) : route(request, response);
  };
}
