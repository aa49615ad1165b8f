import {createContext, useContext} from 'react';

export const OverlayContext = createContext(null);

/** Returns `{renderLayer, closeLayer}` of the nearest OverlayHost. */
export const useOverlayHost = () => useContext(OverlayContext);
