import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { queryCache } from './queryCache.js';
import { sessionSlice } from './session.js';
import { syncSlice } from './sync.js';

/** The Redux store. `currentStore()` gives the open account's records. */
export const createState = currentStore =>
  configureStore({
    reducer: combineSlices(sessionSlice, syncSlice, queryCache),
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: { currentStore } },
        // Both walk every cached record on each action, which slows typing.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(queryCache.middleware),
    devTools: false,
  });
