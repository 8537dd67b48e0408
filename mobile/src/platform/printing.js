/** Only a browser prints. */
export const watchPrinting = () => () => {};
