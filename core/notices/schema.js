import * as z from 'zod';
import { checkNoticeField, NOTICE_LIMITS } from './notices.js';

const noticeField = (field) =>
  z
    .string()
    .trim()
    .refine((text) => !checkNoticeField(field, text), `Write 1 to ${NOTICE_LIMITS[field]} characters.`);

/** `basedOn` is the `updatedAt` of the version that was edited, or null for a notice that the sender takes to be new. */
export const noticeEditSchema = z.object({
  title: noticeField('title'),
  body: noticeField('body'),
  // An edit that leaves it out keeps it as it is.
  urgent: z.boolean().optional(),
  basedOn: z.string().max(40).nullable().optional(),
});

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
  urgent: z.boolean().default(false),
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
