const PASCALS_PER_PSI = 6894.757;

/** A magnitude in this unit equals `magnitude * factor + offset` base units. Different `variant`s never match. */
const defineUnit = (dimension, factor = 1, options = {}) => ({
  dimension,
  factor,
  offset: 0,
  ...options,
});

const FAHRENHEIT = defineUnit('temperature', 5 / 9, { offset: -160 / 9 });
const CELSIUS = defineUnit('temperature');
const PSI = defineUnit('pressure', PASCALS_PER_PSI);
const INCH_OF_WATER = defineUnit('pressure', 249.089);
const INCH_OF_MERCURY = defineUnit('pressure', 3386.389);
const KILOHM = defineUnit('resistance', 1e3);
const POUND = defineUnit('mass', 453.59237);
const FLUID_OUNCE = defineUnit('volume', 0.0295735);

const INCH = '(?:inch(?:es)?|ins?\\.?|")';
const FOOT = '(?:ft\\.?|foot|feet)';
const POUND_FORCE = '(?:lb[sf]?\\.?|pounds?)';
const PRODUCT = ' ?[-·/]? ?';
const DEGREE = '(?:°|deg(?:rees?|\\.)?)';
const VOLT = '(?:v|volts?)';
const OHM = '(?:ω|ohms?)';
const PER_MINUTE = '(?:/min| per minute)';
const PER_HOUR = '(?:/hr?| per hour)';

