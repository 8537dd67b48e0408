import { createContext, useContext } from 'react';

export const PrintingContext = createContext(false);

/** Whether a browser is printing this screen, which must then draw all that it otherwise draws only when in view. */
export const usePrinting = () => useContext(PrintingContext);
