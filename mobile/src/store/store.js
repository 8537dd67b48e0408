import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { rootReducer } from './rootReducer.js';

export const createStore = () =>
  configureStore({
    reducer: rootReducer,
    devTools: __DEV__,
    // Both checks would walk the whole program at every action.
    middleware: (defaults) =>
      defaults({ immutableCheck: false, serializableCheck: false }).prepend(createListenerMiddleware().middleware),
  });
