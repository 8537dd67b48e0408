// A phone app is installed whole.

export const cacheApp = async () => 'stored';

export function loadFontsAtLaunch() {}

export async function cacheExtras() {}

export function reloadApp() {}
