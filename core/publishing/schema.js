import * as z from 'zod';

const counts = z.object({
  added: z.number(),
  removed: z.number(),
  withdrawn: z.number(),
  newTime: z.number(),
  newRoom: z.number(),
});

export const previewSchema = z.object({
  hasDraft: z.boolean(),
  congressName: z.string(),
  nextVersion: z.number(),
  changes: z.object({ sessions: counts, talks: counts }),
  concerns: z.array(z.object({ code: z.string() })),
  basis: z.string(),
});

export const publishRequestSchema = z.object({ basis: z.string().nullish(), requestId: z.uuidv4().optional() });

export const publishedSchema = z.object({ version: z.number(), password: z.string().optional() });
