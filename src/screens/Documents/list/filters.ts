import { typesOf } from '../../../domain/documents/document';
import type { DocumentFilters } from '../../../domain/documents/search';
import type { DocumentCategory } from '../../../domain/documents/suggestion/types';

export function countSheetFilters({ type, from, to, archived }: DocumentFilters): number {
  return [type, from ?? to, archived !== false].filter(Boolean).length;
}

/** Drops a chosen type that the category does not have. */
export function inCategory(
  filters: DocumentFilters,
  category: DocumentCategory | null,
): DocumentFilters {
  const type = typesOf(category).find(one => one === filters.type) ?? null;
  return { ...filters, category, type };
}
