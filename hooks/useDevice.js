import { createContext, useContext } from 'react';

export const DeviceContext = createContext(null);

/** @returns {import('../device/interfaces').Device} */
export const useDevice = () => useContext(DeviceContext);
