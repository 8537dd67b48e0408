import { clockOf, congressTime } from '@congress/core/time/clock.js';
import { useLocale } from './useLocale.js';
import { useProgram } from './useProgram.js';

/** Gives a function that writes an instant in milliseconds as a day and time in the event's zone. */
export function useEventTime() {
  const { day } = useLocale();
  const program = useProgram();
  return (instant) => {
    const time = congressTime(program, instant);
    return `${day(time)} ${clockOf(time)}`;
  };
}
