import { putStoredValue, readStoredValue } from '../database/storedValues.js';
import { ALL_RECORDS_TOPIC } from '../database/topics.js';
import { resendMissingRecords } from './restoreRecords.js';
import { applyServerChanges } from './serverChanges.js';

export const PULL_STATE_KEY = 'pullState';

const PAGE_SIZE = 500;
const SLOW_LINK_PAGE_SIZE = 25;

/** Resolves `{cursor, resetCount, isRecovering}`. Recovery lasts from a change of epoch to the end of its full pull. */
export const readPullState = async database =>
  (await readStoredValue(database, PULL_STATE_KEY)) ?? { resetCount: 0 };

/**
 * Returns a function that pulls every change since the stored cursor, and resolves whether that completed a recovery.
 * Each page commits together with its cursor.
 */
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
    let state = await readPullState(database);
    const commitState = (changes, writeChanges) =>
      database.write(async batch => {
        await writeChanges(batch);
        state = { ...state, ...changes };
        putStoredValue(batch, PULL_STATE_KEY, state);
      });

    let hasMore = true;
    while (hasMore) {
      const page = await fetchPage(state.cursor);
      if (page.isReset) {
        // Versions of different epochs do not compare. A row still at 0 after the pull is missing on the server.
        await commitState(
          {
            cursor: undefined,
            resetCount: state.resetCount + 1,
            isRecovering: true,
          },
          batch =>
            batch.add(ALL_RECORDS_TOPIC, 'update records set version = 0'),
        );
      }
      if (page.nextCursor !== state.cursor) {
        await commitState({ cursor: page.nextCursor }, batch =>
          applyServerChanges(database, batch, page.items),
        );
      }
      hasMore = page.hasMore;
    }
    if (!state.isRecovering) {
      return false;
    }
    await commitState({ isRecovering: false }, batch =>
      resendMissingRecords(database, batch),
    );
    return true;
  };
}
