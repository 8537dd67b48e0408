import { clockOf } from '@congress/core/time/clock.js';
import { useLocale } from './useLocale.js';
import { useZoneTime } from './useZoneTime.js';

/** Gives a function that writes an instant, in milliseconds or ISO 8601, as a day and time in the event's zone. */
export function useEventTime() {
  const { day } = useLocale();
  const zoneTime = useZoneTime();
  return (instant) => {
    const time = zoneTime(new Date(instant).getTime());
    return `${day(time)} ${clockOf(time)}`;
  };
}
