import {createContext, useContext} from 'react';

/** Holds the nodes that every Page renders: `{headerAccessory, banner, footer}`. */
export const FrameContext = createContext({});

export const useFrame = () => useContext(FrameContext);
