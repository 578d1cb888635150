import type { TFunction } from 'i18next';
import type { BadgeProps, Option } from '../../components';
import { type CompanyDocument, typesOf } from '../../domain/documents/document';
import {
  DOCUMENT_CATEGORIES,
  type DocumentCategory,
  type DocumentType,
} from '../../domain/documents/suggestion/types';

export function categoryOptions(t: TFunction): Option<DocumentCategory>[] {
  return DOCUMENT_CATEGORIES.map(value => ({ value, label: t(`documents.categories.${value}`) }));
}

export function typeOptions(
  t: TFunction,
  category: DocumentCategory | null,
): Option<DocumentType>[] {
  return typesOf(category).map(value => ({ value, label: t(`documents.types.${value}`) }));
}

/** The type, or the category where the type says nothing. */
export function kindOf(t: TFunction, { category, type }: CompanyDocument): string | null {
  return type === 'other'
    ? category && t(`documents.categories.${category}`)
    : t(`documents.types.${type}`);
}

export function badgeOf(t: TFunction, document: CompanyDocument): BadgeProps | undefined {
  if (document.archived) {
    return { label: t('documents.status.archived'), tone: 'neutral' };
  }
  if (document.status === 'processing') {
    return { label: t('documents.status.processing'), tone: 'info' };
  }
  if (document.status === 'failed') {
    return { label: t('documents.status.failed'), tone: 'negative' };
  }
  return document.confirmed
    ? undefined
    : { label: t('documents.status.toConfirm'), tone: 'warning' };
}
