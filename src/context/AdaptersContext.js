import { createContext, useContext } from 'react';

export const AdaptersContext = createContext(null);

/** Returns the platform adapters that the entry point handed to `<App>`. */
export const useAdapters = () => useContext(AdaptersContext);
