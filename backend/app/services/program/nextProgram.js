// The checks that an upload, a same-day edit and a rollback all pass.
import { abstractSchema, contentSchema } from '@congress/core/program/schema.js';
import { localized } from '@congress/core/text/localized.js';
import { keepIdentities } from './identities.js';
import { refuseStrandedTalks } from './strandedTalks.js';

/** The content as the next version of the `published` one, if that is the same congress's. */
export function continuePublished(published, content, startCells) {
  if (published?.congress.id !== content.congress.id) return content;
  refuseStrandedTalks(published, content, startCells);
  return keepIdentities(published, content);
}

/** A program as the draft and edition tables hold it. Parsing drops every field that is not on the public list. */
export function programRow({ content, abstracts }) {
  return {
    congressId: content.congress.id,
    congressName: localized(content.congress, 'name', 'ja'),
    content: JSON.stringify(contentSchema.parse(content)),
    ...(abstracts && { abstracts: JSON.stringify(abstracts.map((abstract) => abstractSchema.parse(abstract))) }),
  };
}
