import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { LIMITS } from '@sightglass/domain/limits';
import { zipSync } from 'fflate';
import { Piscina } from 'piscina';

// Holding the rows of any of these files would exceed this heap.
const HEAP_MEGABYTES = 64;

const CASES = [
  [
    'one CSV row too many',
    () => 'MPN,Price' + '\na,1'.repeat(LIMITS.catalogRows + 1),
    /500,000 rows/,
  ],
  [
    'millions of empty lines',
    () => 'MPN,Price' + '\r'.repeat(20_000_000),
    /500,000 rows/,
  ],
  [
    'a row of millions of cells',
    () => 'MPN,Price' + '\na,1'.repeat(60) + ','.repeat(10_000_000),
    /too many cells/,
  ],
  [
    'a worksheet with too many rows',
    () =>
      zipSync(
        {
          'xl/worksheets/sheet1.xml': Buffer.from(
            '<row><c><v>1</v></c></row>'.repeat(LIMITS.catalogRows + 100),
          ),
        },
        { level: 0 },
      ),
    /500,000 rows/,
  ],
];

describe(`a price list parser with a heap of ${HEAP_MEGABYTES} MB`, () => {
  let directory, pool;
  before(async () => {
    directory = await fs.mkdtemp(path.join(os.tmpdir(), 'price-lists-'));
    pool = new Piscina({
      filename: import.meta
        .resolve('../../server/catalog/priceList/priceListThread.js'),
      maxThreads: 1,
      resourceLimits: { maxOldGenerationSizeMb: HEAP_MEGABYTES },
    });
  });
  after(async () => {
    await pool.destroy();
    await fs.rm(directory, { recursive: true });
  });

  for (const [name, buildContent, expectedMessage] of CASES) {
    it(`refuses ${name}`, async () => {
      const filePath = path.join(directory, 'prices');
      await fs.writeFile(filePath, buildContent());
      const { error } = await pool.run({ filePath, options: {} });
      assert.equal(error.statusCode, 413);
      assert.match(error.message, expectedMessage);
    });
  }
});
