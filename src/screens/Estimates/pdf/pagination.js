// iOS's WebKit neither repeats table headers nor applies page margins when it prints, and no script can measure the
// text before it does. Pages are therefore filled here, from character widths that err on the wide side.

// Upper bounds in em for Helvetica, Arial and Roboto and their fallback fonts. The first matching pattern applies.
const CHARACTER_WIDTHS = [
  [/[ ijlI.,:;'!|]/, 0.28],
  [/[ftr()-]/, 0.35],
  [/[cksvxyz]/, 0.53],
  [/[mwMW@%ÆæŒœЖФШЩЮжфшщю]/, 0.98],
  [/[a-z\dà-ÿ]/, 0.57],
  [/[α-ωа-я]/, 0.64],
  [/[!-\u06ff]/, 0.74],
  [/[\u0700-\u25ff\u3000-\ud7af\uff00-\uffef]/, 1.02],
];
const MAX_CHARACTER_WIDTH = 1.4;
const BOLD_WIDTH_FACTOR = 1.12;

const measureCharacter = character =>
  CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ??
  MAX_CHARACTER_WIDTH;

/** Splits `text` where it would wrap at `width` pixels. The returned lines concatenate to `text`. */
export function wrapText(text, { width, fontSize, isBold = false }) {
  const maxWidth = width / fontSize / (isBold ? BOLD_WIDTH_FACTOR : 1);
  const lines = [];
  let lineWidth = Infinity;

  function appendToken(token, tokenWidth) {
    if (lineWidth + tokenWidth > maxWidth) {
      lines.push('');
      lineWidth = 0;
    }
    lines[lines.length - 1] += token;
    lineWidth = token === '\n' ? Infinity : lineWidth + tokenWidth;
  }

  for (const token of text.match(/[^ \n]+|[ \n]/g) ?? []) {
    const characters = Array.from(token);
    const widths = token === '\n' ? [0] : characters.map(measureCharacter);
    const tokenWidth = widths.reduce((sum, value) => sum + value);
    if (tokenWidth > maxWidth) {
      lineWidth = Infinity;
      characters.forEach((character, index) =>
        appendToken(character, widths[index]),
      );
    } else {
      appendToken(token, tokenWidth);
    }
  }
  return lines;
}

/**
 * Distributes sections over pages that hold `pageHeight` pixels. A section breaks only between its items, and its
 * `frameHeight` (spacing and heading) counts on every page that it appears on.
 *
 * @param {{frameHeight: number, items: {content, height: number}[], render: (contents) => any}[]} sections
 * @param {number} repeatedHeaderHeight taken on every page but the first
 * @returns {any[][]} the rendered sections of each page
 */
export function paginateSections(
  sections,
  { pageHeight, repeatedHeaderHeight },
) {
  const pages = [[]];
  let usedHeight = 0;
  for (const { frameHeight, items, render } of sections) {
    let fragment = null;
    for (const { content, height } of items) {
      const neededHeight = height + (fragment ? 0 : frameHeight);
      if (usedHeight > 0 && usedHeight + neededHeight > pageHeight) {
        pages.push([]);
        usedHeight = repeatedHeaderHeight;
        fragment = null;
      }
      if (!fragment) {
        fragment = { render, contents: [] };
        pages[pages.length - 1].push(fragment);
        usedHeight += frameHeight;
      }
      fragment.contents.push(content);
      usedHeight += height;
    }
  }
  return pages.map(fragments =>
    fragments.map(({ render, contents }) => render(contents)),
  );
}
