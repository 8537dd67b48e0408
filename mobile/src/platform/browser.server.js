import { kindOfBrowser } from './userAgent.js';

let userAgent = '';

/** Says whose page the server is drawing. */
export function drawFor(visitor) {
  userAgent = visitor;
}

export const browserKind = () => kindOfBrowser({ userAgent });
