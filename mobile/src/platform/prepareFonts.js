/** A phone's fonts are built into the app. */
export const prepareFonts = () => [];
