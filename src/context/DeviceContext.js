import {createContext, useContext} from 'react';

/** Holds the device parts that the entry point hands to `App`. */
export const DeviceContext = createContext(null);

export const useDevice = () => useContext(DeviceContext);
