import {
  parseEstimateNumber,
  RESERVED_NUMBER_COUNT,
} from '@sightglass/domain/estimates/numbers';
import {
  readStoredValue,
  updateStoredValue,
} from '../database/storedValues.js';

const EMPTY_POOL = { numbers: [], lastSequence: 0 };

const getPoolKey = year => `estimateNumbers:${year}`;

/** Tops up this tablet's reserved numbers for this year and the next. */
export async function refillEstimateNumbers({ database, apiClient }) {
  const currentYear = new Date().getFullYear();
  for (const year of [currentYear, currentYear + 1]) {
    const key = getPoolKey(year);
    const pool = (await readStoredValue(database, key)) ?? EMPTY_POOL;
    const count = RESERVED_NUMBER_COUNT - pool.numbers.length;
    if (count > 0) {
      // afterSequence keeps a server that was restored from a backup from repeating this tablet's numbers.
      const { items } = await apiClient.post('/estimates/numbers', {
        year,
        count,
        afterSequence: pool.lastSequence,
      });
      await updateStoredValue(database, key, current => ({
        numbers: [...(current ?? EMPTY_POOL).numbers, ...items],
        lastSequence: parseEstimateNumber(items[count - 1]).sequence,
      }));
    }
  }
}

/** Removes and returns this year's lowest reserved number, or null when none is left. */
async function takeEstimateNumber(database) {
  const previousPool = await updateStoredValue(
    database,
    getPoolKey(new Date().getFullYear()),
    pool => pool && { ...pool, numbers: pool.numbers.slice(1) },
  );
  return previousPool?.numbers[0] ?? null;
}

/** Creates a draft under the next reserved number. With none left, the server numbers the draft when it arrives. */
export const createNumberedEstimate = async ({ database, syncEngine }, input) =>
  syncEngine.writes.createRecord('estimates', {
    ...input,
    number: await takeEstimateNumber(database),
    canRenumber: true,
  });
