// The full stop of an abbreviation, unless it also ends the sentence.
const DOT = '(?:\\.(?!$))?';
const INCH = '(?:in\\.?|inch(?:es)?|")';
const POUND = `lb[sf]?${DOT}`;
const PRODUCT = ' ?[-·/]? ?';

// Each row holds a case-sensitive spelling, its plural, and its singular where that is not the plural without its "s".
// Case matters: mΩ and MΩ differ by a factor of a billion. The first matching row wins.
const UNIT_NAMES = [
  ['° ?F|[Dd]eg(?:rees|\\.)? ?F|(?<= )F', 'degrees Fahrenheit'],
  ['° ?C|[Dd]eg(?:rees|\\.)? ?C', 'degrees Celsius'],
  ['°', 'degrees'],
  [
    `${INCH} ?(?:[Ww]\\.? ?[CcGg]${DOT}|H2O)|iwc`,
    'inches of water column',
    'inch of water column',
  ],
  [`${INCH} ?Hg`, 'inches of mercury', 'inch of mercury'],
  [`ft\\.?${PRODUCT}${POUND}|${POUND}${PRODUCT}ft${DOT}`, 'foot pounds'],
  [`in\\.?${PRODUCT}${POUND}|${POUND}[-·]in${DOT}`, 'inch pounds'],
  [`N${PRODUCT}m`, 'newton meters'],
  [
    'in\\.(?!$)|in(?=$|[.,;:)]| (?:to|and|or|of|from|by|x) )|"',
    'inches',
    'inch',
  ],
  [`ft${DOT}`, 'feet', 'foot'],
  ['mm2', 'square millimeters'],
  ['mm', 'millimeters'],
  ['cm', 'centimeters'],
  ['m3/h', 'cubic meters per hour'],
  ['m/s', 'meters per second'],
  ['m', 'meters'],
  ['psig|PSIG', 'P S I gauge'],
  ['psia|PSIA', 'P S I absolute'],
  ['psi|PSI', 'P S I'],
  ['kPa', 'kilopascals'],
  ['MPa', 'megapascals'],
  ['Pa', 'pascals'],
  ['mbar', 'millibars'],
  ['[Vv] ?(?:AC|ac)', 'volts A-C'],
  ['[Vv] ?(?:DC|dc)', 'volts D-C'],
  ['mV', 'millivolts'],
  ['kVA', 'kilovolt amps'],
  ['kV', 'kilovolts'],
  ['VA', 'volt amps'],
  ['[Vv]', 'volts'],
  ['mA', 'milliamps'],
  ['[μu]A', 'microamps'],
  ['kA', 'kiloamps'],
  // Without a space, "1A" may be a terminal or a fault code.
  ['(?<= |\\.\\d+)A', 'amps'],
  ['[kK] ?(?:Ω|[Oo]hms?)', 'kilo-ohms'],
  ['M ?(?:Ω|[Oo]hms?)', 'mega-ohms'],
  ['mΩ', 'milli-ohms'],
  ['Ω', 'ohms'],
  ['[μu][Ff]|MFD|mfd', 'microfarads'],
  ['kHz', 'kilohertz'],
  ['H[Zz]', 'hertz'],
  ['kWh', 'kilowatt hours'],
  ['[kK]W', 'kilowatts'],
  ['W', 'watts'],
  ['hp|HP', 'horsepower'],
  ['(?:BTU|Btu)(?:/hr?|[Hh])', 'B T U per hour'],
  ['rpm|RPM', 'R P M'],
  ['cfm|CFM', 'C F M'],
  ['gpm|GPM', 'gallons per minute'],
  ['[Ll]/min', 'liters per minute'],
  [`gal${DOT}`, 'gallons'],
  ['m[Ll]', 'milliliters'],
  [`fl\\.? ?oz${DOT}`, 'fluid ounces'],
  ['oz/ft', 'ounces per foot'],
  [`oz${DOT}`, 'ounces'],
  [POUND, 'pounds'],
  ['kg', 'kilograms'],
  ['g', 'grams'],
  ['ms', 'milliseconds'],
  [`secs?${DOT}|(?<= )s`, 'seconds'],
  // "min" may mean minimum, so it stays.
  [`mins${DOT}`, 'minutes'],
  [`hrs?${DOT}|(?<= )h`, 'hours'],
  ['AWG', 'gauge'],
  ['ph', 'phase'],
  ['dB', 'decibels'],
  ['%', 'percent'],
];

// A compound unit that is not listed, such as kg/cm2, stays as it is written.
const QUANTITY_PATTERN = new RegExp(
  `(?<![\\p{L}\\d.,])(\\d*[.,]?\\d+(?:[.,]\\d+)*)[ -]?(?:${UNIT_NAMES.map(
    ([spelling]) => `(${spelling})`,
  ).join('|')})(?![\\p{L}\\d]|/\\p{L})`,
  'gu',
);

/** Replaces each unit symbol that follows a number in `sentence` with its name. */
export const expandUnits = sentence =>
  sentence.replace(QUANTITY_PATTERN, (_, number, ...spellings) => {
    const [, plural, singular = plural.replace(/s\b/, '')] =
      UNIT_NAMES[spellings.findIndex(Boolean)];
    return `${number} ${number === '1' ? singular : plural}`;
  });
