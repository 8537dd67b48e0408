import * as z from 'zod';

const counts = z.object({
  added: z.number(),
  removed: z.number(),
  withdrawn: z.number(),
  newTime: z.number(),
  newRoom: z.number(),
});

const total = z.object({ before: z.number(), after: z.number(), removed: z.number() });

const problem = z.object({
  code: z.string(),
  message: z.string(),
  params: z.record(z.string(), z.unknown()).default({}),
  sheet: z.string().nullish(),
  row: z.number().nullish(),
  column: z.string().nullish(),
  cell: z.string().nullish(),
});

const warnings = { warnings: z.array(problem).default([]), warningCount: z.number().default(0) };

const item = z.object({
  kind: z.string(),
  kindLabel: z.string(),
  id: z.string(),
  name: z.string(),
  change: z.enum(['added', 'removed', 'changed']),
  fields: z.array(z.object({ field: z.string(), label: z.string(), before: z.string(), after: z.string() })),
});

const keptVersion = z.object({
  version: z.number(),
  publishedAt: z.string(),
  congressId: z.string(),
  congressName: z.string(),
  kind: z.string(),
  by: z.string().nullable(),
  summary: z.string(),
});

export const versionsSchema = z.object({ versions: z.array(keptVersion) });

export const versionChangesSchema = keptVersion.extend({ items: z.array(item) });

export const previewSchema = z.object({
  hasDraft: z.boolean(),
  congressId: z.string().default(''),
  congressName: z.string(),
  nextVersion: z.number(),
  draft: z.object({ id: z.string(), importedAt: z.string().nullable(), by: z.string().nullable() }).nullish(),
  ...warnings,
  totals: z.object({ sessions: total, talks: total, abstracts: total }).optional(),
  changes: z.object({ sessions: counts, talks: counts }),
  items: z.array(item).default([]),
  concerns: z.array(z.object({ code: z.string(), message: z.string().default('') })),
  undoneEdits: z.array(keptVersion).default([]),
  makesPassword: z.boolean().default(false),
  basis: z.string(),
});

/** The body of a 422 reply to an upload. */
export const refusedUploadSchema = z.object({ errors: z.array(problem), errorCount: z.number(), ...warnings });

export const uploadQuerySchema = z.object({ hidden: z.enum(['include', 'skip']).optional() });

export const downloadQuerySchema = z.object({ format: z.enum(['xlsx', 'zip']).default('xlsx') });

export const discardQuerySchema = z.object({ id: z.string() });

export const requestId = z.uuidv4().optional();

/** As a path, a query or a body gives it. */
export const versionNumber = z
  .union([z.number(), z.string().regex(/^\d+$/).transform(Number)])
  .pipe(z.int32().positive());

export const publishRequestSchema = z
  .object({ basis: z.string().nullish(), confirmed: z.boolean().optional(), requestId })
  .refine(({ basis, confirmed }) => basis || !confirmed, 'Send "confirmed" with the basis of the preview.');

export const rollbackRequestSchema = publishRequestSchema.safeExtend({ version: versionNumber });

export const publishedSchema = z.object({ version: z.number(), password: z.string().optional() });

const passwordOwner = { congressId: z.string(), congressName: z.string(), isPublished: z.boolean() };

export const passwordsSchema = z.object({
  congresses: z.array(z.object({ ...passwordOwner, isSample: z.boolean(), hasPassword: z.boolean() })),
});

export const passwordRequestSchema = z.object({
  congressId: z.string().optional(),
  password: z.string().optional(),
  requestId,
});

export const passwordSetSchema = z.object({ ...passwordOwner, password: z.string(), replacedOnPublish: z.boolean() });
