import { editionOf } from '../../program/edition.js';
import { ok, refuse } from './replies.js';

export function createProgram(state) {
  const whenPublished = (reply) => () => (state.snapshot ? ok(reply()) : refuse(404, 'no_program'));
  return {
    routes: {
      'GET /program/version': whenPublished(() => editionOf(state.snapshot)),
      'GET /program/snapshot': whenPublished(() => state.snapshot),
    },
    controls: {
      /** Serves this snapshot from now on, under the version and time that it states. */
      publish(snapshot, abstracts = state.abstracts) {
        Object.assign(state, { snapshot, abstracts });
      },
    },
  };
}
