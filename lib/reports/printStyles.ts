import { brandColors, colorsByScheme } from '@/constants/design/colors';

import { html } from './html';
import { CELL_PADDING, LINE_HEIGHT } from './pageLayout';

const colors = colorsByScheme.light;

export const printStyles = html`<style>
  @page {
    size: A4;
    margin: 14mm;
    @bottom-right {
      content: 'Page ' counter(page) ' of ' counter(pages);
      font: 9px sans-serif;
      color: ${colors.textSecondary};
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    color: ${colors.text};
    font:
      11px/16px -apple-system,
      Roboto,
      'Helvetica Neue',
      Arial,
      sans-serif;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: none;
  }
  header {
    display: flex;
    justify-content: space-between;
    gap: 16px;
    padding-bottom: 8px;
    border-bottom: 2px solid ${brandColors.navy};
  }
  header strong {
    font-size: 13px;
    color: ${brandColors.navy};
  }
  h1 {
    margin: 16px 0 2px;
    font-size: 22px;
    line-height: 28px;
  }
  h2 {
    padding: 20px 0 8px;
    font-size: 13px;
    line-height: 18px;
  }
  .secondary {
    color: ${colors.textSecondary};
    font-weight: normal;
  }
  .totals {
    display: flex;
    gap: 8px;
    margin-top: 14px;
  }
  .totals div {
    flex: 1;
    padding: 8px 12px;
    border: 1px solid ${colors.border};
    border-radius: 8px;
  }
  .totals strong {
    display: block;
    font-size: 17px;
    line-height: 24px;
  }
  .note {
    margin-top: 8px;
    padding: 8px 12px;
    border-radius: 8px;
    background: ${colors.primary.soft};
  }
  section,
  tr {
    break-inside: avoid;
    page-break-inside: avoid;
  }
  .continued {
    break-before: page;
    page-break-before: always;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  th,
  td {
    padding: ${CELL_PADDING}px;
    line-height: ${LINE_HEIGHT}px;
    text-align: left;
    vertical-align: top;
  }
  th {
    background: ${colors.sunken};
    color: ${colors.textSecondary};
  }
  .rows td {
    border-bottom: 1px solid ${colors.border};
  }
  .total td {
    border-top: 2px solid ${colors.text};
    font-weight: bold;
  }
  .numeric {
    text-align: right;
  }
  .chart {
    font-size: 10px;
  }
  .chart td {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  svg {
    display: block;
  }
</style>`;
