import { getChartColor } from '@/constants/design/chartColors';
import { joinDetails } from '@/lib/format/text';

import { type Chart, formatPercentage } from './charts';
import type { DocumentTable, ReportDocument } from './document';
import { type Html, html } from './html';
import { CELL_PADDING, layOutTables, LINE_HEIGHT, type TableLayout } from './pageLayout';
import { printStyles } from './printStyles';

/** A self-contained A4 page for expo-print. */
export function buildReportHtml(document: ReportDocument): string {
  const { organisationName, title, criteria, producedAt, totals, notes, charts, tables } = document;
  return html`<!DOCTYPE html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${printStyles}
      </head>
      <body>
        <header><strong>${organisationName}</strong> <span class="secondary">${producedAt}</span></header>
        <h1>${title}</h1>
        <p class="secondary">${joinDetails(...criteria)}</p>
        <div class="totals">
          ${totals.map(({ label, value }) => html`<div><span class="secondary">${label}</span> <strong>${value}</strong></div>`)}
        </div>
        ${notes.map((note) => html`<p class="note">${note}</p>`)} ${charts.map(renderChart)}
        ${layOutTables(tables, estimateSummaryHeight(document)).flatMap(renderTablePages)}
      </body>
    </html>`.markup;
}

/** The height, under printStyles, of everything above the tables. */
function estimateSummaryHeight({ title, criteria, notes, charts }: ReportDocument): number {
  const [fixedHeight, noteHeight, chartTitleHeight] = [116, 56, 46];
  const titleHeight = Math.ceil(title.length / 50) * 28;
  const criteriaHeight = Math.ceil(joinDetails(...criteria).length / 110) * 16;
  const barCount = charts.flatMap((chart) => chart.items).length;
  const chartsHeight = charts.length * chartTitleHeight + barCount * (LINE_HEIGHT + 2 * CELL_PADDING);
  return fixedHeight + titleHeight + criteriaHeight + notes.length * noteHeight + chartsHeight;
}

function renderChart({ kind, title, note, total, items }: Chart): Html {
  const maxValue = Math.max(...items.map((item) => item.value));
  const bars = items.map(({ label, value, valueText, tone }, index) => {
    const color = getChartColor('light', kind === 'shares' ? index : 0, tone);
    return html`<tr>
      <td style="width: 26%">${label}</td>
      <td>
        <svg width="100%" height="12">
          <rect width="${(value / maxValue) * 100}%" height="12" rx="3" fill="${color}" />
        </svg>
      </td>
      <td class="numeric" style="width: 16%"><strong>${valueText}</strong></td>
      <td class="numeric secondary" style="width: 8%">${formatPercentage(value, total)}</td>
    </tr>`;
  });
  return html`<section>
    <h2>${title} <span class="secondary">${note}</span></h2>
    <table class="chart">
      ${bars}
    </table>
  </section>`;
}

function renderTablePages({ table, fontSize, columnWidths, pages }: TableLayout): Html[] {
  const headerCells = table.columns.map(
    (column, index) =>
      html`<th class="${getCellClass(column)}" style="width: ${columnWidths[index] * 100}%">
        ${column.label}
      </th>`,
  );
  const renderCells = (row: string[]) =>
    row.map((text, index) => html`<td class="${getCellClass(table.columns[index])}">${text}</td>`);

  return pages.map((rows, pageIndex) => {
    const isContinued = pageIndex > 0;
    const totalRow = pageIndex === pages.length - 1 && table.totalRow;
    return html`<section class="${isContinued && 'continued'}">
      <h2>${table.title} <span class="secondary">${isContinued && 'continued'}</span></h2>
      <table class="rows" style="font-size: ${fontSize}px">
        <thead>
          <tr>
            ${headerCells}
          </tr>
        </thead>
        <tbody>
          ${rows.map(
            (row) =>
              html`<tr>
                ${renderCells(row)}
              </tr>`,
          )}
          ${
            totalRow &&
            html`<tr class="total">
              ${renderCells(totalRow)}
            </tr>`
          }
        </tbody>
      </table>
    </section>`;
  });
}

function getCellClass(column: DocumentTable['columns'][number]): string {
  return column.isNumeric ? 'numeric' : '';
}
