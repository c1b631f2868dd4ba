import { createContext, useContext } from 'react';

export const ConfigContext = createContext(null);

/** Returns `{serverUrl, SignInFooter}`. `SignInFooter` is an optional component shown below the sign-in form. */
export const useConfig = () => useContext(ConfigContext);
