// How often an open app asks for news. The benchmark's simulated apps follow the same rule.
import { currentDay } from '../timeline/today.js';

// The longest leaves five of the promised 30 seconds for the download.
const SHORTEST_MS = 15_000;
const LONGEST_MS = 25_000;
const OTHER_DAYS_FACTOR = 5;
const MAX_STRAIN = 2;
const SLOW_MS = 3000;

/**
 * Each step of `strain` doubles the wait. `outcome` is that of a check for updates which took `tookMs`. Having no
 * signal costs the server nothing, and the time of an update is mostly the device's own, so neither is a strain.
 */
export function strainAfter(strain, { outcome, tookMs }) {
  const isEasy = outcome === 'updated' || (['current', 'offline'].includes(outcome) && tookMs < SLOW_MS);
  return isEasy ? 0 : Math.min(strain + 1, MAX_STRAIN);
}

/**
 * The milliseconds from the start of one check to that of the next. They are random, so that a hall does not ask in
 * step. A device that `isCutOff` keeps a congress day's pace, since nothing else may tell it that the signal is back.
 */
export function waitMs({ program, now, strain, isCutOff = false, random = Math.random() }) {
  const factor = isCutOff || currentDay(program, now) ? 1 : OTHER_DAYS_FACTOR;
  return (SHORTEST_MS + random * (LONGEST_MS - SHORTEST_MS)) * factor * 2 ** strain;
}
