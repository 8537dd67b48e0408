import { newNoticeSchema, noticeEditSchema } from '@congress/core/notices/schema.js';
import { parseInput } from '../errors.js';
import { editNotice, listNotices, publishNotice, withdrawNotice } from '../services/notices/notices.js';

export const list = ({ server, query }) => listNotices(server.db, query.since);

export async function publish({ server, account, body }, reply) {
  const { notice, created } = await publishNotice(server.db, account, parseInput(newNoticeSchema, body));
  reply.code(created ? 201 : 200);
  return notice;
}

export const edit = async ({ server, account, params, body }) =>
  editNotice(server.db, account, params.id, parseInput(noticeEditSchema, body));

export const withdraw = ({ server, account, params }) => withdrawNotice(server.db, account, params.id);
