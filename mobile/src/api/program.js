import { snapshotSchema, versionSchema } from '@congress/core/program/schema.js';
import { request } from './client.js';
import { endpoints } from './endpoints.js';
import { requestPatched } from './patched.js';

export const fetchEdition = () => request(endpoints.programVersion, { schema: versionSchema });

export const fetchSnapshot = (held) => requestPatched(endpoints.programSnapshot, held, { schema: snapshotSchema });

export const fetchImage = (url) => request(endpoints.image(url), { bytes: true });
