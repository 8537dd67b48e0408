import { iconAddress, shortNameOf } from '@congress/core/program/brand.js';

/** The page may be the service worker's copy, from before a publish changed the congress's name or logo. */
export function setPageBrand(congress, language) {
  document.querySelector('meta[name="apple-mobile-web-app-title"]').content = shortNameOf(congress, language);
  for (const link of document.querySelectorAll('link[rel$="icon"]')) {
    const address = iconAddress(new URL(link.href).pathname, congress);
    if (link.getAttribute('href') !== address) link.href = address;
  }
}
