import { abstractsReplySchema, versionSchema } from '@congress/core/program/schema.js';
import * as z from 'zod';
import { request } from './client.js';
import { endpoints } from './endpoints.js';
import { requestPatched } from './patched.js';

const grantSchema = versionSchema.extend({ token: z.string().min(1) });
const abstractsSchema = abstractsReplySchema.extend(versionSchema.shape);

/** The token comes alone, so that an interrupted download can start again without the password. */
export const requestToken = (password, installId) =>
  request(endpoints.unlock, {
    body: { password },
    headers: { 'X-Install-Id': installId, Prefer: 'return=minimal' },
    schema: grantSchema,
  });

export const fetchAbstracts = (token, { held, signal, onProgress }) =>
  requestPatched(endpoints.programAbstracts, held, { token, signal, onProgress, schema: abstractsSchema });
