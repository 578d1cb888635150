import { z } from 'zod';
import type { Instant } from '../dates/days';
import type { Problem } from '../errors/AppError';
import { requiredText } from '../text/schemas';
import type { StoredFile } from './files';
import {
  DOCUMENT_CATEGORIES,
  DOCUMENT_TYPES,
  type DocumentCategory,
  type DocumentType,
  type Suggestion,
  TYPES_BY_CATEGORY,
} from './suggestion/types';

export const MAX_NAME_LENGTH = 120;

export const namingSchema = z.object({ name: requiredText(MAX_NAME_LENGTH) });

export const categorySchema = z.enum(DOCUMENT_CATEGORIES);
export const typeSchema = z.enum(DOCUMENT_TYPES);

/** Where a document is filed. */
export interface Filing {
  category: DocumentCategory;
  type: DocumentType;
}

export interface CompanyDocument extends StoredFile {
  id: string;
  /** Null until the user or the reading names one. */
  category: DocumentCategory | null;
  type: DocumentType;
  /** A person has agreed to the category and the type. */
  confirmed: boolean;
  archived: boolean;
  status: 'processing' | 'ready' | 'failed';
  /** Why the reading failed. */
  problem: Problem | null;
  suggestion: Suggestion | null;
  pageCount: number | null;
  /** A small JPEG, in base64. */
  thumbnail: string | null;
  sha256: string;
  /** Every upload that brought these bytes. A post names its attachment by one of them. */
  uploadIds: string[];
  /** How many records hold its text. */
  textParts: number;
  /** How many more records its words take in the search index, when one is too few. */
  indexParts: number;
  uploadedBy: string;
  createdAt: Instant;
  updatedAt: Instant;
}

export function typesOf(category: DocumentCategory | null): readonly DocumentType[] {
  return category ? [...TYPES_BY_CATEGORY[category], 'other'] : DOCUMENT_TYPES;
}

/** A suggestion fills in what the user left open, and overrides nothing that they chose. */
export function suggestedFiling(chosen: DocumentCategory | null, suggested: Filing): Filing {
  const category = chosen ?? suggested.category;
  return { category, type: category === suggested.category ? suggested.type : 'other' };
}

export function isPurchasePaper(type: DocumentType): boolean {
  return type === 'purchaseInvoice' || type === 'tillReceipt';
}

/** What a form starts from. A document with no category yet is likeliest an accounting one. */
export function filingOf({ category, type }: CompanyDocument): Filing {
  return { category: category ?? 'accounting', type };
}
