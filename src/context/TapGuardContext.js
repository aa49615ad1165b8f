import {createContext, useContext} from 'react';

export const TapGuardContext = createContext(action => action());

/** Returns `guardTap(action)`, which runs `action` unless the current touch completes a double tap. */
export const useTapGuard = () => useContext(TapGuardContext);
