import * as z from 'zod';
import { PROGRAM_FORMAT, upgradeProgram } from './upgrade.js';

// Every object strips unknown keys. Parsing is therefore also the allow-list that keeps abstracts out of a snapshot.
// Absent text is '', never null.
const id = z.string().min(1);
const text = z.string();
const instant = z.string().regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d[+-]\d\d:\d\d$/);
const fraction = z.number().min(0).max(1);
const imageUrl = z.string().regex(/^\/images\/[0-9a-f]{16,64}\.(png|jpg|webp)$/);
// The app opens these, so no other scheme may get in.
const webAddress = z.string().regex(/^(https?:\/\/\S+)?$/);
const version = z.number().int().positive();
const publishedAt = z.iso.datetime({ offset: true });

const color = z.string().regex(/^#[0-9A-Fa-f]{6}$/);

const congress = z.object({
  id,
  nameJa: text,
  nameEn: text,
  shortNameJa: text,
  shortNameEn: text,
  color: color.nullable(),
  logoUrl: imageUrl.nullable(),
  url: webAddress,
  contact: text,
  privacyUrl: webAddress,
});

const category = z.object({ id, nameJa: text, nameEn: text, color });

const label = z.object({ id, nameJa: text, nameEn: text, color, descriptionJa: text, descriptionEn: text });

const room = z.object({
  id,
  nameJa: text,
  nameEn: text,
  floorMapId: id.nullable(),
  hotspot: z.object({ x: fraction, y: fraction, w: fraction, h: fraction }).nullable(),
  order: z.number().int(),
});

const session = z.object({
  id,
  titleJa: text,
  titleEn: text,
  categoryId: id,
  // The first of roomIds; null for a band across the timeline.
  roomId: id.nullable(),
  roomIds: z.array(id),
  start: instant,
  end: instant,
  chairIds: z.array(id),
  // One entry for each of chairIds. An empty role is an ordinary chair.
  chairDetails: z.array(z.object({ role: text, affiliation: text })),
  talkIds: z.array(id),
  noteJa: text,
  noteEn: text,
  // Such as シンポジウム1, apart from the subject.
  code: text,
  codeEn: text,
  labelIds: z.array(id),
  sponsor: text,
  sponsorEn: text,
  cancelled: z.boolean(),
  // The length of a talk that has no times of its own.
  talkMinutes: z.number().positive().nullable(),
  descriptionJa: text,
  descriptionEn: text,
});

const talk = z.object({
  id,
  sessionId: id,
  number: text,
  titleJa: text,
  titleEn: text,
  start: instant.nullable(),
  end: instant.nullable(),
  speakerIds: z.array(id),
  authorIds: z.array(id),
  affiliations: z.array(text),
  // Empty, or matched to affiliations by position.
  affiliationsEn: z.array(text),
  // For each of authorIds, positions in affiliations, from 0.
  authorAffiliations: z.array(z.array(z.number().int().min(0))),
  hasAbstract: z.boolean(),
  withdrawn: z.boolean(),
  keywords: z.array(text),
  // A poster's board.
  board: text,
});

const person = z.object({ id, nameJa: text, nameKana: text, nameEn: text, affiliation: text, affiliationEn: text });

const floorMap = z.object({ id, floorLabel: text, floorLabelEn: text, imageUrl });

const exhibitor = z.object({
  id,
  nameJa: text,
  nameEn: text,
  booth: text,
  url: webAddress,
  descriptionJa: text,
  descriptionEn: text,
  logoUrl: imageUrl.nullable(),
  roomId: id.nullable(),
});

const guidePage = z.object({
  id,
  kind: z.enum(['overview', 'access']),
  // The name of any other kind, whose `kind` is 'overview'.
  kindName: text,
  titleJa: text,
  titleEn: text,
  bodyJa: text,
  bodyEn: text,
  imageUrls: z.array(imageUrl),
});

const contentShape = {
  // Parsing strips what a later format added, so the result is always of this one.
  format: z
    .number()
    .int()
    .transform(() => PROGRAM_FORMAT),
  congress,
  eventTimeZone: id,
  days: z.array(z.iso.date()).min(1),
  categories: z.array(category),
  labels: z.array(label),
  rooms: z.array(room),
  sessions: z.array(session).min(1),
  talks: z.array(talk),
  people: z.array(person),
  floorMaps: z.array(floorMap),
  guidePages: z.array(guidePage),
  exhibitors: z.array(exhibitor),
  // Sets of spellings that search takes as one term.
  terms: z.array(z.array(text)),
  // Pixel size by image URL, so that a screen can lay an image out before it loads.
  imageSizes: z.record(imageUrl, z.object({ width: z.number().positive(), height: z.number().positive() })),
};

/** The screens follow ids without checking them, so a program with a dangling one is not valid. */
function checkReferences(content, context) {
  const { categories, days, exhibitors, floorMaps, labels, people, rooms, sessions, talks } = content;
  const ids = (records) => records.map((record) => record.id);
  const references = [
    ['category', ids(categories), sessions.map((s) => s.categoryId)],
    ['room', ids(rooms), sessions.flatMap((s) => s.roomIds)],
    ['room', ids(rooms), exhibitors.flatMap((e) => e.roomId ?? [])],
    ['label', ids(labels), sessions.flatMap((s) => s.labelIds)],
    ['talk', ids(talks), sessions.flatMap((s) => s.talkIds)],
    ['session', ids(sessions), talks.map((t) => t.sessionId)],
    ['person', ids(people), sessions.flatMap((s) => s.chairIds)],
    ['person', ids(people), talks.flatMap((t) => [...t.authorIds, ...t.speakerIds])],
    ['floor map', ids(floorMaps), rooms.flatMap((r) => r.floorMapId ?? [])],
    ['day', days, sessions.map((s) => s.start.slice(0, 10))],
  ];
  for (const [kind, present, wanted] of references) {
    const known = new Set(present);
    const missing = wanted.find((wantedId) => !known.has(wantedId));
    if (missing !== undefined) context.addIssue({ code: 'custom', message: `Unknown ${kind} "${missing}"` });
  }
}

const programSchema = (shape) =>
  z.preprocess((value) => value && upgradeProgram(value), z.object(shape).superRefine(checkReferences));

/** What a workbook yields: a snapshot that has no version yet. */
export const contentSchema = programSchema(contentShape);

export const snapshotSchema = programSchema({ version, publishedAt, ...contentShape });

export const versionSchema = z.object({ version, publishedAt, congressId: id });

export const abstractSchema = z.object({ talkId: id, bodyJa: text, bodyEn: text });

export const abstractsReplySchema = z.object({ version, abstracts: z.array(abstractSchema) });
