import { refusal } from '../middleware/errorReplies.js';
import { sendPublic } from '../middleware/preparedReplies.js';

const IMAGE_TYPES = { png: 'image/png', jpg: 'image/jpeg', webp: 'image/webp' };

export async function showVersion(request, reply) {
  return sendPublic(request, reply, (await request.server.currentProgram()).version);
}

export async function showSnapshot(request, reply) {
  const program = await request.server.currentProgram();
  return sendPublic(request, reply, await program.bodySince('snapshot', request.query.since));
}

/** The bytes that `read(name)` has for the request's image, whose type is set on the reply. */
export async function findImage(request, reply, read) {
  const [name, extension] = /^[0-9a-f]+\.(png|jpg|webp)$/.exec(request.params.name) ?? [];
  const bytes = name && (await read(name));
  if (!bytes) throw refusal(404);
  reply.type(IMAGE_TYPES[extension]);
  return bytes;
}

export async function showImage(request, reply) {
  const bytes = await findImage(request, reply, async (name) => (await request.server.currentProgram()).image(name));
  reply.header('cache-control', 'public, max-age=31536000, immutable');
  return bytes;
}
