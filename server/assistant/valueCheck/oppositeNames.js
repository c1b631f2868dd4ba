/** Pairs of regular expression sources. The two sides name a table's columns, or distinguish two parts of one type. */
export const OPPOSITE_NAMES = [
  ['(?<!\\d )min|minimum|at least', 'max(?:imum)?|at most'],
  ['high', 'low'],
  ['cool(?:ing)?', 'heat(?:ing)?(?! pump| exchanger)'],
  ['opens?', 'closes?'],
  ['cuts?[ -]?in', 'cuts?[ -]?out'],
  ['natural', 'propane|lpg?'],
  ['inlet|suction', 'outlet|discharge'],
  ['indoor', 'outdoor'],
  ['new', 'used'],
  ['liquid', 'vapou?r'],
  ['supply', 'return'],
  ['input', 'output'],
  ['primary', 'secondary'],
  ['condenser', 'evaporator'],
];
