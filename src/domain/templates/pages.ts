import type { Day } from '../dates/days';
import { formatDay } from '../dates/format';
import { type Html, html } from '../papers/html';
import { pageOf } from '../papers/page';
import type { Texts } from './answers';
import type { RegisterEntry } from './archive';
import { placeholdersIn, renderBody } from './body';
import type { TemplateContent } from './template';

/** Names a placeholder in the user's language. */
export type LabelOf = (key: string) => string;

export interface Filling {
  template: TemplateContent;
  values: Texts;
  labelOf: LabelOf;
}

/** How a template's text looks: in the editor, on screen and on paper. */
export const TEXT_STYLE = `
  body { font: 11.5pt/1.5 Roboto, -apple-system, sans-serif; color: #111827;
    -webkit-text-size-adjust: none; }
  h1 { margin: 1.4em 0 0.9em; font-size: 1.4em; line-height: 1.25; color: inherit; }
  h2 { margin: 1em 0 0.4em; font-size: 1.08em; }
  p, ul, ol { margin: 0 0 0.7em; }
  li p { margin-bottom: 0.2em; }
  p:empty { height: 1.5em; }
  mark { padding: 0 0.25em; border-radius: 0.25em; background: #e0f2f1; color: #00695c;
    -webkit-box-decoration-break: clone; }
  mark.missing { background: #fde68a; color: #78350f; }
`;

/** For a text that runs the width of a phone, where justified lines would gape. */
const NARROW_STYLE = `
  html { background: white; }
  [style*='justify'] { text-align: left !important; }
`;

/** In CSS pixels. */
const A4 = { width: 794, height: 1123 };
const SHEET_MARGIN = 16;

const REGISTER_LINE =
  '<p style="text-align: right">Nr. {{document.number}} din {{document.date}}</p>';

function withLineBreaks(text: string): Html {
  return { markup: html`${text}`.markup.replace(/\r?\n/g, '<br>') };
}

function filledBody({ template, values, labelOf }: Filling, number: string, date: Day): Html {
  const all = new Map(values).set('document.number', number).set('document.date', formatDay(date));
  const showsNumber = placeholdersIn(template.bodyHtml).includes('document.number');
  return renderBody((showsNumber ? '' : REGISTER_LINE) + template.bodyHtml, key => {
    const text = all.get(key);
    return text ? withLineBreaks(text) : html`<mark class="missing">[${labelOf(key)}]</mark>`;
  });
}

/** A template to read, with its placeholders by name. */
export function templatePage({ title, bodyHtml }: TemplateContent, labelOf: LabelOf): string {
  return pageOf({
    title,
    body: renderBody(bodyHtml, key => html`<mark>${labelOf(key)}</mark>`),
    style: `${TEXT_STYLE} ${NARROW_STYLE} body { padding: 16px; }`,
  });
}

/** The paper before it has a number, as an A4 sheet that fits the screen's width. */
export function draftPage(
  filling: Filling,
  today: Day,
  screen: { width: number; color: string },
): string {
  const scale = (screen.width - 2 * SHEET_MARGIN) / A4.width;
  return pageOf({
    title: filling.template.title,
    body: html`<main>${filledBody(filling, '…', today)}</main>`,
    style: `${TEXT_STYLE}
      html { background: ${screen.color}; }
      main { position: absolute; top: 12px; left: ${SHEET_MARGIN}px; width: ${A4.width}px;
        min-height: ${A4.height}px; padding: 40pt 60pt; background: white;
        box-shadow: 0 1px 6px #0005; transform: scale(${scale}); transform-origin: 0 0; }`,
  });
}

export function printedPage(filling: Filling, { number, date }: RegisterEntry): string {
  return pageOf({
    title: filling.template.title,
    body: filledBody(filling, String(number), date),
    // With the device's 40 points, a letter's margins.
    style: `${TEXT_STYLE} body { padding: 0 20pt; }`,
  });
}
