// The build names the scripts that launch does not need in <link> tags: see scripts/web/page.js.
// Loading one defines its modules and runs none.

const loads = new Map();

function loadScript({ href }) {
  if (!loads.has(href)) {
    const load = new Promise((onload, onerror) => {
      document.head.append(Object.assign(document.createElement('script'), { src: href, onload, onerror }));
    });
    load.catch(() => loads.delete(href));
    loads.set(href, load);
  }
  return loads.get(href);
}

const loadLinked = (selector) => [...document.querySelectorAll(selector)].map(loadScript);

/** What the later scripts have in common, such as axios and zod. It must be there before any `import()`. */
export const loadSharedScript = () => Promise.all(loadLinked('link[rel="late-script"][href*="/__common-"]'));

export const loadAllScripts = () => Promise.allSettled(loadLinked('link[rel="late-script"]'));

export const mapScript = () => document.querySelector('link[rel="late-script"][href*="/ZoomableMap-"]')?.href;
