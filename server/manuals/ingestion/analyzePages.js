import { groupBy } from '@sightglass/domain/groupBy';
import { findContentsLines } from './contentsPages.js';
import { createBlockSplitter } from './headings.js';
import { separateRunningLines } from './runningLines.js';

// A heading that recurs more often labels a part of each section, such as its list of causes.
const MAX_TITLE_REPEATS = 6;

/**
 * Adds each page's `runningTitles`, its `contentsLines` and the `blocks` of its other lines. A heading block has
 * `isTitle` when it can name a section; one that is guessed from OCR text cannot.
 */
export function analyzePages(extractedPages) {
  const pages = separateRunningLines(extractedPages);
  const splitIntoBlocks = createBlockSplitter(pages);
  const analyzedPages = pages.map(page => {
    const contentsLines = findContentsLines(page, pages.length);
    const blocks = splitIntoBlocks({
      ...page,
      lines: page.lines.filter(line => !contentsLines.has(line)),
    });
    return { ...page, contentsLines: [...contentsLines], blocks };
  });
  const headings = analyzedPages
    .flatMap(page => page.blocks)
    .filter(block => block.role === 'heading');
  for (const repeats of groupBy(headings, block => block.text).values()) {
    repeats.forEach(block => {
      block.isTitle =
        repeats.length <= MAX_TITLE_REPEATS && block.lines[0].fontSize !== null;
    });
  }
  return analyzedPages;
}
