import { z } from 'zod';

/** How many numbers a tablet keeps for each of this year and the next. */
export const RESERVED_NUMBER_COUNT = 20;

export const estimateNumberSchema = z
  .string()
  .regex(
    /^E-[12]\d{3}(\d{4}|[1-9]\d{4,7})$/,
    'Use E-, the year and a 4-digit sequence, such as E-20270001',
  );

export const formatEstimateNumber = (year, sequence) =>
  `E-${year}${String(sequence).padStart(4, '0')}`;

export const parseEstimateNumber = number => ({
  year: Number(number.slice(2, 6)),
  sequence: Number(number.slice(6)),
});
