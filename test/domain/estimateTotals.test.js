import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  applyMarkup,
  computeRoundingDifference,
  computeTotals,
} from '@sightglass/domain/estimates/totals';
import fc from 'fast-check';

const buildLines = (...pairs) =>
  pairs.map(([qty, unitPrice]) => ({ qty, unitPrice }));

test('computes subtotal, tax and total', () => {
  assert.deepEqual(
    computeTotals({ lines: buildLines([2, 45], [1.5, 90]), taxRate: 8 }),
    { subtotal: 225, tax: 18, total: 243 },
  );
  assert.deepEqual(
    computeTotals({ lines: buildLines([1, 20.1]), taxRate: 5 }),
    {
      subtotal: 20.1,
      tax: 1.01,
      total: 21.11,
    },
  );
});

test('agrees with integer arithmetic', () => {
  const createIntegers = (min, max) => fc.bigInt({ min, max });
  // Quantities in thousandths, prices in hundredths of a cent. Round values make exact half cents frequent.
  const lineArbitrary = fc.oneof(
    fc.tuple(createIntegers(1n, 10n ** 8n), createIntegers(0n, 10n ** 10n)),
    fc.tuple(
      createIntegers(1n, 40n).map(quarters => quarters * 250n),
      createIntegers(0n, 50_000n).map(cents => cents * 100n),
    ),
  );
  const rateArbitrary = fc.oneof(
    createIntegers(0n, 30_000n),
    fc.constantFrom(5000n, 10_000n, 25_000n),
  );
  const unitsPerCent = 100_000n;
  const divideHalfUp = (value, divisor) =>
    (2n * value + divisor) / (2n * divisor);
  const toDecimal = (value, decimalCount) =>
    Number(`${value}e-${decimalCount}`);
  const sumIntegers = values => values.reduce((sum, value) => sum + value, 0n);

  fc.assert(
    fc.property(
      fc.oneof(
        fc.array(lineArbitrary, { maxLength: 3 }),
        fc.array(lineArbitrary, { maxLength: 200, size: 'max' }),
      ),
      rateArbitrary,
      (integerLines, rate) => {
        const lines = integerLines.map(([qty, price]) => ({
          qty: toDecimal(qty, 3),
          unitPrice: toDecimal(price, 4),
        }));
        const amounts = integerLines.map(([qty, price]) => qty * price);
        const subtotal = divideHalfUp(sumIntegers(amounts), unitsPerCent);
        const tax = divideHalfUp(
          sumIntegers(amounts) * rate,
          unitsPerCent * 100_000n,
        );
        const shownSum = sumIntegers(
          amounts.map(amount => divideHalfUp(amount, unitsPerCent)),
        );
        assert.deepEqual(
          computeTotals({ lines, taxRate: toDecimal(rate, 3) }),
          {
            subtotal: toDecimal(subtotal, 2),
            tax: toDecimal(tax, 2),
            total: toDecimal(subtotal + tax, 2),
          },
        );
        assert.equal(
          computeRoundingDifference(lines),
          toDecimal(subtotal - shownSum, 2),
        );
      },
    ),
    { seed: 7, numRuns: 2000 },
  );
});

test('marks up a cost exactly, and gives no price for a missing or zero cost', () => {
  assert.equal(applyMarkup(20.1, 5), 21.11);
  assert.equal(applyMarkup(18.4, 0), 18.4);
  assert.equal(applyMarkup(null, 25), null);
  assert.equal(applyMarkup(0, 25), null);
});
