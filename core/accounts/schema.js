import * as z from 'zod';
import { checkNoticeField, NOTICE_LIMITS } from './notices.js';
import { CODE_LENGTH, readCode, readEmail } from './signIn.js';

const readWith = (read, message) => z.string().max(1000).transform(read).refine(Boolean, message);

const email = readWith(readEmail, 'This is not an email address.');
const code = readWith(readCode, `A code has ${CODE_LENGTH} digits.`);

export const codeRequestSchema = z.object({ email, language: z.enum(['ja', 'en']).optional().catch(undefined) });

export const codeCheckSchema = z.object({ email, code });

export const accountSchema = z.object({ id: z.string(), email: z.string(), role: z.string(), booth: z.string() });

export const sessionSchema = z.object({ token: z.string().min(1), account: accountSchema });

const noticeField = (field) =>
  z
    .string()
    .trim()
    .refine((text) => !checkNoticeField(field, text), `Write 1 to ${NOTICE_LIMITS[field]} characters.`);

export const noticeEditSchema = z.object({ title: noticeField('title'), body: noticeField('body') });

/** With an `id` of the sender's choosing, a retry finds the notice that the first try made. */
export const newNoticeSchema = noticeEditSchema.extend({ id: z.guid().toLowerCase().optional() });

export const noticeSchema = z.object({
  id: z.string(),
  congressId: z.string(),
  senderType: z.enum(['organizer', 'exhibitor']),
  senderName: z.string(),
  authorUserId: z.string(),
  title: z.string(),
  body: z.string(),
  status: z.literal('published'),
  publishedAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

export const noticesReplySchema = z.object({
  notices: z.array(noticeSchema),
  withdrawnIds: z.array(z.string()),
  cursor: z.string(),
  reset: z.boolean(),
});

const counts = z.object({
  added: z.number(),
  removed: z.number(),
  withdrawn: z.number(),
  newTime: z.number(),
  newRoom: z.number(),
});

export const bumpPreviewSchema = z.object({
  hasDraft: z.boolean(),
  congressName: z.string(),
  nextVersion: z.number(),
  changes: z.object({ sessions: counts, talks: counts }),
  concerns: z.array(z.object({ code: z.string() })),
  basis: z.string(),
});

export const bumpReplySchema = z.object({ version: z.number(), password: z.string().optional() });
