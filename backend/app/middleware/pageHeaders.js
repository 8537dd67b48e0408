import { createHash } from 'node:crypto';

const SELF = "'self'";

// Helmet's default policy upgrades requests to HTTPS, which would break the app over plain HTTP on a venue's network.
const policy = (scriptHashes) => ({
  useDefaults: false,
  directives: {
    defaultSrc: [SELF],
    scriptSrc: [SELF, ...scriptHashes],
    // react-native-web writes its styles at run time.
    styleSrc: [SELF, "'unsafe-inline'"],
    imgSrc: [SELF, 'data:', 'blob:'],
    fontSrc: [SELF, 'data:'],
    connectSrc: [SELF, 'https://www.googleapis.com', 'https://oauth2.googleapis.com', 'https://accounts.google.com'],
    objectSrc: ["'none'"],
    baseUri: [SELF],
    formAction: [SELF],
    frameAncestors: ["'none'"],
  },
});

/** Helmet's options for the web app's files. */
export const PAGE_HEADERS = {
  contentSecurityPolicy: policy([]),
  // Google's consent popup returns to one of our pages, which must still reach the window that opened it. Every
  // stricter value, same-origin-allow-popups included, cuts that link when the popup comes back from another site.
  crossOriginOpenerPolicy: { policy: 'unsafe-none' },
  // The organizer's other hosts are not ours to pin.
  strictTransportSecurity: { maxAge: 180 * 24 * 3600, includeSubDomains: false },
  xFrameOptions: { action: 'deny' },
};

/** Allows exactly the inline scripts of this page. */
export function allowInlineScripts(reply, html) {
  const scripts = [...html.matchAll(/<script\b[^>]*>([\s\S]*?)<\/script>/gi)].map(([, source]) => source);
  // A browser hashes the script after turning its line ends into LF.
  const hash = (source) => createHash('sha256').update(source.replace(/\r\n?/g, '\n')).digest('base64');
  reply.helmet({ contentSecurityPolicy: policy(scripts.filter(Boolean).map((source) => `'sha256-${hash(source)}'`)) });
}
