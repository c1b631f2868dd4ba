import { removeUnstorableCharacters } from '@sightglass/domain/schemas';
import { useServerResource } from './useServerResource.js';

const PAGE_SIZE = 50;
const POLL_INTERVAL_MS = 30_000;

/** Fetches one page of a server list; with `isPolled`, repeatedly. Callers of the same page share one request. */
export const useServerPage = (path, { cursor, query, isPolled = false } = {}) =>
  useServerResource(
    [
      `${path}?limit=${PAGE_SIZE}`,
      cursor && `cursor=${cursor}`,
      query && `q=${encodeURIComponent(removeUnstorableCharacters(query))}`,
    ]
      .filter(Boolean)
      .join('&'),
    { pollingInterval: isPolled ? POLL_INTERVAL_MS : 0 },
  );
