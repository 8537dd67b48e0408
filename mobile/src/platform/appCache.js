// A phone app is installed whole, with its fonts.

export function loadFonts() {}

export const cacheApp = async () => true;

export function reloadApp() {}
