import { isCaption } from './headings.js';
import { countCharacters } from './pageLayout.js';

const TARGET_CHUNK_LENGTH = 600;
// A heading with less text than this below it, such as a figure label, stays in one section with the next heading.
const MIN_SECTION_LENGTH = 40;
const MAX_HEADING_PAGE_SPAN = 8;

/** Tracks the headings and bookmarks that enclose the current reading position, across pages. */
function createSectionTracker() {
  let headings = [];
  let bookmarks = [];
  return {
    startPage(page) {
      headings = headings.filter(
        heading => page.page - heading.page <= heading.pageSpan,
      );
      const inherited = bookmarks.filter(
        ({ depth }) => depth < (page.bookmarks[0]?.depth ?? Infinity),
      );
      for (const bookmark of page.bookmarks) {
        bookmarks = [
          ...bookmarks.filter(({ depth }) => depth < bookmark.depth),
          bookmark,
        ];
      }
      return inherited.map(bookmark => bookmark.title);
    },
    addHeading({ text, isTitle, lines: [{ fontSize }] }, page) {
      const pageSpan =
        page === 1 || isCaption(text) ? 0 : MAX_HEADING_PAGE_SPAN;
      headings = [
        ...headings.filter(heading => heading.fontSize > fontSize),
        { text, isTitle, fontSize, page, pageSpan },
      ];
    },
    listHeadings: () => headings,
  };
}

/** Groups a page's blocks into sections: `{lines, headings, enclosingHeadings, tableHeader}`. */
function groupIntoSections(blocks, page, tracker) {
  const sections = [];
  for (const block of blocks) {
    const isHeading = block.role === 'heading';
    if (
      sections.length === 0 ||
      (isHeading && sections.at(-1).bodyLength >= MIN_SECTION_LENGTH)
    ) {
      sections.push({
        lines: [],
        headings: [],
        enclosingHeadings: tracker.listHeadings(),
        bodyLength: 0,
      });
    }
    const section = sections.at(-1);
    section.lines = section.lines.concat(block.lines);
    if (isHeading) {
      tracker.addHeading(block, page);
      section.headings.push(block.text);
      section.enclosingHeadings = tracker.listHeadings();
    } else {
      section.bodyLength += block.text.length;
    }
    if (block.role === 'tableHeader') {
      section.tableHeader ??= block.text;
    }
  }
  return sections;
}

/** Splits lines into parts of similar length, between sentences where possible. */
function splitLines(lines) {
  const totalLength = countCharacters(lines);
  const targetLength =
    totalLength / Math.max(1, Math.round(totalLength / TARGET_CHUNK_LENGTH));
  const parts = [[]];
  let partLength = 0;
  lines.forEach((line, index) => {
    const startsSentence =
      /[.!?:]$/.test(lines[index - 1]?.text) && !/^[a-z]/.test(line.text);
    if (partLength >= targetLength * (startsSentence ? 1 : 1.3)) {
      parts.push([]);
      partLength = 0;
    }
    parts.at(-1).push(line);
    partLength += line.text.length;
  });
  return parts;
}

const joinLines = lines => ({
  text: lines.map(line => line.text).join('\n'),
  boxes: lines.flatMap(line => line.box),
});

function splitSection(
  { lines, headings, enclosingHeadings, tableHeader },
  pageTitles,
) {
  const sectionTitle =
    enclosingHeadings.findLast(heading => heading.isTitle)?.text ??
    pageTitles.at(-1) ??
    '';
  const context = [
    ...pageTitles,
    ...enclosingHeadings
      .map(({ text }) => text)
      .filter(text => text !== sectionTitle),
  ];
  return splitLines(lines).map((part, index) => ({
    isCitable: true,
    sectionTitle,
    tableHeader,
    headings: index === 0 ? headings : [],
    context,
    ...joinLines(part),
  }));
}

/**
 * Splits analyzed pages into chunks that never span pages or sections.
 *
 * A chunk has `text` with four `boxes` values per line, its `sectionTitle` and `tableHeader`, the `headings` that start
 * in it, and as `context` the titles of what encloses it. A table of contents has `isCitable: false`.
 */
export function buildChunks(pages) {
  const tracker = createSectionTracker();
  return pages.flatMap(page => {
    const pageTitles = [...page.runningTitles, ...tracker.startPage(page)];
    const chunks = groupIntoSections(page.blocks, page.page, tracker).flatMap(
      section => splitSection(section, pageTitles),
    );
    if (page.contentsLines.length > 0) {
      chunks.push({ isCitable: false, ...joinLines(page.contentsLines) });
    }
    return chunks.map(chunk => ({ page: page.page, ...chunk }));
  });
}
