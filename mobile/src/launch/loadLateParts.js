import * as lateParts from './lateParts.js';

/** A phone has one bundle. */
export const loadLateParts = async () => lateParts;
