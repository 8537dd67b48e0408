import { prepareBody } from '../services/program/preparedBody.js';
import { sendPrivate } from './preparedReplies.js';

/** The bytes that one of the desk's jobs makes for this staff member. */
export const runJob = ({ server, account, language }, name, input, bytes) =>
  server.workers.run(name, { ...input, authorId: account.id, language }, bytes);

/** Sends them as JSON. */
export const sendJob = async (request, reply, ...job) =>
  sendPrivate(request, reply, prepareBody(await runJob(request, ...job)));
