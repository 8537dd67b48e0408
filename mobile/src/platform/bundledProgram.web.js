// A browser takes the program from its server on the first visit.
export const bundledEdition = null;

export const loadBundledSnapshot = () => null;
