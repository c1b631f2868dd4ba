import { convertMagnitude, isConvertible, isSameUnit } from './units.js';

const EPSILON = 1e-9;
const MAX_RELATIVE_ROUNDING = 0.025;
const MAX_TEMPERATURE_ROUNDING = 0.5;

const isEqual = (left, right) => Math.abs(left - right) < EPSILON;

/** Returns one list of possible units for each spelling that applies to the source `value`. */
const listUnitSpellings = value =>
  value.units.length > 0 ? [value.units] : (value.headerUnits ?? []);

/** True when `claim` is `exactMagnitude` rounded to the digits that it shows, and the rounding is small. */
function isRoundingOf(claim, exactMagnitude, unit) {
  const maxRounding =
    unit.dimension === 'temperature'
      ? MAX_TEMPERATURE_ROUNDING
      : Math.abs(exactMagnitude) * MAX_RELATIVE_ROUNDING;
  return (
    Math.abs(claim.magnitude - exactMagnitude) <=
    Math.min(claim.resolution / 2, maxRounding) + EPSILON
  );
}

function matchesQuantity(claim, value, units) {
  if (
    claim.units.some(claimUnit => isSameUnit(claimUnit, units[0])) ||
    units.some(unit => isSameUnit(claim.units[0], unit))
  ) {
    return value.isFraction && !claim.isFraction && claim.resolution < 0.1
      ? isRoundingOf(claim, value.magnitude, units[0])
      : isEqual(claim.magnitude, value.magnitude);
  }
  return (
    isConvertible(claim.units[0], units[0]) &&
    isRoundingOf(
      claim,
      convertMagnitude(value.magnitude, units[0], claim.units[0]),
      units[0],
    )
  );
}

const isCodeNumber = value =>
  value.isCode || (value.isEntryKey && value.units.length === 0);

/** True when the source `value` states `claim`, in any spelling or in another unit. */
export function matchesValue(claim, value) {
  if (claim.key || value.key) {
    return claim.isCode
      ? value.key.replace(/^[A-Z]+/, '') === String(claim.magnitude)
      : claim.key === value.key;
  }
  if (claim.units.length > 0) {
    return listUnitSpellings(value).some(units =>
      matchesQuantity(claim, value, units),
    );
  }
  if (claim.isCode && isCodeNumber(value)) {
    // Code 14 names the family of 14.1 and 14.2.
    return [value.magnitude, Math.trunc(value.magnitude)].includes(
      claim.magnitude,
    );
  }
  const isMeasurement =
    value.units.length > 0 &&
    !value.hasInheritedUnit &&
    value.units[0].dimension !== 'repetitionCount';
  return (
    isEqual(claim.magnitude, value.magnitude) &&
    !((claim.isCode || claim.isFollowedByNoun) && isMeasurement)
  );
}

const getKeyShape = key => key.replace(/\d+/g, '0');

/** True when `value` could stand where `claim` does: a quantity of its dimension, or a code of its series or table. */
export function isSameKind(claim, value) {
  if (claim.key || value.key) {
    return (
      Boolean(claim.key && value.key) &&
      (getKeyShape(claim.key) === getKeyShape(value.key) ||
        (claim.isEntryKey && value.isEntryKey))
    );
  }
  if (claim.series || value.series) {
    return claim.series === value.series;
  }
  return claim.units.length === 0
    ? isCodeNumber(claim) && isCodeNumber(value)
    : listUnitSpellings(value).some(
        ([unit]) => unit.dimension === claim.units[0].dimension,
      );
}

/** True when `claim` is the difference between one of `leftValues` and one of `rightValues`. */
export const isDifferenceOf = (claim, leftValues, rightValues) =>
  claim.units.some(claimUnit => {
    const listOperands = values =>
      values.flatMap(value =>
        listUnitSpellings(value)
          .map(
            units =>
              units.find(unit => isSameUnit(unit, claimUnit)) ?? units[0],
          )
          .filter(unit =>
            (claimUnit === claim.units[0] ? isConvertible : isSameUnit)(
              unit,
              claimUnit,
            ),
          )
          .map(unit => ({
            magnitude: convertMagnitude(value.magnitude, unit, claimUnit),
            isConverted: !isSameUnit(unit, claimUnit),
          })),
      );
    const unsignedClaim = { ...claim, magnitude: Math.abs(claim.magnitude) };
    const rightOperands = listOperands(rightValues);
    return listOperands(leftValues).some(left =>
      rightOperands.some(right => {
        const difference = Math.abs(left.magnitude - right.magnitude);
        return left.isConverted || right.isConverted
          ? isRoundingOf(unsignedClaim, difference, claimUnit)
          : difference > EPSILON &&
              isEqual(unsignedClaim.magnitude, difference);
      }),
    );
  });

/** True when `values` hold ranges of `claim`'s kind and none of them contains it. */
export function isOutsideRanges(claim, values) {
  const ranges = values
    .filter(
      value =>
        value.rangePartner &&
        value.units.length > 0 &&
        isSameKind(claim, value),
    )
    .map(value =>
      [value, value.rangePartner].map(end =>
        convertMagnitude(end.magnitude, end.units[0], claim.units[0]),
      ),
    );
  return (
    ranges.length > 0 &&
    !ranges.some(
      ([low, high]) =>
        low - EPSILON <= claim.magnitude && claim.magnitude <= high + EPSILON,
    )
  );
}
