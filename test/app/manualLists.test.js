import { formatFileSize } from '../../src/utils/formatFileSize.js';
import { createLibrarySearch } from '../../src/utils/manualLists.js';

const searchLibrary = createLibrarySearch([
  {
    id: 'rooftop',
    title: 'Rooftop Service Manual',
    manufacturer: 'Acme',
    modelPatterns: ['RT-48*'],
  },
  {
    id: 'pump',
    title: 'Pump Service Guide',
    manufacturer: 'Müller',
    modelPatterns: ['P?-10', '*-DUO'],
  },
]);

it.each([
  ['', ['rooftop', 'pump']],
  ['service acme', ['rooftop']],
  ['muller', ['pump']],
  ['rt4', ['rooftop']],
  ['Acme RT 48C / 230', ['rooftop']],
  ['px10', ['pump']],
  ['500 duo', ['pump']],
  ['acme pump', []],
  ['%', []],
])('searches the library for "%s"', (query, expectedIds) => {
  expect(searchLibrary(query).map(({ id }) => id)).toEqual(expectedIds);
});

it.each([
  [0, '0 KB'],
  [10, '1 KB'],
  [1_040_000, '1.0 MB'],
  [200 * 1024 ** 2, '200 MB'],
  [3.5 * 1024 ** 3, '3.5 GB'],
])('formats %i bytes as %s', (byteCount, expectedText) => {
  expect(formatFileSize(byteCount)).toBe(expectedText);
});
