import { discardQuerySchema, downloadQuerySchema, uploadQuerySchema } from '@congress/core/publishing/schema.js';
import { parseInput } from '../errors.js';
import { runJob, sendJob } from '../middleware/jobReplies.js';
import { discardDraft, readAnyImage } from '../services/program/drafts.js';
import { LIMITS } from '../services/workbook/limits.js';
import { findImage } from './programController.js';

export const UPLOAD_BYTES = LIMITS.uploadBytes;

const TYPES = { xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet', zip: 'application/zip' };

const sendFile = (reply, name, format, bytes) =>
  reply.type(TYPES[format]).header('content-disposition', `attachment; filename="${name}.${format}"`).send(bytes);

export const downloadTemplate = async (request, reply) =>
  sendFile(reply, 'template', 'xlsx', await runJob(request, 'template'));

export async function downloadWorkbook(request, reply) {
  const { format } = parseInput(downloadQuerySchema, request.query);
  return sendFile(reply, 'program', format, await runJob(request, 'workbook', { format }));
}

export function upload(request, reply) {
  const input = { ...parseInput(uploadQuerySchema, request.query), contentType: request.headers['content-type'] };
  return sendJob(request, reply, 'upload', input, request.body);
}

export const showSnapshot = (request, reply) => sendJob(request, reply, 'draftSnapshot');

export const showAbstracts = (request, reply) => sendJob(request, reply, 'draftAbstracts');

export const showImage = (request, reply) => findImage(request, reply, (name) => readAnyImage(request.server.db, name));

export async function discard({ server, query }) {
  await discardDraft(server.db, parseInput(discardQuerySchema, query).id);
  return {};
}
