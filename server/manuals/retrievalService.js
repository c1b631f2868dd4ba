import { findLeadingCode } from '@sightglass/domain/manuals/faultCodes';
import { searchManual } from '@sightglass/domain/manuals/manualSearch';
import { listPagePassages } from '@sightglass/domain/manuals/passages';
import { createIndexCache } from './indexCache.js';

const listFaultCodes = index => [
  ...new Set(
    index.chunks
      .filter(chunk => chunk.intents?.symptom >= 0.5)
      .flatMap(chunk =>
        chunk.text.split('\n').flatMap(line => findLeadingCode(line) ?? []),
      ),
  ),
];

const addManualFields = (manual, passages) =>
  passages.map(passage => ({
    manualId: manual.id,
    manualTitle: manual.title,
    ...passage,
  }));

export function createRetrievalService({ repositories: { manuals } }) {
  const getIndex = createIndexCache(manuals);

  /** Returns `listItems(index, manual)`, or no items when the manual is not ready. */
  async function listFromIndex(manualId, listItems) {
    const manual = await manuals.findManual(manualId);
    return manual?.status === 'ready'
      ? listItems(await getIndex(manual), manual)
      : [];
  }

  return {
    retrievePassages: ({ manualId, query, previousQueries, limit = 10 }) =>
      listFromIndex(manualId, (index, manual) =>
        addManualFields(
          manual,
          searchManual(index, { query, previousQueries, limit }),
        ),
      ),

    /** Returns every citable chunk of a page as a passage, in reading order. */
    listPagePassages: ({ manualId, page }) =>
      listFromIndex(manualId, (index, manual) =>
        addManualFields(manual, listPagePassages(index, page)),
      ),

    listOutline: manualId => listFromIndex(manualId, index => index.outline),

    /** Returns the lettered codes of the manual's fault tables, as printed. */
    listFaultCodes: manualId => listFromIndex(manualId, listFaultCodes),
  };
}
