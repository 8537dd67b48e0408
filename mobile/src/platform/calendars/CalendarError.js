/**
 * A failure of the whole calendar, which ends a run of steps. `reason` is 'denied' (no permission), 'noCalendar' (none
 * is writable), 'signIn' (Google wants consent again) or 'unavailable' (no connection, or the service is down).
 * Any other error concerns one event alone.
 */
export class CalendarError extends Error {
  constructor(reason, cause) {
    super(`Calendar: ${reason}`, { cause });
    this.name = 'CalendarError';
    this.reason = reason;
  }
}
