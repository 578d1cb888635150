import { useRef } from 'react';
import { saveTemplate } from '../../api/templates';
import { useProfile } from '../../context/ProfileContext';
import { useFirebase } from '../../context/ServicesContext';
import { newId } from '../../domain/identifiers/ids';
import { bodyToStore } from '../../domain/templates/body';
import type { Template, TemplateContent } from '../../domain/templates/template';
import { useTask } from '../../hooks/useTask';

/** Saves over one of the user's templates or, with no id, as a new one. */
export function useSaveTemplate(existingId?: string): {
  busy: boolean;
  run(content: TemplateContent, onDone: (saved: Template) => void): Promise<void>;
} {
  const firebase = useFirebase();
  const ownerId = useProfile().id;
  const task = useTask();
  // Kept until the save is known to be done, so that a retry makes no twin.
  const pendingId = useRef<string | null>(null);

  async function save(content: TemplateContent): Promise<Template> {
    pendingId.current ??= existingId ?? newId();
    const stored = { ...content, bodyHtml: bodyToStore(content.bodyHtml) };
    const saved = await saveTemplate(firebase, { id: pendingId.current, ownerId }, stored);
    pendingId.current = null;
    return saved;
  }

  return { busy: task.busy, run: (content, onDone) => task.run(() => save(content), onDone) };
}
