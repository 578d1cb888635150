import type { Day, Instant } from '../dates/days';
import type { StoredFile } from '../documents/files';
import type { Employee } from '../hr/employee';
import type { DocType } from './docTypes';

/** A paper's place in the company's register, whose numbers start again each year. */
export interface RegisterEntry {
  number: number;
  date: Day;
}

export type NamedEmployee = Pick<Employee, 'id' | 'name'>;

/** What the archive lists, and the phone keeps. It holds no CNP and no pay. */
export interface GeneratedDocument extends RegisterEntry {
  id: string;
  title: string;
  docType: DocType;
  templateId: string | null;
  employeeId: string | null;
  employeeName: string | null;
  fileId: string;
  sizeBytes: number;
  createdBy: string;
  createdAt: Instant;
}

export interface ArchiveFilter {
  docType: DocType | null;
  employee: NamedEmployee | null;
  from: Day | null;
  to: Day | null;
}

export const WHOLE_ARCHIVE: ArchiveFilter = { docType: null, employee: null, from: null, to: null };

export function storedFileOf(paper: GeneratedDocument): StoredFile {
  const { title, number, employeeName, fileId, sizeBytes } = paper;
  const name = [`${title} nr. ${number}`, employeeName].filter(Boolean).join(' - ');
  return { fileId, name, mime: 'application/pdf', sizeBytes };
}
