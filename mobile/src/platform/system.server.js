export { hideSplash, linkSource, serverAddress, setPageLanguage, setPageTitle } from './system.web.js';

export const systemLanguages = () => [];

export const browserFontScale = () => 1;
