// Our events in Google's shape. Each carries, in properties that the user does not see, what the app last wrote in it,
// so that any device can tell whether it is current and which words are the user's.
import { digestOf } from '@congress/core/calendar/events.js';
import { rewriteTexts } from '@congress/core/calendar/rewrite.js';

// Google cuts a longer value short without saying so.
const MAX_PROPERTY_LENGTH = 1024;

const asProperty = (text) => (text.length > MAX_PROPERTY_LENGTH ? '' : text);

// Google reads a description as HTML.
const asHtml = (text) => text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;').replace(/\n/g, '<br>');

const inGoogle = ({ title = '', location = '', notes = '' }) => ({ title, location, notes: asHtml(notes) });

/** `{digest, savedAt, title, location, notes}`, or nothing for an event that release 1.2.1 wrote. */
export const marksOf = (resource) => resource.extendedProperties?.private ?? {};

/** For a step. `current` is the event as Google has it, if it does. */
export function resourceFor({ event, written }, current = {}) {
  const before = marksOf(current).digest ? marksOf(current) : written;
  const found = { title: current.summary, location: current.location, notes: current.description };
  const { title, location, notes } = rewriteTexts(found, before && inGoogle(before), inGoogle(event), '<br>');
  return {
    status: 'confirmed',
    summary: title,
    location,
    description: notes,
    start: { dateTime: event.start, timeZone: event.timeZone },
    end: { dateTime: event.end, timeZone: event.timeZone },
    extendedProperties: {
      private: {
        digest: digestOf(event),
        savedAt: new Date().toISOString(),
        title: asProperty(event.title),
        location: asProperty(event.location),
        notes: asProperty(event.notes),
      },
    },
  };
}
