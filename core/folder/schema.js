import * as z from 'zod';
import { MAX_HISTORY } from './history.js';
import { byKind, lengthOf, MAX_CHOSEN_OVER, MAX_NOTE_LENGTH, MAX_TAG_IDS, MAX_TAG_NAME } from './records.js';

const id = z.string().regex(/^[A-Za-z0-9][\w.:-]{0,63}$/, 'An id has up to 64 letters, digits and hyphens.');
const instant = z.iso
  .datetime({ offset: true })
  .refine((text) => Date.parse(text) >= 0, 'The time is before 1970.')
  .transform((text) => new Date(text).toISOString());
const text = (max) =>
  z.string().refine((value) => value.length <= max || lengthOf(value) <= max, `Over ${max} characters.`);
const orNull = (schema) => schema.nullable().default(null);
const targetId = z.string().min(1).max(500);

// Only a reminder of what the item was, so one that cannot be read must not cost the user the record.
const target = z
  .object({
    titleJa: text(2000),
    titleEn: text(2000),
    start: text(40),
    end: text(40),
    roomIds: z.array(text(100)).max(200),
  })
  .nullable()
  .catch(null);

const change = z.tuple([id, z.number().int().min(0)]);

const common = {
  id,
  updatedAt: instant,
  history: z.array(change).min(1).max(MAX_HISTORY).optional(),
  changeId: id.optional(),
  base: change.optional(),
};

const FIELDS = {
  tags: {
    name: text(MAX_TAG_NAME).refine((name) => name.trim() !== '', 'A tag needs a name.'),
    color: z.string().regex(/^#?\w{1,20}$/),
    createdAt: instant.optional(),
  },
  favorites: {
    targetType: z.enum(['session', 'talk']),
    targetId,
    tagIds: z.array(id).max(MAX_TAG_IDS).default([]),
    target,
    chosenOver: z.array(id).max(MAX_CHOSEN_OVER).optional(),
  },
  notes: {
    targetType: z.enum(['session', 'talk', 'none']).default('none'),
    targetId: orNull(targetId),
    text: text(MAX_NOTE_LENGTH),
    target,
    copyOf: id.optional(),
  },
};

// A delete needs only its id and time. Its other fields may be missing or unreadable, and then take these values.
const TOMBSTONE_FIELDS = {
  tags: {
    name: FIELDS.tags.name.catch(''),
    color: FIELDS.tags.color.catch(''),
    createdAt: instant.optional().catch(undefined),
    mergedInto: id.optional().catch(undefined),
  },
  favorites: {
    targetType: FIELDS.favorites.targetType.catch('session'),
    targetId: targetId.catch(''),
    tagIds: FIELDS.favorites.tagIds.catch([]),
    target,
  },
  notes: { ...FIELDS.notes, text: z.literal('').catch('') },
};

const live = byKind((kind) => z.object({ ...common, deleted: z.literal(false).default(false), ...FIELDS[kind] }));
const dead = byKind((kind) => z.object({ ...common, deleted: z.literal(true), ...TOMBSTONE_FIELDS[kind] }));

/** zod's safeParse result for one record as it travels. Fields that stay on a device are stripped. */
export const parseRecord = (kind, record) => (record?.deleted === true ? dead : live)[kind].safeParse(record);

/** Records are checked one by one, later, so that a bad one does not block the rest. */
export const syncRequestSchema = z.object({
  congressId: z
    .string()
    .min(1)
    .max(200)
    .regex(/^[^\0]*$/)
    .nullish(),
  since: z.union([z.string().max(200), z.number()]).nullish(),
  changes: z.object(byKind(() => z.array(z.unknown()).default([]))).prefault({}),
});

export const syncReplySchema = z.object({
  cursor: z.string(),
  more: z.boolean(),
  reset: z.boolean(),
  changes: z.object(byKind((kind) => z.array(z.union([live[kind], dead[kind]]).refine((record) => record.history)))),
  rejected: z.array(z.object({ kind: z.string(), id: z.string().nullable(), code: z.string() })),
});
