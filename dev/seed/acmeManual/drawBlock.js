import { COLORS, MARGIN } from './pageCanvas.js';

const RUNG_SPACING = 46;

function drawHeading(canvas, { heading }, top) {
  canvas.drawText(heading, MARGIN, top + 8, {
    size: 13,
    isBold: true,
    color: COLORS.brand,
  });
  return top + 20;
}

const drawParagraph = (canvas, { paragraph }, top) =>
  top + canvas.drawWrappedText(paragraph, MARGIN, top, canvas.contentWidth);

function drawWarning(canvas, { warning }, top) {
  const { contentWidth } = canvas;
  canvas.drawBox(MARGIN, top, contentWidth, 18, { color: COLORS.warning });
  canvas.drawPath(
    `M${MARGIN + 8} ${top + 14} l6 -10 l6 10 z m6 -6.5 v3.5 m0 1 v1`,
    { borderColor: COLORS.white },
  );
  canvas.drawText('WARNING', MARGIN + 26, top + 3, {
    isBold: true,
    color: COLORS.white,
  });
  const height =
    28 +
    canvas.drawWrappedText(warning, MARGIN + 8, top + 23, contentWidth - 16);
  canvas.drawBox(MARGIN, top, contentWidth, height, {
    borderColor: COLORS.warning,
    borderWidth: 1,
  });
  return top + height;
}

const drawSteps = (canvas, { steps }, firstTop) =>
  steps.reduce(
    (top, step, index) =>
      top +
      3 +
      canvas.drawWrappedText(
        `${index + 1}.  ${step}`,
        MARGIN + 10,
        top,
        canvas.contentWidth - 10,
      ),
    firstTop,
  );

function drawTable(canvas, { columnWidths, rows }, firstTop) {
  const { contentWidth } = canvas;
  const unitWidth =
    contentWidth / columnWidths.reduce((sum, width) => sum + width);
  return rows.reduce((top, row, rowIndex) => {
    const isBold = rowIndex === 0;
    if (isBold) {
      canvas.drawBox(MARGIN, top, contentWidth, 21, {
        color: COLORS.tableHeader,
      });
    }
    let left = MARGIN;
    let bottom = top;
    row.split(' | ').forEach((cell, columnIndex) => {
      const width = columnWidths[columnIndex] * unitWidth;
      bottom = Math.max(
        bottom,
        top +
          7 +
          canvas.drawWrappedText(cell, left + 5, top + 4, width - 10, {
            isBold,
          }),
      );
      left += width;
    });
    canvas.drawPath(`M${MARGIN} ${bottom} h${contentWidth}`, {
      borderColor: COLORS.rule,
      borderWidth: 0.5,
    });
    return bottom;
  }, firstTop);
}

/** Each rung lists its wire colour, its contacts and, last, its load. */
function drawLadderDiagram(canvas, { rails, rungs }, top) {
  const { contentWidth } = canvas;
  const height = rungs.length * RUNG_SPACING + 16;
  rails.forEach((rail, index) => {
    const left = MARGIN + index * contentWidth;
    canvas.drawText(rail, left - 5, top, { isBold: true });
    canvas.drawPath(`M${left} ${top + 14} V${top + height}`, {
      borderWidth: 2,
    });
  });
  rungs.forEach((rung, rungIndex) => {
    const [wireColor, ...components] = rung.split(' | ');
    const wireTop = top + (rungIndex + 1) * RUNG_SPACING;
    canvas.drawPath(`M${MARGIN} ${wireTop} h${contentWidth}`);
    canvas.drawText(wireColor, MARGIN + 8, wireTop - 10, { size: 6 });
    components.forEach((label, index) => {
      const center =
        MARGIN + ((index + 0.6) / components.length) * contentWidth;
      const symbol =
        index === components.length - 1
          ? 'm-10 0 a10 10 0 1 0 20 0 a10 10 0 1 0 -20 0'
          : 'm-4 -8 v16 m8 0 v-16';
      canvas.drawBox(center - 4, wireTop - 2, 8, 4, { color: COLORS.white });
      canvas.drawPath(`M${center} ${wireTop} ${symbol}`, {
        color: COLORS.white,
      });
      canvas.drawText(
        label,
        center - canvas.measureText(label, { size: 8 }) / 2,
        wireTop - 23,
        { size: 8 },
      );
    });
  });
  return top + height;
}

const DRAW_FUNCTIONS = {
  heading: drawHeading,
  paragraph: drawParagraph,
  warning: drawWarning,
  steps: drawSteps,
  rows: drawTable,
  rungs: drawLadderDiagram,
};

/** Draws `block` below `top` and returns its bottom edge. */
export const drawBlock = (canvas, block, top) =>
  DRAW_FUNCTIONS[Object.keys(block).find(key => key in DRAW_FUNCTIONS)](
    canvas,
    block,
    top,
  );
