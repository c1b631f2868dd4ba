import { countCharacters } from './pageLayout.js';

const MIN_ENTRY_COUNT = 4;
const MIN_ASCENDING_SHARE = 0.8;
// With less text than this beside its entries, the whole page is a contents page.
const MIN_OTHER_CHARACTERS = 600;
const CONTENTS_TITLE =
  /^(table of )?contents\b.{0,15}$|^(alphabetical )?index$|^list of (figures|tables|illustrations)$/i;
const LEADER = /(?:[.·…_] ?){4}/;
const PAGE_REFERENCE = /[\s.·…_](?:[A-Z\d]{1,2}-)?(\d{1,4})$/;

function listEntries(lines, maxTarget) {
  return lines.flatMap((line, index) => {
    const target = Number(PAGE_REFERENCE.exec(line.text)?.[1]);
    return target <= maxTarget ? { index, target } : [];
  });
}

// Specification tables use dot leaders too, but their values do not ascend.
function areAscending(entries) {
  const steps = entries
    .slice(1)
    .filter((entry, index) => entry.target >= entries[index].target);
  return (
    steps.length >= MIN_ASCENDING_SHARE * (entries.length - 1) &&
    new Set(entries.map(entry => entry.target)).size >= MIN_ENTRY_COUNT
  );
}

const removePageNumber = text => text.replace(/^\S{1,4} | \S{1,4}$/g, '');

/** Under a contents title, entries need no dot leaders or, as in an index, no order. */
function findEntries({ lines, runningTitles }, pageCount) {
  const hasTitle = [
    ...runningTitles.map(removePageNumber),
    ...lines.map(line => line.text),
  ].some(text => CONTENTS_TITLE.test(text));
  const entries = listEntries(lines, hasTitle ? Infinity : pageCount);
  const leaderEntries = entries.filter(({ index }) =>
    LEADER.test(lines[index].text),
  );
  if (
    hasTitle
      ? leaderEntries.length >= MIN_ENTRY_COUNT
      : areAscending(leaderEntries)
  ) {
    return leaderEntries;
  }
  return hasTitle &&
    (areAscending(entries) || entries.length * 2 >= lines.length)
    ? entries
    : [];
}

/** Returns the set of a page's lines that belong to a table of contents or an index. */
export function findContentsLines(page, pageCount) {
  const { lines } = page;
  const entries = findEntries(page, pageCount);
  if (entries.length === 0) {
    return new Set();
  }
  const entryLines = lines.slice(entries[0].index, entries.at(-1).index + 1);
  return new Set(
    countCharacters(lines) - countCharacters(entryLines) < MIN_OTHER_CHARACTERS
      ? lines
      : entryLines,
  );
}
