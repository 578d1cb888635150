import { z } from 'zod';
import { requiredText } from '../text/schemas';
import { TEMPLATE_TYPES } from './docTypes';
import { MAX_TITLE_LENGTH } from './limits';

export const templateNamingSchema = z.object({
  title: requiredText(MAX_TITLE_LENGTH),
  docType: z.enum(TEMPLATE_TYPES),
});

type TemplateNaming = z.infer<typeof templateNamingSchema>;

export interface TemplateContent extends TemplateNaming {
  /** As its owner stored it, so possibly hostile. Only body.ts turns it into markup. */
  bodyHtml: string;
}

export interface Template extends TemplateContent {
  id: string;
  /** Null for a ready-made one. */
  ownerId: string | null;
  shared: boolean;
  checked: boolean;
}

export const SHELVES = ['readyMade', 'community', 'mine'] as const;
export type Shelf = (typeof SHELVES)[number];
