import type { CompanyDocument } from '../domain/documents/document';
import type { DocumentCategory } from '../domain/documents/suggestion/types';
import { companyPath } from './companies';
import type { Condition, ListSource, RecordSource } from './sources';

type Documents = ListSource<CompanyDocument>;

export function documentSource(companyId: string, id: string): RecordSource<CompanyDocument> {
  return { path: companyPath(companyId, 'documents', id), saved: true };
}

function unarchived(companyId: string, conditions: Condition[]): Documents {
  return {
    path: companyPath(companyId, 'documents'),
    where: [['archived', '==', false], ...conditions],
    orderBy: [['createdAt', 'desc']],
    saved: true,
  };
}

export function documentsSource(companyId: string, category: DocumentCategory | null): Documents {
  return unarchived(companyId, category ? [['category', '==', category]] : []);
}

export function toConfirmSource(companyId: string): Documents {
  return { ...unarchived(companyId, [['confirmed', '==', false]]), pageSize: 10 };
}

/** The one document that an upload became, or turned out to be a copy of. */
export function uploadedSource(companyId: string, uploadId: string): Documents {
  return {
    path: companyPath(companyId, 'documents'),
    where: [['uploadIds', 'array-contains', uploadId]],
    pageSize: 1,
    saved: true,
  };
}

export function lastChangedSource(companyId: string): Documents {
  return {
    path: companyPath(companyId, 'documents'),
    orderBy: [['updatedAt', 'desc']],
    pageSize: 1,
    saved: false,
  };
}
