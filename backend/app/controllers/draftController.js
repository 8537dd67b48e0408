import { discardQuerySchema, uploadQuerySchema } from '@congress/core/publishing/schema.js';
import { parseInput } from '../errors.js';
import { runJob, sendJob } from '../middleware/jobReplies.js';
import { discardDraft, readAnyImage } from '../services/program/drafts.js';
import { LIMITS } from '../services/workbook/limits.js';
import { findImage } from './programController.js';

export const UPLOAD_BYTES = LIMITS.uploadBytes;

const XLSX = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const download = (job, fileName) => async (request, reply) => {
  const bytes = await runJob(request, job);
  return reply.type(XLSX).header('content-disposition', `attachment; filename="${fileName}"`).send(bytes);
};

export const downloadTemplate = download('template', 'template.xlsx');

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
