import { congressTime } from '@congress/core/time/clock.js';
import { timeInZone } from '@congress/core/time/zone.js';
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
