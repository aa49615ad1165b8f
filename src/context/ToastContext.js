import {createContext, useContext} from 'react';

export const ToastContext = createContext(null);

/** Returns the toast that the caller's page or overlay must show, if any. */
export const useToast = () => useContext(ToastContext);
