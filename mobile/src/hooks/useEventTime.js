import { clockOf } from '@congress/core/time/clock.js';
import { timeInZone } from '@congress/core/time/zone.js';
import { useLocale } from './useLocale.js';
import { useProgram } from './useProgram.js';

/** Gives a function that writes an instant, in milliseconds or ISO 8601, as a day and time in the event's zone. */
export function useEventTime() {
  const { day } = useLocale();
  const { eventTimeZone } = useProgram();
  return (instant) => {
    const time = timeInZone(new Date(instant).getTime(), eventTimeZone);
    return `${day(time)} ${clockOf(time)}`;
  };
}