// Each row holds a case-insensitive spelling, then the units that it can mean. Only the first is used in conversions.
// A RegExp spelling is case-sensitive.
const SPELLINGS = [
  [`${DEGREE} ?f(?:ahrenheit)?|fahrenheit|f`, FAHRENHEIT],
  [`${DEGREE} ?c(?:elsius|entigrade)?|celsius|c`, CELSIUS],
  ['k|kelvin', defineUnit('temperature', 1, { offset: -273.15 }), KILOHM],
  [DEGREE, defineUnit('angle'), FAHRENHEIT, CELSIUS],
  ['p\\.?s\\.?i|pounds per square inch', PSI],
  ['p\\.?s\\.?i\\.?g', { ...PSI, variant: 'gauge' }],
  ['psia', { ...PSI, variant: 'absolute' }],
  ['bar[sg]?', defineUnit('pressure', 1e5)],
  ['mbar|millibars?|hpa', defineUnit('pressure', 100)],
  ['kgf?/cm2g?', defineUnit('pressure', 98_066.5)],
  ['pa|pascals?', defineUnit('pressure')],
  ['kpag?|kilopascals?', defineUnit('pressure', 1e3)],
  ['mpag?|megapascals?', defineUnit('pressure', 1e6)],
  [
    `${INCH}[ -]?(?:w\\.? ?[cg]|(?:of )?(?:water(?: column| gauge)?|h2o))|iwc|w\\.?c`,
    INCH_OF_WATER,
  ],
  [`${INCH} ?(?:hg|(?:of )?mercury)`, INCH_OF_MERCURY],
  ['mm ?hg|torr', defineUnit('pressure', 133.322)],
  ['microns?', defineUnit('pressure', 0.133322), defineUnit('length', 1e-3)],
  [VOLT, defineUnit('voltage')],
  [`${VOLT}[ -]?a\\.?c`, defineUnit('voltage', 1, { variant: 'ac' })],
  [`${VOLT}[ -]?d\\.?c`, defineUnit('voltage', 1, { variant: 'dc' })],
  ['mv(?: ?dc)?|millivolts?', defineUnit('voltage', 1e-3)],
  ['kv|kilovolts?', defineUnit('voltage', 1e3)],
  [/A|(?<=\d)a/, defineUnit('current')],
  ['amps?|amperes?', defineUnit('current')],
  ['ma|milliamp(?:ere)?s?', defineUnit('current', 1e-3)],
  ['[μu]a|micro-?amp(?:ere)?s?', defineUnit('current', 1e-6)],
  ['ka|kiloamps?', defineUnit('current', 1e3)],
  [OHM, defineUnit('resistance')],
  [`(?:k|kilo?)[ -]?${OHM}`, KILOHM],
  [/M ?(?:Ω|[Oo]hms?)|[Mm]ega?[ -]?ohms?/, defineUnit('resistance', 1e6)],
  [/m(?:Ω|[Oo]hms?)|milliohms?/, defineUnit('resistance', 1e-3)],
  ['[μu]f|mfd|microfarads?', defineUnit('capacitance')],
  ['hz|hertz', defineUnit('frequency')],
  ['khz|kilohertz', defineUnit('frequency', 1e3)],
  ['rpm|r/min|revolutions per minute', defineUnit('rotationalSpeed')],
  ['w|watts?', defineUnit('power')],
  ['kw|kilowatts?', defineUnit('power', 1e3)],
  ['b?hp|horsepower', defineUnit('power', 745.7)],
  [`btu[hs]?(?:${PER_HOUR})?`, defineUnit('power', 0.293071)],
  [`mbh|[km]btuh?(?:${PER_HOUR})?`, defineUnit('power', 293.071)],
  ['tons?', defineUnit('power', 3516.85)],
  ['va', defineUnit('apparentPower')],
  ['kva', defineUnit('apparentPower', 1e3)],
  [
    'inch(?:es)?|(?<! )"|"(?![a-z])|in(?! (?:the|an?|this|that|each|any|all|your|its|series|parallel|order|case|total|table|fig|section|(?:cool|heat)ing)\\b)',
    defineUnit('length', 25.4),
    INCH_OF_WATER,
    INCH_OF_MERCURY,
  ],
  ["ft|foot|feet|'", defineUnit('length', 304.8)],
  ['mm|millimet(?:er|re)s?', defineUnit('length')],
  ['cm|centimet(?:er|re)s?', defineUnit('length', 10)],
  ['m|met(?:er|re)s?', defineUnit('length', 1e3)],
  ['mm2|square millimet(?:er|re)s?', defineUnit('area')],
  [`in\\.?2|(?:sq\\.?|square) ?${INCH}`, defineUnit('area', 645.16)],
  [`ft2|(?:sq\\.?|square) ?${FOOT}`, defineUnit('area', 92_903)],
  ['m2|square met(?:er|re)s?', defineUnit('area', 1e6)],
  [`n(?:${PRODUCT}|\\.)m|newton[ -]met(?:er|re)s?`, defineUnit('torque')],
  [
    `${FOOT}${PRODUCT}${POUND_FORCE}|${POUND_FORCE}${PRODUCT}${FOOT}`,
    defineUnit('torque', 1.355818),
  ],
  [
    `${INCH}${PRODUCT}${POUND_FORCE}|${POUND_FORCE}(?! in [a-z])${PRODUCT}${INCH}`,
    defineUnit('torque', 0.112985),
  ],
  ['lbs?', POUND],
  ['pounds?', POUND, PSI],
  ['oz|ounces?', defineUnit('mass', 28.349523), FLUID_OUNCE],
  ['g|grams?', defineUnit('mass')],
  ['kgs?|kilo(?:gram)?s?', defineUnit('mass', 1e3)],
  ['fl\\.? ?oz|fluid ounces?', FLUID_OUNCE],
  ['l|lit(?:er|re)s?', defineUnit('volume')],
  ['ml|cc|millilit(?:er|re)s?', defineUnit('volume', 1e-3)],
  ['gal|gallons?', defineUnit('volume', 3.785412)],
  ['qts?|quarts?', defineUnit('volume', 0.946353)],
  [`gpm|gal(?:lons?)?${PER_MINUTE}`, defineUnit('flow', 3.785412)],
  [`s?cfm|(?:ft3|cubic feet)${PER_MINUTE}`, defineUnit('flow', 28.31685)],
  [`lpm|l(?:it(?:er|re)s?)?${PER_MINUTE}`, defineUnit('flow')],
  ['l/s', defineUnit('flow', 60)],
  [`m3${PER_HOUR}`, defineUnit('flow', 1000 / 60)],
  ['ms|milliseconds?', defineUnit('time', 1e-3)],
  ['s|secs?|seconds?', defineUnit('time')],
  ['mins?|minutes?', defineUnit('time', 60)],
  ['h|hrs?|hours?', defineUnit('time', 3600)],
  ['days?', defineUnit('time', 86_400)],
  ['weeks?', defineUnit('time', 604_800)],
  ['months?', defineUnit('time', 2_629_800)],
  ['yrs?|years?', defineUnit('time', 31_557_600)],
  ['%|per ?cent', defineUnit('percentage')],
  ['ppm', defineUnit('concentration')],
  ['db(?:a|\\(a\\))?|decibels?', defineUnit('soundLevel')],
  ['awg|ga|(?<=\\d[ -]?)gauge', defineUnit('wireGauge')],
  ['ph|phase', defineUnit('phaseCount')],
  ['(?:full )?turns?', defineUnit('turnCount')],
  [
    '(?:(?:short|long|slow|fast|quick|rapid|red|green|amber) )?(?:flash(?:es)?|blinks?|beeps?)|times',
    defineUnit('repetitionCount'),
  ],
].map(([spelling, ...units]) => ({
  pattern: new RegExp(
    `(?:${spelling.source ?? spelling})(?:(?<![\\p{L}\\d])|(?![\\p{L}\\d]))`,
    spelling.source ? 'uy' : 'iuy',
  ),
  units,
}));

// Most words are no unit, which this one pattern shows faster than all of SPELLINGS.
const ANY_UNIT_PATTERN = new RegExp(
  SPELLINGS.map(({ pattern }) => pattern.source).join('|'),
  'iuy',
);

/** Returns `{units, endIndex}` for the longest unit spelling that starts at `index` of `text`, or null. */
export function matchUnit(text, index) {
  ANY_UNIT_PATTERN.lastIndex = index;
  if (!ANY_UNIT_PATTERN.test(text)) {
    return null;
  }
  let longest = null;
  for (const { pattern, units } of SPELLINGS) {
    pattern.lastIndex = index;
    if (pattern.test(text) && pattern.lastIndex > (longest?.endIndex ?? 0)) {
      longest = { units, endIndex: pattern.lastIndex };
    }
  }
  return longest;
}

export const isConvertible = (left, right) =>
  left.dimension === right.dimension &&
  (!left.variant || !right.variant || left.variant === right.variant);

export const isSameUnit = (left, right) =>
  isConvertible(left, right) && left.factor === right.factor;

export const convertMagnitude = (magnitude, fromUnit, toUnit) =>
  (magnitude * fromUnit.factor + fromUnit.offset - toUnit.offset) /
  toUnit.factor;
