import { createContext, useContext } from 'react';

export const JobContext = createContext(null);

/** Inside Job detail, returns `{job, equipment, selectedUnit, selectUnit, setIsSummaryHidden}`. */
export const useJob = () => useContext(JobContext);
