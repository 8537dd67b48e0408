import { setTimeout as sleep } from 'node:timers/promises';

// How long a server answers from memory before it asks the database whether another process has published.
export const FRESH_FOR_MS = 50;

/** Whoever changes the edition or its password waits for this, so that by the time they report success every server shows it. */
export const waitForServers = () => sleep(FRESH_FOR_MS + 2);
