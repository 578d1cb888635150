import { type Html, html } from './html';

// No @page rule: the device sets the paper and its margins.
const BASE_STYLE = `
  * { box-sizing: border-box; }
  body { margin: 0; font: 10pt/1.4 Roboto, -apple-system, sans-serif; color: #111827;
    overflow-wrap: break-word; -webkit-print-color-adjust: exact; }
  h1 { margin: 0; font-size: 18pt; color: #00695c; }
  h2 { margin: 14pt 0 6pt; font-size: 12pt; break-after: avoid; }
  p { margin: 0; }
  table { width: 100%; border-collapse: collapse; }
  tr, .whole { break-inside: avoid; }
  th, td { padding: 4pt 5pt; text-align: left; vertical-align: top; }
  th { background: #e0f2f1; color: #004d40; font-size: 8.5pt; }
  td { border-bottom: 0.5pt solid #d1d5db; }
  .figure { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .muted { color: #4b5563; }
`;

interface Page {
  title: string;
  body: Html;
  /** The paper's own CSS, after the shared rules. */
  style?: string;
}

/** A whole page for printing or showing. It can run no script and load nothing. */
export function pageOf({ title, body, style = '' }: Page): string {
  return html`<!doctype html>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; style-src 'unsafe-inline'"
    />
    <title>${title}</title>
    <style>
      ${{ markup: BASE_STYLE + style }}
    </style>
    ${body}`.markup;
}
