/**
 * A failure that the user can do something about. `reason` is 'denied' (no permission), 'noCalendar' (none is
 * writable), 'signIn' (Google wants consent again) or 'unavailable' (no connection, or the service refuses).
 */
export class CalendarError extends Error {
  constructor(reason, cause) {
    super(`Calendar: ${reason}`, { cause });
    this.name = 'CalendarError';
    this.reason = reason;
  }
}
