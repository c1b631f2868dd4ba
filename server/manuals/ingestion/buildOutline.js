import { groupBy } from '@sightglass/domain/groupBy';
import { isCaption } from './headings.js';

const LEVEL_COUNT = 3;
const MIN_PAGES_PER_LEVEL = 4;
const MAX_ENTRIES_PER_PAGE = 2;
const TITLE_FORM = /^[\p{Lu}\d].*[^.:,]$/u;

const listHeadings = pages =>
  pages.slice(1).flatMap(({ page, blocks }) =>
    blocks
      .filter(
        ({ isTitle, text }) =>
          isTitle && !isCaption(text) && TITLE_FORM.test(text),
      )
      .map(({ text, lines }) => ({
        title: text,
        page,
        fontSize: lines[0].fontSize,
      })),
  );

function inferOutline(pages) {
  const headings = listHeadings(pages);
  const fontSizes = [...groupBy(headings, heading => heading.fontSize)]
    .filter(
      ([, level]) =>
        new Set(level.map(({ page }) => page)).size >= MIN_PAGES_PER_LEVEL &&
        level.length <= MAX_ENTRIES_PER_PAGE * pages.length,
    )
    .map(([fontSize]) => fontSize)
    .sort((left, right) => right - left)
    .slice(0, LEVEL_COUNT);
  return headings
    .map(({ title, page, fontSize }) => ({
      title,
      page,
      depth: fontSizes.indexOf(fontSize),
    }))
    .filter(({ depth }) => depth >= 0);
}

/** Returns `{title, page, depth}` for the PDF's bookmarks or, with hardly any, for its largest headings. */
export function buildOutline(pages) {
  const bookmarks = pages.flatMap(page => page.bookmarks);
  const headings =
    bookmarks.length < MIN_PAGES_PER_LEVEL ? inferOutline(pages) : [];
  return headings.length > 0 ? headings : bookmarks;
}
