import Big from 'big.js';
import { roundToCents } from '../money.js';

// Multiplication is exact in big.js; division rounds.
const PERCENT = new Big('0.01');

const multiplyLine = line => new Big(line.qty).times(line.unitPrice);
const sumAmounts = amounts =>
  amounts.reduce((sum, amount) => sum.plus(amount), new Big(0));

export const computeLineAmount = line =>
  roundToCents(multiplyLine(line)).toNumber();

/** Computes in exact decimals from unrounded line amounts, and rounds each result half-up to the cent. */
export function computeTotals({ lines, taxRate }) {
  const subtotal = sumAmounts(lines.map(multiplyLine));
  const tax = roundToCents(subtotal.times(taxRate).times(PERCENT));
  return {
    subtotal: roundToCents(subtotal).toNumber(),
    tax: tax.toNumber(),
    total: roundToCents(subtotal.plus(tax)).toNumber(),
  };
}

/** Returns the subtotal minus the sum of the rounded line amounts. */
export function computeRoundingDifference(lines) {
  const amounts = lines.map(multiplyLine);
  return roundToCents(sumAmounts(amounts))
    .minus(sumAmounts(amounts.map(roundToCents)))
    .toNumber();
}

/** Returns the customer's price for a supplier's `cost`, or null when that gives no price above 0. */
export const applyMarkup = (cost, markupPercent) =>
  roundToCents(
    PERCENT.times(markupPercent)
      .plus(1)
      .times(cost ?? 0),
  ).toNumber() || null;
