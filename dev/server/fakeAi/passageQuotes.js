const MIN_QUOTE_WORDS = 3;
const MAX_QUOTE_WORDS = 45;
const STEM_LENGTH = 4;

// A sentence end, a bullet, or a line break before a line that does not continue a sentence.
const QUOTE_BOUNDARY =
  /(?<=[\p{L})%][.!?]|\S\d[.!?])\s+(?=[A-Z]|\d+[.)] )|\s*[•▪●]\s*|\n(?=[A-Z]|\d+[.)] |[a-z]\) |- )/u;
const LIST_MARKER = /^(?:\d+[.)]|[a-z]\)|-)\s+/;

const listStems = text =>
  (text.toLowerCase().match(/[a-z]{4,}|\w*\d\w*/g) ?? []).map(word =>
    word.slice(0, STEM_LENGTH),
  );

/** Splits a passage into single-line sentences without list markers or final punctuation. */
export const listQuotes = passage =>
  passage.text
    .split(QUOTE_BOUNDARY)
    .map(quote => quote.trim().replace(LIST_MARKER, '').split(/\s+/))
    .filter(words => words.length >= MIN_QUOTE_WORDS)
    .map(words =>
      words
        .slice(0, MAX_QUOTE_WORDS)
        .join(' ')
        .replace(/\[(\d+)\]/g, '($1)')
        .replace(/[.:;,]+$/, ''),
    )
    .filter(quote => quote !== passage.sectionTitle);

/** Returns the index of the first of `quotes` that shares the most words with `query`. */
export function findBestQuoteIndex(quotes, query) {
  const queryStems = [...new Set(listStems(query))];
  const scores = quotes
    .map(listStems)
    .map(stems => queryStems.filter(stem => stems.includes(stem)).length);
  return scores.indexOf(Math.max(...scores));
}

export const isWarning = quote => /^(warning|danger|caution)\b/i.test(quote);
