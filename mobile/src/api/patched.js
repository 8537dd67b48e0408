import { applyPatch, patchReplySchema, sinceOf } from '@congress/core/program/patch.js';
import * as z from 'zod';
import { request } from './client.js';

/**
 * As `request`, for a reply of which the device has `held` an earlier version: only what differs is downloaded, if the
 * server knows that version. The result passes the same `schema`, and a patch that does not fit is followed by the whole.
 */
export async function requestPatched(endpoint, held, { schema, ...options }) {
  const whole = () => request(endpoint, { ...options, schema });
  if (!held) return whole();
  const since = sinceOf(held);
  const reply = await request(endpoint, { ...options, params: { since }, schema: z.union([patchReplySchema, schema]) });
  if (!reply.patch) return reply;
  const patched = schema.safeParse(reply.since === since ? applyPatch(held, reply.patch) : null);
  return patched.success ? patched.data : whole();
}
