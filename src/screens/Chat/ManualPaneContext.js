import { createContext, useContext } from 'react';

export const ManualPaneContext = createContext(null);

/** Returns `{openCitation, showCitation(citation), showManual(manualViewerParams)}`. */
export const useManualPane = () => useContext(ManualPaneContext);
