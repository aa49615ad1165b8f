import {createContext, useContext} from 'react';

export const DialogContext = createContext(null);

/** Returns `{confirm, prompt, alert, chooseAction, showToast}`. */
export const useDialogs = () => useContext(DialogContext);
