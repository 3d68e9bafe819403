import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/** `{ success, info, warning, error }`, each taking a message. */
export const useToast = () => useContext(ToastContext);
