import { AppError } from '../errors.js';
import { bearerToken, callerOf } from '../middleware/caller.js';
import { sendPrivate } from '../middleware/preparedReplies.js';

export async function unlock(request, reply) {
  const password = request.body?.password;
  if (typeof password !== 'string') throw new AppError('invalid_request', 'Send {"password": "..."} as JSON.');
  const { currentProgram, unlocking } = request.server;
  const program = await currentProgram();
  const token = await unlocking.exchangePassword(program, password, callerOf(request));

  if (!/\breturn=minimal\b/i.test(request.headers.prefer ?? '')) {
    return sendPrivate(request, reply, program.abstractsWithToken(token));
  }
  reply.header('preference-applied', 'return=minimal');
  return { token, ...program.edition };
}

export async function showAbstracts(request, reply) {
  const { currentProgram, unlocking } = request.server;
  const program = await currentProgram();
  unlocking.requireToken(program, bearerToken(request));
  return sendPrivate(request, reply, await program.bodySince('abstracts', request.query.since));
}
