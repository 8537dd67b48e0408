import { localized } from '../text/localized.js';

/** What a congress is called where there is little room, such as under an icon. */
export const shortNameOf = (congress, language) =>
  localized(congress, 'shortName', language) || localized(congress, 'name', language);

/** The address of an icon of the web app. It changes with the logo, since browsers keep icons for weeks. */
export const iconAddress = (path, { logoUrl }) => (logoUrl ? `${path}?logo=${/[0-9a-f]{16}/.exec(logoUrl)[0]}` : path);
