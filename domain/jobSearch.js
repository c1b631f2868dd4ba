const FIELD_SEPARATOR = '\n';

// Latin letters that Unicode decomposition leaves unchanged, and the Greek final sigma.
const LETTER_FOLDS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ı: 'i',
  þ: 'th',
  ς: 'σ',
};
const FOLDED_LETTERS = new RegExp(
  `[${Object.keys(LETTER_FOLDS).join('')}]`,
  'g',
);
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const SPACES_HYPHENS_APOSTROPHES =
  /[\s\-\u00ad\u2010-\u2015\u2212'\u2018\u2019]/g;

/** Removes letter case, accents, spaces, hyphens and apostrophes. */
export const normalizeSearchText = text =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(SPACES_HYPHENS_APOSTROPHES, '')
    .replace(FOLDED_LETTERS, letter => LETTER_FOLDS[letter]);

const SEARCHED_FIELDS = {
  jobs: ['customerName', 'siteLabel', 'address'],
  equipment: ['manufacturer', 'model', 'serial'],
  findings: ['summary'],
};

/** Child collections whose fields are part of `Job.searchText`. */
export const SEARCHED_COLLECTIONS = ['equipment', 'findings'];

/** Returns the searchable text of one record, or null for a collection that is not searched. */
export const buildRecordSearchText = (collection, record) =>
  SEARCHED_FIELDS[collection]
    ?.map(field => normalizeSearchText(record[field] ?? ''))
    .join(FIELD_SEPARATOR) ?? null;

export const buildJobSearchText = (job, childrenByCollection) =>
  Object.entries({ jobs: [job], ...childrenByCollection })
    .flatMap(([collection, records]) =>
      records.map(record => buildRecordSearchText(collection, record)),
    )
    .join(FIELD_SEPARATOR);

/**
 * Returns the substrings that a job's `searchText` must all contain to match `query`: the whole query where some job
 * contains it, so that "RTU 2" equals "rtu2", and otherwise its separate words.
 *
 * @param {(terms: string[]) => Promise<boolean>} hasMatchingJob
 */
export async function resolveSearchTerms(query, hasMatchingJob) {
  const words = query.split(/\s+/).map(normalizeSearchText).filter(Boolean);
  const phrase = [words.join('')];
  return words.length > 1 && (await hasMatchingJob(phrase)) ? phrase : words;
}
