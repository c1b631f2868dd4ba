import { stemmer } from 'stemmer';

const STOP_WORDS = new Set(
  'a an and are as at be but by can do does for from how i if in is it my of on or so that the this to too much was what when where which why will with'.split(
    ' ',
  ),
);

export const extractTerms = text =>
  (text.toLowerCase().match(/[a-z0-9]+/g) ?? [])
    .filter(word => !STOP_WORDS.has(word))
    .map(stemmer);
