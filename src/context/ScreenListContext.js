import {createContext, useContext} from 'react';

/** The screens that the signed-in member may open. */
export const ScreenListContext = createContext([]);

export const useScreenList = () => useContext(ScreenListContext);
