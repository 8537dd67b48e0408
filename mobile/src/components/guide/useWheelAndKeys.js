/** Phones have neither; the browser's version is beside this file. */
export function useWheelAndKeys() {}
