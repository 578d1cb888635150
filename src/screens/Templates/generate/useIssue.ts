import { useRef } from 'react';
import { newId } from '../../../domain/identifiers/ids';
import type { Texts } from '../../../domain/templates/answers';
import { printedPage } from '../../../domain/templates/pages';
import type { Template } from '../../../domain/templates/template';
import { type Archived, useArchivePaper } from '../../../hooks/useArchivePaper';
import type { PaperToArchive } from '../../../services/archivePaper';
import { usePlaceholderLabel } from '../usePlaceholderLabel';

/** Issues a template's paper. The same values sent again are a retry; others are a new paper. */
export function useIssue(
  template: Template,
  employeeId: string | null,
): { busy: boolean; run(values: Texts, onDone: (archived: Archived) => void): Promise<void> } {
  const labelOf = usePlaceholderLabel();
  const archive = useArchivePaper();
  const sent = useRef({ id: '', content: '' });

  function paperOf(values: Texts): PaperToArchive {
    const content = JSON.stringify([...values]);
    if (content !== sent.current.content) {
      sent.current = { id: newId(), content };
    }
    return {
      id: sent.current.id,
      title: template.title,
      docType: template.docType,
      templateId: template.id,
      employeeId,
      values: [...values].map(([key, text]) => ({ key, text })),
      html: entry => printedPage({ template, values, labelOf }, entry),
    };
  }

  return {
    busy: archive.busy,
    run: (values, onDone) => archive.run(() => paperOf(values), onDone),
  };
}
