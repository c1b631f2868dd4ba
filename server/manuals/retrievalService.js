import { loadManualIndex } from '@sightglass/domain/manuals/manualIndex';
import { searchManual } from '@sightglass/domain/manuals/manualSearch';
import { LRUCache } from 'lru-cache';

// In characters of serialized index. A loaded index takes about five times as many bytes.
const MAX_CACHE_SIZE = 48_000_000;

export function createRetrievalService({ repositories: { manuals } }) {
  const indexCache = new LRUCache({
    maxSize: MAX_CACHE_SIZE,
    ignoreFetchAbort: true,
    async fetchMethod(key, staleIndex, { options, context: manualId }) {
      const content = await manuals.readIndex(manualId);
      options.size = content.length;
      return loadManualIndex(content);
    },
  });
  const getIndex = ({ id, indexVersion }) =>
    indexCache.fetch(`${id}:${indexVersion}`, { context: id });

  return {
    async retrievePassages({ manualId, query, limit = 10 }) {
      const manual = await manuals.findManual(manualId);
      if (manual?.status !== 'ready') {
        return [];
      }
      return searchManual(await getIndex(manual), { query, limit }).map(
        passage => ({
          manualId,
          manualTitle: manual.title,
          ...passage,
        }),
      );
    },

    async listFaultCodes(manualId) {
      const manual = await manuals.findManual(manualId);
      const chunks =
        manual?.status === 'ready' ? (await getIndex(manual)).chunks : [];
      return [
        ...new Set(
          chunks.flatMap(chunk => chunk.text.match(/^[A-Z]\d{1,3}\b/gm) ?? []),
        ),
      ];
    },
  };
}
