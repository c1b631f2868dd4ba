import Big from 'big.js';

const MAX_UNIT_PRICE_DECIMALS = 6;
const formatterByKey = new Map();

/** Rounds a number or a Big half-up to the cent, and returns a Big. */
export const roundToCents = amount => new Big(amount).round(2, Big.roundHalfUp);

// Constructing an Intl.NumberFormat is far slower than using one.
function getFormatter(currency, maximumFractionDigits) {
  const key = `${currency} ${maximumFractionDigits}`;
  if (!formatterByKey.has(key)) {
    formatterByKey.set(
      key,
      new Intl.NumberFormat('en-US', {
        style: 'currency',
        currency,
        minimumFractionDigits: 2,
        maximumFractionDigits,
      }),
    );
  }
  return formatterByKey.get(key);
}

/** Formats `amount` rounded half-up to the cent: `$1,234.50`. `currency` is an ISO 4217 code. */
export const formatMoney = (amount, currency) =>
  getFormatter(currency, 2).format(roundToCents(amount).toNumber());

/** Like `formatMoney`, but keeps fractions of a cent, so that quantity times the shown price gives the line's amount. */
export const formatUnitPrice = (amount, currency) =>
  getFormatter(currency, MAX_UNIT_PRICE_DECIMALS).format(amount);
