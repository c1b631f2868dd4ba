import { describeLine, listTotalRows } from '../estimateText.js';
import { html } from './markup.js';
import { SIZES } from './pageLayout.js';
import { wrapText } from './pagination.js';

const CELL_PADDING = 2 * SIZES.rowPadding;
const KIND_WIDTH = 62;
const NUMERAL_WIDTH = 0.6 * SIZES.fontSize;
const NUMERIC_COLUMNS = [
  { field: 'quantity', heading: 'Qty', minWidth: 48 },
  { field: 'unitPrice', heading: 'Unit price', minWidth: 92 },
  { field: 'amount', heading: 'Amount', minWidth: 92 },
];

const renderTotals = (rows, currency) =>
  html`<div class="totals">
    ${rows.map(
      ({ name, label, text }) =>
        html`<div class="row ${name}">
          <span>${name === 'total' ? `${label} (${currency})` : label}</span>
          <span>${text}</span>
        </div>`,
    )}
  </div>`;

/** Builds the section of the lines. Its column headings repeat on every page, and the totals stay with the last line. */
export function buildLineTable(estimate, contentWidth) {
  const lines = estimate.lines.map(line =>
    describeLine(line, estimate.currency),
  );
  const lastLine = lines[lines.length - 1];
  const totalRows = listTotalRows(estimate);
  const totalsHeight =
    SIZES.rowPadding +
    (totalRows.length - 1) * SIZES.totalRow +
    SIZES.grandTotalRow;
  const columns = NUMERIC_COLUMNS.map(column => ({
    ...column,
    width: Math.max(
      column.minWidth,
      ...lines.map(line =>
        Math.ceil(line[column.field].length * NUMERAL_WIDTH + CELL_PADDING),
      ),
    ),
  }));
  const descriptionStyle = {
    fontSize: SIZES.fontSize,
    width: columns.reduce(
      (width, column) => width - column.width,
      contentWidth - KIND_WIDTH - CELL_PADDING,
    ),
  };
  const measureRow = line =>
    wrapText(line.description, descriptionStyle).length * SIZES.lineHeight +
    CELL_PADDING;

  const renderRow = line =>
    html`<tr>
      <td class="text"><p>${line.description}</p></td>
      <td class="text muted">${line.kind}</td>
      ${columns.map(({ field }) => html`<td>${line[field]}</td>`)}
    </tr>`;

  return {
    frameHeight: SIZES.gap + SIZES.tableHead,
    items: lines.map(line => ({
      content: line,
      height: measureRow(line) + (line === lastLine ? totalsHeight : 0),
    })),
    render: pageLines =>
      html`<section>
        <table>
          <thead>
            <tr>
              <th class="text">Description</th>
              <th class="text" style="width: ${KIND_WIDTH}px">Type</th>
              ${columns.map(
                ({ heading, width }) =>
                  html`<th style="width: ${width}px">${heading}</th>`,
              )}
            </tr>
          </thead>
          <tbody>
            ${pageLines.map(renderRow)}
          </tbody>
        </table>
        ${
          pageLines.includes(lastLine)
            ? renderTotals(totalRows, estimate.currency)
            : null
        }
      </section>`,
  };
}
