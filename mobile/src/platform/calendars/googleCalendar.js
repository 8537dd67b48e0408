import { digestOf, spanOf } from '@congress/core/calendar/events.js';
import { marksOf, resourceFor } from './googleResource.js';

const GONE = [404, 410];

// An event's key is its id, so no device can add it twice. An id stays taken after its event is deleted, and Google may
// refuse to bring that event back: then the key with the next of these endings serves.
const ID_ENDINGS = ['', '1', '2', '3'];
const OUR_ID = /^([0-9a-f]{32})\d?$/;

/** The user's primary Google calendar. `call` is of createGoogleApi. */
export function createGoogleCalendar(call) {
  /** Our events during the congress, by key. No text or time of the user's other events is asked for. */
  async function listOurs(program) {
    const [timeMin, timeMax] = spanOf(program).map((date) => date.toISOString());
    const query = { timeMin, timeMax, maxResults: 2500, fields: 'items(id,extendedProperties/private),nextPageToken' };
    const ours = new Map();
    let pageToken;
    do {
      const { body } = await call('GET', `?${new URLSearchParams({ ...query, ...(pageToken && { pageToken }) })}`);
      for (const item of body.items ?? []) if (OUR_ID.test(item.id)) ours.set(OUR_ID.exec(item.id)[1], item);
      pageToken = body.nextPageToken;
    } while (pageToken);
    return ours;
  }

  async function read(id) {
    const { ok, body } = await call('GET', `/${id}`, { expected: GONE });
    return ok ? body : { id, status: 'cancelled' };
  }

  /** False if the event was deleted and Google will not bring it back. */
  async function rewrite(step, current) {
    const expected = current.status === 'cancelled' ? [403, ...GONE] : [];
    return (await call('PATCH', `/${current.id}`, { body: resourceFor(step, current), expected })).ok;
  }

  async function create(step) {
    for (const id of ID_ENDINGS.map((ending) => step.event.key + ending)) {
      const { ok } = await call('POST', '', { body: { id, ...resourceFor(step) }, expected: [409] });
      if (ok || (await rewrite(step, await read(id)))) return id;
    }
    throw new Error('Google refused every id of this event');
  }

  async function open(program) {
    const listed = await listOurs(program);

    // An event that has been moved off the congress's days is not in the list.
    async function find({ event, eventId }) {
      const found = listed.get(event.key) ?? (eventId && (await read(eventId)));
      return found && found.status !== 'cancelled' ? found : undefined;
    }

    return {
      async save(step) {
        const found = await find(step);
        if (found) {
          const { digest } = marksOf(found);
          if (digest ? digest === digestOf(step.event) : step.unchanged) return { eventId: found.id };
          if (await rewrite(step, await read(found.id))) return { outcome: 'rewritten', eventId: found.id };
        }
        return step.mayAdd ? { outcome: 'added', eventId: await create(step) } : {};
      },
      async remove(step) {
        const found = await find(step);
        // Another device that saved the event after this un-starring has a star that this one has not heard of.
        if (!found || (!step.eventId && marksOf(found).savedAt > step.unstarredAt)) return {};
        await call('DELETE', `/${found.id}`, { expected: GONE });
        return { outcome: 'removed' };
      },
      async close() {},
    };
  }

  return { isFile: false, open };
}
