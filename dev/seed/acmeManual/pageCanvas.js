import {
  breakTextIntoLines,
  concatTransformationMatrix,
  degrees,
  PageSizes,
  rgb,
} from 'pdf-lib';

export const MARGIN = 54;
const LINE_HEIGHT = 14;
export const COLORS = {
  text: rgb(0.1, 0.11, 0.13),
  brand: rgb(0.07, 0.22, 0.42),
  rule: rgb(0.68, 0.71, 0.75),
  tableHeader: rgb(0.89, 0.92, 0.96),
  warning: rgb(0.76, 0.27, 0.02),
  white: rgb(1, 1, 1),
};

/**
 * Adds a Letter page and returns drawing functions whose origin is the top left of the displayed page.
 * A rotated page is stored upright with /Rotate 90, as manufacturers store wide diagrams.
 */
export function addPageCanvas(document, fonts, isRotated = false) {
  const page = document.addPage(PageSizes.Letter);
  const [width, height] = isRotated
    ? PageSizes.Letter.toReversed()
    : PageSizes.Letter;
  if (isRotated) {
    page.setRotation(degrees(90));
    page.pushOperators(concatTransformationMatrix(0, 1, -1, 0, height, 0));
  }
  const getFont = isBold => (isBold ? fonts.bold : fonts.regular);
  const measureText = (text, { size = 10, isBold } = {}) =>
    getFont(isBold).widthOfTextAtSize(text, size);

  function drawText(
    text,
    left,
    top,
    { size = 10, isBold, color = COLORS.text } = {},
  ) {
    page.drawText(text, {
      x: left,
      y: height - top - size,
      size,
      font: getFont(isBold),
      color,
    });
  }

  return {
    reference: page.ref,
    height,
    contentWidth: width - 2 * MARGIN,
    measureText,
    drawText,
    /** Returns the height of the wrapped text. */
    drawWrappedText(text, left, top, maxWidth, style) {
      const lines = breakTextIntoLines(text, [' '], maxWidth, part =>
        measureText(part, style),
      );
      lines.forEach((line, index) =>
        drawText(line.trim(), left, top + index * LINE_HEIGHT, style),
      );
      return lines.length * LINE_HEIGHT;
    },
    drawBox: (left, top, boxWidth, boxHeight, options) =>
      page.drawRectangle({
        x: left,
        y: height - top - boxHeight,
        width: boxWidth,
        height: boxHeight,
        ...options,
      }),
    drawPath: (path, options) =>
      page.drawSvgPath(path, {
        x: 0,
        y: height,
        borderColor: COLORS.text,
        borderWidth: 1,
        ...options,
      }),
  };
}
