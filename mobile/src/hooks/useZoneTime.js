import { congressTime } from '@congress/core/time/clock.js';
import { timeInZone } from '@congress/core/time/zone.js';
import { useEffect, useState } from 'react';
import { useProgram } from './useProgram.js';

const AFTER_PAINT_MS = 100;

let hasPainted = false;

function exactTime(program, instant) {
  try {
    return timeInZone(instant, program.eventTimeZone);
  } catch {
    // A phone may not know a zone by the name that the server does.
    return congressTime(program, instant);
  }
}

/**
 * Gives a function that writes any instant as a program time. Loading a zone's rules takes several frames, so the
 * first screen to ask is painted with the sessions' offset, which differs only across a change of daylight saving.
 */
export function useZoneTime() {
  const program = useProgram();
  const [isExact, setExact] = useState(hasPainted);
  useEffect(() => {
    if (isExact) return undefined;
    const timer = setTimeout(() => setExact((hasPainted = true)), AFTER_PAINT_MS);
    return () => clearTimeout(timer);
  }, [isExact]);
  return (instant) => (isExact ? exactTime : congressTime)(program, instant);
}
