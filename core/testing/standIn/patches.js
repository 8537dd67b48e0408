import { editionOf } from '../../program/edition.js';
import { makePatch, sinceOf } from '../../program/patch.js';

/** Keeps what is being served, so that a device which holds it can be sent a patch later. Gives its two replies. */
export function keepServed(state) {
  if (!state.snapshot) return undefined;
  const served = { snapshot: state.snapshot, abstracts: { ...editionOf(state.snapshot), abstracts: state.abstracts } };
  (state.served ??= new Map()).set(sinceOf(state.snapshot), served);
  return served;
}

/** The reply with the 'snapshot' or the 'abstracts', for a device that holds the edition `since`. */
export function replySince(state, name, since) {
  const now = keepServed(state);
  const held = state.served.get(since);
  if (held?.abstracts.congressId !== now.abstracts.congressId) return now[name];
  return { since, patch: makePatch(held[name], now[name]) };
}
