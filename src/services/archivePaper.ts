import { call } from '../api/call';
import { fileKey } from '../domain/documents/files';
import { AppError, problemOf } from '../domain/errors/AppError';
import type { ErrorCode } from '../domain/errors/codes';
import { newId } from '../domain/identifiers/ids';
import type { GeneratedDocument, RegisterEntry } from '../domain/templates/archive';
import type { FilledValue } from '../domain/templates/calls';
import type { Services } from './Services';

export interface PaperToArchive extends Pick<
  GeneratedDocument,
  'title' | 'docType' | 'employeeId'
> {
  /** A paper is archived once under its id, however often it is sent. */
  id: string;
  html(entry: RegisterEntry): string;
  landscape?: boolean;
  templateId?: string;
  values?: FilledValue[];
}

const ATTEMPTS = 3;

/** Another paper took the number, or an earlier request for this one got there first. */
const OVERTAKEN: ErrorCode[] = ['templates.numberTaken', 'common.alreadySaved'];

async function archiveUnderNextNumber(
  { firebase, device }: Services,
  companyId: string,
  { id, html, landscape, templateId, values = [], ...details }: PaperToArchive,
): Promise<GeneratedDocument> {
  const { entry, archived } = await call(firebase, 'templates', 'nextEntry', {
    companyId,
    paperId: id,
  });
  if (archived) {
    return archived;
  }
  const fileId = newId();
  const pdf = await device.printToPdf({ html: html(entry), landscape, fileName: `${fileId}.pdf` });
  await device.media.put(fileKey(companyId, fileId), pdf);
  return call(firebase, 'templates', 'archive', {
    ...details,
    companyId,
    requestId: id,
    entry,
    fileId,
    templateId: templateId ?? null,
    values,
  });
}

/** Prints a paper with the register's next number, and stores it in the company's archive. */
export async function archivePaper(
  services: Services,
  companyId: string,
  paper: PaperToArchive,
): Promise<GeneratedDocument> {
  for (let attempt = 1; attempt <= ATTEMPTS; attempt++) {
    try {
      return await archiveUnderNextNumber(services, companyId, paper);
    } catch (error) {
      if (!OVERTAKEN.includes(problemOf(error).code)) {
        throw error;
      }
    }
  }
  throw new AppError('common.busy');
}
