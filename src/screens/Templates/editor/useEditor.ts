import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { HtmlViewHandle, HtmlViewProps } from '../../../device/Device';
import type { EditorCommand, EditorReport, Format } from '../../../domain/templates/editorMessages';
import { usePlaceholderLabel } from '../usePlaceholderLabel';
import { editorPage } from './editorPage';

export interface Editor {
  /** For the `HtmlView` that shows it. */
  view: HtmlViewProps;
  bodyHtml: string;
  /** Those that hold at the caret. */
  formats: Format[];
  send(command: EditorCommand): void;
}

export function useEditor(initialBody: string): Editor {
  const { t } = useTranslation();
  const labelOf = usePlaceholderLabel();
  const handle = useRef<HtmlViewHandle>(null);
  const [bodyHtml, setBodyHtml] = useState(initialBody);
  const [formats, setFormats] = useState<Format[]>([]);
  // Made once: a new page would reload the view and lose what was typed.
  const [html] = useState(() =>
    editorPage(initialBody, {
      name: t('templates.editor.text'),
      hint: t('templates.editor.hint'),
      labelOf,
    }),
  );

  function onMessage(message: string): void {
    const report: EditorReport = JSON.parse(message);
    if (report.type === 'text') {
      setBodyHtml(report.bodyHtml);
    } else {
      setFormats(report.formats);
    }
  }

  return {
    view: { html, onMessage, ref: handle },
    bodyHtml,
    formats,
    send: command => handle.current?.postMessage(JSON.stringify(command)),
  };
}
