import { noticeSchema, noticesReplySchema } from '@congress/core/notices/schema.js';
import { request } from './client.js';
import { endpoints } from './endpoints.js';

export const fetchNotices = (since) => request(endpoints.notices, { params: { since }, schema: noticesReplySchema });

export const sendNotice = (token, body, isNew) =>
  request(isNew ? endpoints.publishNotice : endpoints.editNotice(body.id), { token, body, schema: noticeSchema });

export const sendWithdrawal = (token, id) => request(endpoints.withdrawNotice(id), { token, body: {} });
