import { PDFDocument, StandardFonts } from 'pdf-lib';
import { addOutline } from '../../pdfOutline.js';
import { drawBlock } from './drawBlock.js';
import { addPageCanvas, COLORS, MARGIN } from './pageCanvas.js';

const FIRST_SECTION_PAGE = 3;
const CONTENT_TOP = 100;
const BLOCK_SPACING = 10;
// The unit in isometric view: cabinet, fan, coil guard, access panels and curb.
const COVER_DRAWING = [
  'M120 450 h290 v140 h-290 z l80 -60 h290 l-80 60 m80 -60 v140 l-80 60',
  'M190 420 a62 20 0 1 0 124 0 a62 20 0 1 0 -124 0 m22 0 a40 12 0 1 0 80 0 a40 12 0 1 0 -80 0',
  `M135 465 ${'h135 m-135 10 '.repeat(12)}`,
  'M285 465 h50 v110 h-50 z m60 0 h50 v110 h-50 z M135 590 v16 h270 l70 -53 v-12',
].join(' ');

function drawCover(canvas) {
  const style = { isBold: true, color: COLORS.white };
  canvas.drawBox(0, 0, canvas.contentWidth + 2 * MARGIN, 300, {
    color: COLORS.brand,
  });
  canvas.drawText('ACME', MARGIN, 60, { ...style, size: 26 });
  canvas.drawText('RT-48 Service Manual', MARGIN, 170, { ...style, size: 38 });
  canvas.drawText(
    'Packaged rooftop units RT-48A, RT-48B and RT-48C',
    MARGIN,
    226,
    { size: 15, color: COLORS.white },
  );
  canvas.drawPath(COVER_DRAWING, {
    borderColor: COLORS.brand,
    borderWidth: 1.5,
  });
  canvas.drawText(
    'Acme and the RT-48 are fictional. Do not use these values on real equipment.',
    MARGIN,
    720,
  );
}

function drawPageFrame(canvas, manualTitle, pageTitle, pageNumber) {
  const { contentWidth, height } = canvas;
  canvas.drawText(manualTitle, MARGIN, 28, { size: 8 });
  canvas.drawPath(`M${MARGIN} 42 h${contentWidth}`, {
    borderColor: COLORS.brand,
  });
  canvas.drawText(
    `Page ${pageNumber}`,
    MARGIN + contentWidth - 30,
    height - 38,
    { size: 8 },
  );
  canvas.drawText(pageTitle, MARGIN, 64, {
    size: 20,
    isBold: true,
    color: COLORS.brand,
  });
}

function drawContents(canvas, sectionTitles) {
  const style = { size: 11 };
  const leaderEnd = MARGIN + canvas.contentWidth - 20;
  const dotWidth = canvas.measureText('.', style);
  sectionTitles.forEach((title, index) => {
    const top = CONTENT_TOP + 10 + index * 26;
    const dotCount = Math.floor(
      (leaderEnd - MARGIN - canvas.measureText(title, style) - 6) / dotWidth,
    );
    canvas.drawText(title, MARGIN, top, style);
    canvas.drawText(
      '.'.repeat(dotCount),
      leaderEnd - dotCount * dotWidth,
      top,
      style,
    );
    canvas.drawText(
      String(FIRST_SECTION_PAGE + index),
      leaderEnd + 6,
      top,
      style,
    );
  });
}

export async function renderManual({ title, sections }) {
  const document = await PDFDocument.create({ updateMetadata: false });
  document.setTitle(title);
  const fonts = {
    regular: await document.embedFont(StandardFonts.Helvetica),
    bold: await document.embedFont(StandardFonts.HelveticaBold),
  };
  const sectionTitles = sections.map(
    (section, index) => `${index + 1}. ${section.title}`,
  );

  drawCover(addPageCanvas(document, fonts));
  const contentsCanvas = addPageCanvas(document, fonts);
  drawPageFrame(contentsCanvas, title, 'Contents', FIRST_SECTION_PAGE - 1);
  drawContents(contentsCanvas, sectionTitles);
  const outline = sections.map(({ blocks, isRotated }, index) => {
    const canvas = addPageCanvas(document, fonts, isRotated);
    drawPageFrame(
      canvas,
      title,
      sectionTitles[index],
      FIRST_SECTION_PAGE + index,
    );
    blocks.reduce(
      (top, block) => drawBlock(canvas, block, top) + BLOCK_SPACING,
      CONTENT_TOP,
    );
    return { title: sectionTitles[index], reference: canvas.reference };
  });
  addOutline(document, outline);
  return Buffer.from(await document.save());
}
