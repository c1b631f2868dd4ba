const QUANTITY_NAMES =
  'pressure temperature voltage current resistance capacitance frequency torque'.split(
    ' ',
  );
const QUANTITY_PATTERN = new RegExp(
  `\\b(${QUANTITY_NAMES.join('|')})s? (?:is|are|of|(?:should|must) (?:be|read)) (?:(?:about|between|above|below|at least|at most) )?$`,
  'i',
);

/** True when `sentence` states one quantity in the unit of another, as in "the pressure should be 35 °F". */
export function hasWrongDimension({ text }, { startIndex, units }) {
  const name = QUANTITY_PATTERN.exec(text.slice(0, startIndex))?.[1];
  return (
    Boolean(name) &&
    units.length > 0 &&
    units.every(
      ({ dimension }) =>
        QUANTITY_NAMES.includes(dimension) && dimension !== name.toLowerCase(),
    )
  );
}
