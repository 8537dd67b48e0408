/** Only a browser prints. */
export const PrintAlone = () => null;
