import { EDITOR_SCRIPT } from '../../../../editor/bundle';
import { newId } from '../../../domain/identifiers/ids';
import { html } from '../../../domain/papers/html';
import { renderBody } from '../../../domain/templates/body';
import { type LabelOf, TEXT_STYLE } from '../../../domain/templates/pages';

// iOS zooms in on a field whose text is under 16 pixels.
const STYLE = `${TEXT_STYLE}
  body { margin: 0; background: white; font-size: 16px; }
  .tiptap { box-sizing: border-box; min-height: 100vh; padding: 16px; outline: none; }
  .ProseMirror-selectednode { outline: 2px solid #00796b; }
  main.blank::before { content: attr(data-hint); position: absolute; padding: 16px; color: #6b7280; }
`;

interface Wording {
  /** The text box's accessible name. */
  name: string;
  /** Shown while there is no text. */
  hint: string;
  labelOf: LabelOf;
}

/** The page on which editor/main.ts runs. It can run no other script and load nothing. */
export function editorPage(bodyHtml: string, { name, hint, labelOf }: Wording): string {
  const nonce = newId();
  const text = renderBody(
    bodyHtml,
    key => html`<mark data-key="${key}" data-label="${labelOf(key)}"></mark>`,
  );
  return html`<!doctype html>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; style-src 'unsafe-inline'; script-src 'nonce-${nonce}'"
    />
    <title>${name}</title>
    <style>
      ${{ markup: STYLE }}
    </style>
    <main lang="ro" data-hint="${hint}" data-text="${text.markup}"></main>
    <script nonce="${nonce}">
      ${{ markup: EDITOR_SCRIPT }};
    </script>`.markup;
}
