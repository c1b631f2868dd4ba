import { createConflictError } from '@sightglass/domain/errors';
import {
  formatEstimateNumber,
  parseEstimateNumber,
} from '@sightglass/domain/estimates/numbers';

export function createNumberService(repository) {
  /** Returns `count` numbers of `year` that are above `afterSequence` and above every number handed out or used. */
  async function reserveNumbers(ownerId, range, transaction) {
    const { year, count } = range;
    const lastSequence = await repository.advanceCounter(
      ownerId,
      range,
      transaction,
    );
    return Array.from({ length: count }, (_, index) =>
      formatEstimateNumber(year, lastSequence - count + 1 + index),
    );
  }

  /** Returns the number of a new estimate: the client's `number` where that is free, otherwise the next one. */
  async function assignNumber(
    ownerId,
    { number, createdAt, canRenumber },
    transaction,
  ) {
    if (number) {
      if (!(await repository.isNumberUsed(ownerId, number, transaction))) {
        const { year, sequence } = parseEstimateNumber(number);
        await repository.advanceCounter(
          ownerId,
          { year, afterSequence: sequence, count: 0 },
          transaction,
        );
        return number;
      }
      if (!canRenumber) {
        throw createConflictError(
          'number_in_use',
          `Another estimate has the number ${number}.`,
        );
      }
    }
    const [nextNumber] = await reserveNumbers(
      ownerId,
      { year: new Date(createdAt).getFullYear(), afterSequence: 0, count: 1 },
      transaction,
    );
    return nextNumber;
  }

  return { reserveNumbers, assignNumber };
}
