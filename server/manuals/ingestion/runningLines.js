import { groupBy } from '@sightglass/domain/groupBy';
import { isInMargin } from './pageLayout.js';

const MIN_REPEAT_COUNT = 3;
const BOILERPLATE_PAGE_SHARE = 0.4;
const PAGE_NUMBER =
  /^(?:[A-Z]{0,2}\d*-)?\d{1,4}\b|\b(?:[A-Z]{0,2}\d*-)?\d{1,4}(?: of \d+)?$/g;

const getRepeatKey = ({ text, box }) =>
  `${text.replace(PAGE_NUMBER, '').trim()} ${Math.round(box[1] / 100)}`;

/**
 * Separates the lines that repeat in the top or bottom margin. Those on a large share of the pages are dropped; the
 * others name a chapter or head a continued table, and become the page's `runningTitles`.
 */
export function separateRunningLines(pages) {
  const marginLines = pages.flatMap(({ page, lines }) =>
    lines.filter(isInMargin).map(line => ({ page, key: getRepeatKey(line) })),
  );
  const pageCounts = new Map(
    [...groupBy(marginLines, line => line.key)].map(([key, lines]) => [
      key,
      new Set(lines.map(line => line.page)).size,
    ]),
  );
  const countRepeats = line =>
    isInMargin(line) ? pageCounts.get(getRepeatKey(line)) : 1;
  const isRunning = line => countRepeats(line) >= MIN_REPEAT_COUNT;
  return pages.map(page => ({
    ...page,
    lines: page.lines.filter(line => !isRunning(line)),
    runningTitles: page.lines
      .filter(
        line =>
          isRunning(line) &&
          countRepeats(line) < BOILERPLATE_PAGE_SHARE * pages.length,
      )
      .map(line => line.text),
  }));
}
