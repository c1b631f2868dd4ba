import { groupBy } from '@sightglass/domain/groupBy';
import { normalizeSearchText } from '@sightglass/domain/jobSearch';
import { countCharacters, getStyleKey } from './pageLayout.js';

const MAX_HEADING_LENGTH = 90;
const MAX_HEADING_LINES = 3;
const LARGER_FONT_RATIO = 1.12;
const BOLD_FONT_RATIO = 0.95;
const MIN_PAGE_CHARACTERS = 400;
const SIGNAL_WORD =
  /^\W*(warning|caution|danger|notes?|notice|important|attention|avertissement|yes|no)\b\W*$|^(note|important):/i;
const COLUMN_NAMES =
  /\b(symptoms?|problems?|causes?|remed(y|ies)|solutions?|actions?|description|meaning|indication|code|value|item|qty|quantity|fault|display|led|type)\b/gi;

export const isCaption = text => /^(fig(ure)?|table)\b/i.test(text);

const getBodyFontSize = lines =>
  [
    ...groupBy(
      lines.filter(line => line.fontSize),
      line => line.fontSize,
    ),
  ]
    .map(([fontSize, group]) => ({
      fontSize,
      characterCount: countCharacters(group),
    }))
    .sort((left, right) => right.characterCount - left.characterCount)[0]
    ?.fontSize;

function isTableHeader({ text }) {
  const nameCount = text.match(COLUMN_NAMES)?.length ?? 0;
  return (
    nameCount >= 2 &&
    nameCount * 2.5 >= text.split(' ').length &&
    !/^(\d|table\b)|\.$/i.test(text)
  );
}

function hasHeadingStyle({ text, fontSize, isBold }, bodyFontSize) {
  // OCR reports no style, so capitals stand for it.
  return fontSize === null
    ? /^[\d. ]*[A-Z]{3,}( [A-Z/&-]+)+$/.test(text)
    : fontSize >= bodyFontSize * (isBold ? BOLD_FONT_RATIO : LARGER_FONT_RATIO);
}

/** Splits lines into runs that share a style and follow each other closely. */
function splitIntoRuns(lines) {
  const runs = [];
  lines.forEach((line, index) => {
    const previous = lines[index - 1];
    const continuesRun =
      previous &&
      line.fontSize !== null &&
      getStyleKey(previous) === getStyleKey(line) &&
      isTableHeader(previous) === isTableHeader(line) &&
      Math.abs(line.box[1] - previous.box[3]) < line.box[3] - line.box[1];
    if (continuesRun) {
      runs.at(-1).push(line);
    } else {
      runs.push([line]);
    }
  });
  return runs;
}

/**
 * Returns a function that splits a page into blocks: `{role: 'heading' | 'tableHeader' | 'body', lines, text}`.
 * A heading is a short run of lines that is bookmarked, or larger or bolder than the body text.
 */
export function createBlockSplitter(pages) {
  const manualFontSize = getBodyFontSize(pages.flatMap(page => page.lines));
  return ({ lines, bookmarks }) => {
    const bodyFontSize =
      countCharacters(lines) < MIN_PAGE_CHARACTERS
        ? manualFontSize
        : getBodyFontSize(lines);
    const bookmarkTitles = new Set(
      bookmarks.map(bookmark => normalizeSearchText(bookmark.title)),
    );

    function getRole(run, text) {
      if (run.length > MAX_HEADING_LINES || text.length > MAX_HEADING_LENGTH) {
        return 'body';
      }
      if (isTableHeader(run[0]) && !(run[0].fontSize >= bodyFontSize * 1.25)) {
        return 'tableHeader';
      }
      const isStyled =
        hasHeadingStyle(run[0], bodyFontSize) &&
        /\p{L}{3}/u.test(text) &&
        !SIGNAL_WORD.test(text);
      return isStyled || bookmarkTitles.has(normalizeSearchText(text))
        ? 'heading'
        : 'body';
    }

    return splitIntoRuns(lines).map(run => {
      const text = run.map(line => line.text).join(' ');
      return { role: getRole(run, text), lines: run, text };
    });
  };
}
