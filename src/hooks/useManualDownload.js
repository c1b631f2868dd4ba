import { DOWNLOAD_STATES_KEY } from '../services/manuals/manualFiles.js';
import { useReadStoredValueQuery } from '../store/localApi.js';

/** Follows a manual's download state: `{indexVersion, pdfProgress, isDownloaded, isKept, isRemoved}`. */
export const useManualDownload = manualId =>
  useReadStoredValueQuery(DOWNLOAD_STATES_KEY, {
    selectFromResult({ data: states }) {
      const {
        indexVersion,
        pdfProgress = 0,
        isKept = false,
        isRemoved = false,
      } = states?.[manualId] ?? {};
      return {
        indexVersion,
        pdfProgress,
        isKept,
        isRemoved,
        isDownloaded: pdfProgress === 1,
      };
    },
  });
