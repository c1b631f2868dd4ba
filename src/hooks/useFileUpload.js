import { createTooLargeError } from '@sightglass/domain/errors';
import { formatMegabytes } from '@sightglass/domain/limits';
import { nanoid } from 'nanoid';
import { useEffect, useRef, useState } from 'react';
import { useAdapters } from '../context/AdaptersContext.js';
import { useWorkspace } from '../context/WorkspaceContext.jsx';
import { refetchServerResources } from '../store/serverApi.js';

/**
 * Picks a file and uploads it, as often as needed. Unmounting cancels the upload and removes the local copy.
 * `progress` is a fraction during an upload, and null otherwise.
 *
 * @param {{kind: 'pdf' | 'spreadsheet' | 'image', maxBytes: number}} options
 */
export function useFileUpload({ kind, maxBytes }) {
  const { documentPicker } = useAdapters();
  const { files, store } = useWorkspace();
  const [file, setFile] = useState(null);
  const [progress, setProgress] = useState(null);
  const pickedFileRef = useRef(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);
  useEffect(
    () => () => {
      // A copy that cannot be removed now is removed with its directory at the next start.
      if (file) {
        files.remove(file.path).catch(() => {});
      }
    },
    [files, file],
  );

  return {
    file,
    progress,
    clearFile: () => setFile(null),
    cancelUpload: () => controllerRef.current?.abort(),

    /** Resolves `{name, size, path}`, or null when the picker is cancelled. Throws for a file over `maxBytes`. */
    async pickFile() {
      const picked = await documentPicker.pickFile({ kind });
      if (!picked) {
        return null;
      }
      const { uri, name, size } = picked;
      if (size > maxBytes) {
        throw createTooLargeError(
          `“${name}” is larger than the limit of ${formatMegabytes(maxBytes)}.`,
        );
      }
      const path = `temporary/${nanoid()}`;
      await files.importFile(uri, path);
      pickedFileRef.current = { name, size, path };
      setFile(pickedFileRef.current);
      return pickedFileRef.current;
    },

    /** Posts the picked file with the options of `files.upload`. Resolves the response body, or null when cancelled. */
    async uploadFile(url, options) {
      const { path, name } = pickedFileRef.current;
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      setProgress(0);
      try {
        const body = await files.upload(url, path, {
          ...options,
          fileName: name,
          signal,
          // A throttled progress event can arrive after the response.
          onProgress: fraction =>
            setProgress(current => (current === null ? null : fraction)),
        });
        store.dispatch(refetchServerResources());
        return body;
      } catch (error) {
        if (signal.aborted) {
          return null;
        }
        throw error;
      } finally {
        setProgress(null);
      }
    },
  };
}
