import type { ReportDocument } from './document';
import { buildReportHtml } from './reportHtml';

function buildDocument(text: string, rowCount = 1): ReportDocument {
  return {
    organisationName: text,
    title: text,
    criteria: [text],
    producedAt: text,
    totals: [{ key: 'count', label: text, value: text }],
    notes: [text],
    charts: [
      {
        kind: 'ranking',
        title: text,
        note: text,
        total: 1,
        items: [{ label: text, value: 1, valueText: text }],
      },
    ],
    tables: [
      {
        title: text,
        columns: [{ label: text, isNumeric: false }],
        rows: Array.from({ length: rowCount }, (_, index) => [`${text} row-${index}`]),
        totalRow: ['Grand total'],
      },
    ],
  };
}

test('markup stays text in every part of the page', () => {
  const html = buildReportHtml(buildDocument('<img src="x"> & Sons'));

  expect(html).not.toContain('<img');
  expect(html).toContain('&#60;img src=&#34;x&#34;&#62; &#38; Sons');
});

test('a long table has a header on each page', () => {
  const html = buildReportHtml(buildDocument('Street', 100));

  expect(html.match(/<thead>/g)).toHaveLength(3);
});

test('a table that spans pages has each row and the total once', () => {
  const html = buildReportHtml(buildDocument('Street', 100));

  expect(html.match(/row-\d+/g)).toHaveLength(100);
  expect(html.match(/Grand total/g)).toHaveLength(1);
});
