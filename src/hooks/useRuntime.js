import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);

/** The running app's services; see sync/createRuntime.js. */
export const useRuntime = () => useContext(RuntimeContext);
