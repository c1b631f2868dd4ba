import { splitIntoBatches } from '../splitIntoBatches.js';

const LINES_PER_CHUNK = 12;
const CONTENTS_ENTRY = /(\. ?){5,}\s*\S+$/;

/** Splits pages into chunks: `{page, sectionTitle, text, boxes, isCitable}`, with one box per line of `text`. */
export const buildChunks = pages =>
  pages.flatMap(({ page, lines, bookmarks }) =>
    splitIntoBatches(lines, LINES_PER_CHUNK).map(chunkLines => ({
      page,
      sectionTitle: bookmarks[0]?.title ?? '',
      text: chunkLines.map(line => line.text).join('\n'),
      boxes: chunkLines.map(line => line.box),
      isCitable:
        lines.filter(line => CONTENTS_ENTRY.test(line.text)).length < 5,
    })),
  );
