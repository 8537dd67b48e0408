import { editionOf } from '../../program/edition.js';
import { keepServed, replySince } from './patches.js';
import { ok, refuse } from './replies.js';

export function createProgram(state) {
  const whenPublished = (reply) => (request) => (keepServed(state) ? ok(reply(request)) : refuse(404, 'no_program'));
  return {
    routes: {
      'GET /program/version': whenPublished(() => editionOf(state.snapshot)),
      'GET /program/snapshot': whenPublished(({ query }) => replySince(state, 'snapshot', query.since)),
    },
    controls: {
      /** Serves this snapshot from now on, under the version and time that it states. */
      publish(snapshot, abstracts = state.abstracts) {
        keepServed(state);
        Object.assign(state, { snapshot, abstracts });
      },
    },
  };
}
