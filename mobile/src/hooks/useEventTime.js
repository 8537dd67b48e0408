import { clockOf, congressTime } from '@congress/core/time/clock.js';
import { timeInZone } from '@congress/core/time/zone.js';
import { useLocale } from './useLocale.js';
import { useProgram } from './useProgram.js';

/** Gives a function that writes any instant as a program time. */
export function useZoneTime() {
  const program = useProgram();
  return (instant) => {
    try {
      return timeInZone(instant, program.eventTimeZone);
    } catch {
      // A phone may not know a zone by the name that the server does.
      return congressTime(program, instant);
    }
  };
}

/** Gives a function that writes an instant, in milliseconds or ISO 8601, as a day and time in the event's zone. */
export function useEventTime() {
  const { day } = useLocale();
  const zoneTime = useZoneTime();
  return (instant) => {
    const time = zoneTime(new Date(instant).getTime());
    return `${day(time)} ${clockOf(time)}`;
  };
}
