import * as z from 'zod';
import { newNoticeSchema } from '../notices/schema.js';
import { requestId } from './schema.js';

export const EDIT_LIMITS = { minutes: 720, name: 200, title: 1000, abstract: 20_000 };

const id = z.string().min(1).max(200);
const text = (limit) => z.string().trim().max(limit);
const name = text(EDIT_LIMITS.name);
const [title, body] = [text(EDIT_LIMITS.title), text(EDIT_LIMITS.abstract)];

const person = z.union([
  z.object({ id }),
  z.object({
    nameJa: name.min(1),
    nameKana: name.default(''),
    nameEn: name.default(''),
    affiliation: name.default(''),
  }),
]);

const edit = (kind, types, fields) => z.object({ kind: z.literal(kind), type: z.enum(types), id, ...fields });

export const editSchema = z.discriminatedUnion('kind', [
  edit('delay', ['session'], {
    minutes: z.int().min(-EDIT_LIMITS.minutes).max(EDIT_LIMITS.minutes),
    restOfRoom: z.boolean().default(false),
  }),
  edit('room', ['session'], { roomIds: z.array(id).min(1).max(200) }),
  edit('chair', ['session'], { replaces: id.nullable(), person: person.nullable() }),
  edit('speaker', ['talk'], { replaces: id.nullable(), person, staysAuthor: z.boolean().optional() }),
  edit('cancel', ['session'], { cancelled: z.boolean().default(true) }),
  edit('withdraw', ['talk'], { withdrawn: z.boolean().default(true) }),
  edit('title', ['session', 'talk'], { titleJa: title, titleEn: title }),
  edit('abstract', ['talk'], { bodyJa: body, bodyEn: body }),
]);

const seen = { version: z.int32().positive(), publishedAt: z.string().max(40) };

export const editRequestSchema = z.object({
  edit: editSchema,
  basedOn: z.object(seen),
  notice: newNoticeSchema.nullish(),
  requestId,
});

export const abstractTextSchema = z.object({ ...seen, bodyJa: z.string(), bodyEn: z.string() });
