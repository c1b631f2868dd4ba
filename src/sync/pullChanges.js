import { putStoredValue, readStoredValue } from '../database/storedValues.js';
import { ALL_RECORDS_TOPIC } from '../database/topics.js';
import { resendMissingRecords } from './restoreRecords.js';
import { applyServerChanges } from './serverChanges.js';

export const PULL_STATE_KEY = 'pullState';

const PAGE_SIZE = 500;
const SLOW_LINK_PAGE_SIZE = 25;

/** Returns a function that pulls every change since the stored cursor. Each page commits together with its cursor. */
export function createChangePuller(database, apiClient) {
  let limit = PAGE_SIZE;

  async function fetchPage(cursor) {
    try {
      const page = await apiClient.get('/sync/changes', {
        params: { cursor, limit },
      });
      limit = Math.min(PAGE_SIZE, limit * 2);
      return page;
    } catch (error) {
      limit = error.isTimeout ? SLOW_LINK_PAGE_SIZE : limit;
      throw error;
    }
  }

  return async function pullChanges() {
    let state = (await readStoredValue(database, PULL_STATE_KEY)) ?? {};
    let hasMore = true;
    while (hasMore) {
      const page = await fetchPage(state.cursor);
      const nextState = {
        cursor: page.nextCursor,
        isRecovering: state.isRecovering || page.isReset,
      };
      if (page.isReset || nextState.cursor !== state.cursor) {
        if (page.isReset) {
          // Versions of different epochs do not compare. A row still at 0 after the pull is missing on the server.
          await database.write(batch =>
            batch.add(ALL_RECORDS_TOPIC, 'update records set version = 0'),
          );
        }
        await database.write(async batch => {
          await applyServerChanges(database, batch, page.items);
          putStoredValue(batch, PULL_STATE_KEY, nextState);
        });
      }
      state = nextState;
      hasMore = page.hasMore;
    }
    if (state.isRecovering) {
      await database.write(async batch => {
        await resendMissingRecords(database, batch);
        putStoredValue(batch, PULL_STATE_KEY, { cursor: state.cursor });
      });
    }
  };
}
