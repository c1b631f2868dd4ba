import { LIMITS } from '@sightglass/domain/limits';
import { useState } from 'react';
import { useFileUpload } from '../../hooks/useFileUpload.js';

// The server answers only when the whole file is imported.
const PROCESSING_TIMEOUT_MS = 300_000;

/** The steps of an import: `chooseFile` leads to `preview`, and `importFile` from there to `summary`. */
export function useCatalogImport() {
  const { file, progress, pickFile, uploadFile, clearFile } = useFileUpload({
    kind: 'spreadsheet',
    maxBytes: LIMITS.catalogBytes,
  });
  const [step, setStep] = useState({});

  const postFile = (url, fields) =>
    uploadFile(url, { fields, idleTimeoutMs: PROCESSING_TIMEOUT_MS });

  return {
    ...step,
    file,
    progress,

    async chooseFile() {
      try {
        if (await pickFile()) {
          setStep({});
          setStep({ preview: await postFile('/catalog/preview') });
        }
      } catch (error) {
        setStep({ error });
      }
    },

    async importFile({ columns, ...fields }) {
      const summary = await postFile('/catalog/import', {
        ...fields,
        columns: JSON.stringify(columns),
      });
      setStep({ summary });
      clearFile();
    },

    cancelImport() {
      setStep({});
      clearFile();
    },
  };
}
