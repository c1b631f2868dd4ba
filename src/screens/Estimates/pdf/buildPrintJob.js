import { renderSignatureSvg } from '@sightglass/domain/estimates/signature';
import { splitIntoBatches } from '@sightglass/domain/splitIntoBatches';
import { describeDocument, formatSigningTime } from '../estimateText.js';
import { buildLineTable } from './lineTable.js';
import { html, trustMarkup } from './markup.js';
import { buildStyleSheet, getPageLayout, SIZES } from './pageLayout.js';
import { paginateSections, wrapText } from './pagination.js';

const PHOTOS_PER_ROW = 3;
// A text breaks across pages only between groups of this many lines.
const LINES_PER_GROUP = 4;

const measureText = (text, { lineHeight = SIZES.lineHeight, ...style }) =>
  wrapText(text, { fontSize: SIZES.fontSize, ...style }).length * lineHeight;

const buildUnbreakableSection = (height, content) => ({
  frameHeight: SIZES.gap,
  items: [{ height, content }],
  render: () => content,
});

const renderLabelledSection = (label, content) =>
  html`<section class="row">
    <h2 class="label">${label}</h2>
    <div class="grow">${content}</div>
  </section>`;

function buildLetterhead({ details }, texts, contentWidth) {
  const { senderName, senderText, dates } = texts;
  const { logoDataUri } = details.company;
  const width = contentWidth - SIZES.titleWidth;
  const senderHeight =
    (logoDataUri ? SIZES.logo : 0) +
    measureText(senderText, { width }) +
    measureText(senderName, {
      width,
      fontSize: SIZES.senderFontSize,
      lineHeight: SIZES.senderLineHeight,
      isBold: true,
    });
  return buildUnbreakableSection(
    Math.max(senderHeight, SIZES.titleHeight),
    html`<header class="row letterhead">
      <div class="grow">
        ${
          logoDataUri &&
          html`<div class="logo"><img src="${logoDataUri}" alt="" /></div>`
        }
        <p class="sender"><b>${senderName}</b></p>
        <p class="muted">${senderText}</p>
      </div>
      <div class="title">
        <h1>Estimate</h1>
        <div class="number">${details.number}</div>
        ${dates.map(
          ({ label, text }) =>
            html`<div class="row">
              <span class="muted">${label}</span> <span>${text}</span>
            </div>`,
        )}
      </div>
    </header>`,
  );
}

function buildParties(parties, contentWidth) {
  const width = contentWidth / parties.length - SIZES.gap;
  const measureParty = ({ name, text }) =>
    measureText(name, { width, isBold: true }) + measureText(text, { width });
  return buildUnbreakableSection(
    SIZES.lineHeight + Math.max(...parties.map(measureParty)),
    html`<section class="row">
      ${parties.map(
        ({ label, name, text }) =>
          html`<div class="grow party">
            <h2>${label}</h2>
            <p><b>${name}</b></p>
            <p>${text}</p>
          </div>`,
      )}
    </section>`,
  );
}

const buildTextSection = ({ label, text }, width) => ({
  frameHeight: SIZES.gap,
  items: splitIntoBatches(
    wrapText(text, { width, fontSize: SIZES.fontSize }),
    LINES_PER_GROUP,
  ).map(lines => ({ content: lines, height: lines.length * SIZES.lineHeight })),
  render: lines => renderLabelledSection(label, html`<p>${lines}</p>`),
});

const buildPhotoSection = photoUris => ({
  frameHeight: SIZES.gap,
  items: splitIntoBatches(photoUris, PHOTOS_PER_ROW).map(uris => ({
    height: SIZES.photoHeight + SIZES.photoGap,
    content: html`<div class="photos">
      ${uris.map(uri => html`<img src="${uri}" alt="" />`)}
    </div>`,
  })),
  render: rows => renderLabelledSection('Photos', rows),
});

function buildAcceptance({ signerName, signedAt, signatureStrokes }, width) {
  if (!signerName) {
    return buildUnbreakableSection(
      SIZES.signature / 2 + SIZES.lineHeight,
      renderLabelledSection(
        'Acceptance',
        html`<div class="signature unsigned"></div>
          <p class="muted">Signature, name and date</p>`,
      ),
    );
  }
  const drawing =
    signatureStrokes && trustMarkup(renderSignatureSvg(signatureStrokes));
  return buildUnbreakableSection(
    SIZES.signature +
      measureText(signerName, { width, isBold: true }) +
      SIZES.lineHeight,
    renderLabelledSection(
      'Accepted by',
      html`<div class="signature">${drawing}</div>
        <p><b>${signerName}</b></p>
        <p class="muted">Signed ${formatSigningTime(signedAt)}</p>`,
    ),
  );
}

/**
 * Lays out the customer's document, for the device and the preview alike.
 *
 * @param {object} estimate with `details`
 * @param {string[]} photoUris data URIs
 * @returns {{html: string, width: number, height: number}} the argument of `pdfExporter.exportPdf`
 */
export function buildPrintJob(estimate, photoUris) {
  const { number, customerName } = estimate.details;
  const layout = getPageLayout(estimate.currency);
  const { contentWidth, contentHeight } = layout;
  const textWidth = contentWidth - SIZES.labelWidth;
  const texts = describeDocument(estimate);
  const buildTexts = sections =>
    sections.map(section => buildTextSection(section, textWidth));
  const pages = paginateSections(
    [
      buildLetterhead(estimate, texts, contentWidth),
      buildParties(texts.parties, contentWidth),
      ...buildTexts(texts.openingSections),
      buildPhotoSection(photoUris),
      buildLineTable(estimate, contentWidth),
      ...buildTexts(texts.closingSections),
      buildAcceptance(estimate, textWidth),
    ],
    { pageHeight: contentHeight, repeatedHeaderHeight: SIZES.repeatedHeader },
  );
  const repeatedHeader = html`<header class="row repeated-header">
    <b class="grow truncated">${texts.senderName}</b>
    <b>Estimate ${number}</b>
  </header>`;
  const renderPage = (sections, index) =>
    html`<div class="page">
      <div class="content">
        ${index > 0 ? repeatedHeader : null} ${sections}
      </div>
      <footer class="row muted">
        <span class="grow truncated">${number} · ${customerName}</span>
        <span>Page ${index + 1} of ${pages.length}</span>
      </footer>
    </div>`;
  const { source } = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
        />
        <title>Estimate ${number}</title>
        <style>
          ${trustMarkup(buildStyleSheet(layout))}
        </style>
      </head>
      <body>
        ${pages.map(renderPage)}
      </body>
    </html>`;
  return { html: source, ...layout.paper };
}
