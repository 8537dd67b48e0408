// A phone app is installed whole, with its fonts.

export function loadFonts() {}

export const cacheApp = async () => true;

export const suggestsHomeScreen = () => false;

export function reloadApp() {}
