const VOLTAGE = '\\b(\\d{3}(?:[/-]\\d{3})?) ?V?';

const REPLACEMENTS = [
  [/(?<=\d)\*(?=\d)/g, 'x'],
  [/[*`\\]|\p{Cf}|(?<![\p{L}\d])_+|_+(?![\p{L}\d])/gu, ''],
  [/[^\S\n]+/g, ' '],
  [/⁄/g, '/'],
  [/′′|''|[“”]/g, '"'],
  [/[′‘’]/g, "'"],
  // Quotation marks around a displayed code are not inch or foot marks.
  [/(?<=^|[\s(])(["'])([\w.-]+)\1/g, '$2'],
  [/[⋅∙]|(?<=\p{L})•(?=\p{L})/gu, '·'],
  [/\+ ?\/ ?[-−–]|\b(?:plus or minus|give or take)\b/gi, '±'],
  [/− ?|\b(?:minus|negative) /gi, '-'],
  [/[‐-–]/g, '-'],
  [/ ?— ?/g, ' - '],
  [/(?<=\d"?) ?[x×] ?(?=\d)/g, ' x '],
  [/\bR (?=\d{2,4}[A-Za-z]{0,2}\b)/g, 'R-'],
  [/\b(AC|DC) ?(\d+(?:\.\d+)?) ?V\b/g, '$2 V$1'],
  // Power supply notation: 208/230-3-60 and 460/60/3.
  [new RegExp(`${VOLTAGE}[-/]([13])[-/]([56]0)\\b`, 'g'), '$1 V; $2 ph; $3 Hz'],
  [new RegExp(`${VOLTAGE}[-/]([56]0)[-/]([13])\\b`, 'g'), '$1 V; $3 ph; $2 Hz'],
];

/** Removes Markdown and rewrites typographic variants of digits, signs and unit symbols to one spelling each. */
export function normalizeNotation(text) {
  // NFKC would turn 1½ into 11⁄2, º into o, and a digit group separator into an ordinary space.
  const composed = text
    .replace(/(?<=\d)(?=[¼-¾⅐-⅞])/g, ' ')
    .replace(/[º˚]/g, '°')
    .replace(/(?<=\d)[\u00A0\u2009\u202F](?=\d{3}\b)/g, ',')
    .normalize('NFKC');
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    composed,
  );
}
