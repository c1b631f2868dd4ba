import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  getPageText,
  loadManualIndex,
} from '@sightglass/domain/manuals/manualIndex';
import { searchManual } from '@sightglass/domain/manuals/manualSearch';
import { listPagePassages } from '@sightglass/domain/manuals/passages';
import fc from 'fast-check';
import { buildIndex } from '../../server/manuals/ingestion/ingestionThread.js';

/** Each page is an array of lines. "# " marks a heading, "* " a bold line and "^ " a line in the top margin. */
function createIndex(pages) {
  const buildLine = (line, position) => {
    const top = line.startsWith('^ ') ? 200 : 1000 + position * 100;
    return {
      text: line.replace(/^[#*^] /, ''),
      box: [1000, top, 9000, top + 90],
      fontSize: line.startsWith('# ') ? 14 : 10,
      isBold: /^[#*] /.test(line),
    };
  };
  const { content } = buildIndex({
    pages: pages.map((lines, position) => ({
      page: position + 1,
      bookmarks: [],
      lines: lines.map(buildLine),
    })),
  });
  return loadManualIndex(content);
}

const listPages = (index, query, previousQueries) =>
  searchManual(index, { query, previousQueries, limit: 10 }).map(
    ({ page }) => page,
  );

const boilerIndex = createIndex([
  [
    '# Overview',
    'The circulator moves water and the thermostat starts the burner.',
    'The heatsink is behind the cover. Allow 7 inches for access.',
  ],
  [
    '# Alarm codes',
    'E-01 Flow sensor open. Reseat its plug.',
    'U10 Flue sensor shorted. Fit a new one.',
    '31 Vent blocked. Clear the terminal.',
  ],
  [
    '# Status lamp',
    '7 flashes Gas valve relay welded.',
    '17 flashes Memory corrupt.',
  ],
  [
    '# Troubleshooting',
    '# Circulator does not operate',
    'Check for a seized rotor or a defective relay.',
  ],
  [
    '# Capacitor test',
    '1. Discharge the capacitor.',
    '2. Measure across its terminals.',
  ],
  [
    '# Igniter test',
    '1. Unplug the igniter.',
    '2. Measure its resis-',
    'tance when cold.',
  ],
]);

test("finds the manual's wording from a technician's", () => {
  for (const [query, expectedPage] of [
    ["circ pump won't kick on", 4],
    ['how do I check the cap', 5],
    ['ohm out the HSI', 6],
    ['resistance', 6],
    ['heat sink', 1],
  ]) {
    assert.equal(listPages(boilerIndex, query)[0], expectedPage, query);
  }
});

test('every spelling of a fault code highlights its row alone', () => {
  for (const [queries, expectedExcerpt] of [
    [
      ['E1', 'e 01', 'E:001', 'showing e one', 'e zero one', 'error 1'],
      'E-01 Flow sensor open. Reseat its plug.',
    ],
    [
      ['code thirty one', 'fault 031', '3 short and 1 long'],
      '31 Vent blocked. Clear the terminal.',
    ],
    [
      ['seven flashes', 'blinking 7 times', '7 red blinks'],
      '7 flashes Gas valve relay welded.',
    ],
  ]) {
    for (const query of queries) {
      assert.equal(
        searchManual(boilerIndex, { query, limit: 1 })[0].excerpt,
        expectedExcerpt,
        query,
      );
    }
  }
});

test('a follow-up uses the latest subject, and a new question does not', () => {
  const followUp = 'and how do I test it?';
  assert.equal(
    listPages(boilerIndex, followUp, ['igniter looks cracked'])[0],
    6,
  );
  assert.equal(
    listPages(boilerIndex, followUp, [
      'igniter looks cracked',
      'could it be the capacitor?',
      'ok, what next?',
    ])[0],
    5,
  );
  assert.deepEqual(
    listPages(boilerIndex, 'where is the heatsink', ['igniter looks cracked']),
    [1],
  );
});

test('contents entries are never cited, but the text beside them and dotted specifications are', () => {
  const titles = ['Venting', 'Draining', 'Wiring', 'Descaling'];
  const index = createIndex([
    titles.map((title, position) => `${title} . . . . . . ${position + 1}`),
    [
      'Contents',
      ...titles.map((title, position) => `${title} ${position + 1}`),
    ],
    [
      ...titles.map((title, position) => `${title}......${position + 1}`),
      ...Array(12).fill(
        'Wear goggles whenever you handle the cleaning solution.',
      ),
    ],
    ['Weight......4', 'Height......2', 'Width......3', 'Depth......1'],
    ['# Descaling', 'Circulate vinegar for an hour.'],
  ]);
  assert.deepEqual(
    listPages(index, 'descaling').filter(page => page !== 3),
    [5],
  );
  assert.deepEqual(listPages(index, 'venting'), []);
  assert.deepEqual(listPages(index, 'goggles'), [3]);
  assert.deepEqual(listPages(index, 'depth'), [4]);
  assert.match(getPageText(index, 1), /Venting/);
});

test('a running header is not searched', () => {
  const index = createIndex(
    [1, 2, 3, 4].map(page => [
      `^ Zephyr handbook ${page}`,
      page === 3 ? 'Zephyr badge' : 'Plain text',
    ]),
  );
  assert.deepEqual(listPages(index, 'zephyr'), [3]);
});

test('a row of a long table keeps its header, and a section its title on the next page', () => {
  const rows = Array.from(
    { length: 60 },
    (_, row) =>
      `F${row} Channel ${row} is out of range. Recalibrate that channel.`,
  );
  const index = createIndex([
    ['# Cover'],
    ['# Fault list', '* Code Cause Remedy', ...rows],
    ['F99 Battery empty.'],
  ]);
  assert.match(
    searchManual(index, { query: 'F55', limit: 1 })[0].text,
    /^Code Cause Remedy\n/,
  );
  assert.ok(
    listPagePassages(index, 2).every(({ text }) =>
      text.includes('Code Cause Remedy'),
    ),
  );
  assert.equal(
    searchManual(index, { query: 'F99', limit: 1 })[0].sectionTitle,
    'Fault list',
  );
});

test('any text gives distinct pages whose excerpts are stored text with a rectangle per line', () => {
  const word = fc.oneof(
    fc.constantFrom(
      '#',
      '*',
      'E1',
      'code',
      '7',
      'constructor',
      '__proto__',
      'not',
      'start',
      'fan-',
      'the',
    ),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 6 }),
  );
  const line = fc
    .array(word, { minLength: 1, maxLength: 6 })
    .map(words => words.join(' '));
  fc.assert(
    fc.property(
      fc.array(fc.array(line, { maxLength: 8 }), { maxLength: 5 }),
      line,
      (pages, query) => {
        const index = createIndex(pages);
        const passages = searchManual(index, { query, limit: 5 });
        assert.equal(
          new Set(passages.map(({ page }) => page)).size,
          passages.length,
        );
        for (const { page, text, excerpt, rectangles } of passages) {
          assert.ok(
            text.includes(excerpt) &&
              getPageText(index, page).includes(excerpt),
          );
          assert.equal(rectangles.length, excerpt.split('\n').length);
        }
      },
    ),
    { seed: 3, numRuns: 300 },
  );
});
