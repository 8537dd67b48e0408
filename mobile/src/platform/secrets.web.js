import { readValue, removeValue, writeValue } from './keyValue.js';

// A browser has no secure store: tokens rest in the site's own storage.

export const readSecret = (name) => readValue(`secret/${name}`);

export const writeSecret = (name, text) => writeValue(`secret/${name}`, text);

export const removeSecret = (name) => removeValue(`secret/${name}`);
