import { z } from 'zod';
import { daySchema } from '../dates/schemas';
import { categorySchema, type CompanyDocument, typeSchema } from './document';

export const MAX_SEARCH_LENGTH = 200;

/** Null lets any value through. The days are those on which documents were added. */
export const documentFiltersSchema = z.object({
  category: categorySchema.nullable(),
  type: typeSchema.nullable(),
  archived: z.boolean().nullable(),
  from: daySchema.nullable(),
  to: daySchema.nullable(),
});

export type DocumentFilters = z.infer<typeof documentFiltersSchema>;

export const USUAL_FILTERS: DocumentFilters = {
  category: null,
  type: null,
  archived: false,
  from: null,
  to: null,
};

/** A stretch of a document's text, cut where the matching words start and end. */
export type Snippet = { text: string; matches: boolean }[];

export interface FoundDocument extends CompanyDocument {
  /** Empty when only the name matches. */
  snippet?: Snippet;
}

export interface SearchPage {
  /** Newest first. */
  documents: FoundDocument[];
  /** Where the next page starts; null after the last. */
  next: string | null;
}
