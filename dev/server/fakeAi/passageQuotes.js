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

/** Headings and table headers neither end like a sentence nor hold a value. */
const isStatement = words =>
  words.length >= MIN_QUOTE_WORDS &&
  /[.!?]$|(^| )[\d/.]+( |$)/.test(words.join(' '));

/** Splits a passage into single-line statements without list markers or final punctuation. */
export const listQuotes = passage =>
  passage.text
    .split(QUOTE_BOUNDARY)
    .map(quote => quote.trim().replace(LIST_MARKER, '').split(/\s+/))
    .filter(
      (words, index, quotes) =>
        isStatement(words) || (words[0] && !quotes.some(isStatement)),
    )
    .map(words =>
      words
        .slice(0, MAX_QUOTE_WORDS)
        .join(' ')
        .replace(/\[(\d+)\]/g, '($1)')
        .replace(/[.:;,]+$/, ''),
    );

/** Counts the words that `quote` shares with `query`. A code counts as three. */
export function scoreQuote(quote, query) {
  const quoteStems = listStems(quote);
  return [...new Set(listStems(query))]
    .filter(stem => quoteStems.includes(stem))
    .reduce((score, stem) => score + (/\d/.test(stem) ? 3 : 1), 0);
}

export function findBestQuoteIndex(quotes, query) {
  const scores = quotes.map(quote => scoreQuote(quote, query));
  return scores.indexOf(Math.max(...scores));
}

export const isWarning = quote => /^(warning|danger|caution)\b/i.test(quote);
