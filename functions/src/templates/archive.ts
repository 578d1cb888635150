import type { Day } from '../../../src/domain/dates/days';
import { formatDay } from '../../../src/domain/dates/format';
import { AppError } from '../../../src/domain/errors/AppError';
import type { GeneratedDocument, RegisterEntry } from '../../../src/domain/templates/archive';
import type { FilledValue } from '../../../src/domain/templates/calls';
import type { Handler } from '../core/context';
import { found } from '../core/firestore';
import { type Change, once } from '../core/once';
import { findFile, keepFile } from '../documents/media/files';
import { employeesOf } from '../hr/records';
import {
  type Counter,
  counterOf,
  generatedDataOf,
  generatedDocumentsOf,
  representativeOf,
} from './records';

function entryAfter(counter: Counter | undefined, today: Day): RegisterEntry {
  return { number: (counter?.lastNumber ?? 0) + 1, date: today };
}

export const nextEntry: Handler<'templates', 'nextEntry'> = async (
  { companyId, paperId },
  { today },
) => {
  const [counter, paper] = await Promise.all([
    counterOf(companyId, today).get(),
    generatedDocumentsOf(companyId).doc(paperId).get(),
  ]);
  return { entry: entryAfter(counter.data(), today), archived: paper.data() ?? null };
};

function register({ tx, company }: Change, paper: GeneratedDocument, values: FilledValue[]): void {
  tx.set(counterOf(company.id, paper.date), { lastNumber: paper.number });
  tx.create(generatedDocumentsOf(company.id).doc(paper.id), paper);
  tx.create(generatedDataOf(company.id).doc(paper.id), { values });
  const representative = values.find(({ key }) => key === 'company.representative');
  if (representative) {
    tx.set(representativeOf(company.id), { name: representative.text });
  }
}

export const archive: Handler<'templates', 'archive'> = (input, context) =>
  once(input, context, async change => {
    const { companyId, requestId, entry, values, ...details } = input;
    const [file, counter, employee] = await Promise.all([
      findFile(change, details.fileId),
      change.tx.get(counterOf(companyId, context.today)),
      details.employeeId ? change.tx.get(employeesOf(companyId).doc(details.employeeId)) : null,
    ]);
    if (file.mime !== 'application/pdf') {
      throw new AppError('templates.notAPdf');
    }
    const due = entryAfter(counter.data(), context.today);
    if (entry.number !== due.number || entry.date !== due.date) {
      throw new AppError('templates.numberTaken');
    }

    const paper: GeneratedDocument = {
      ...details,
      ...entry,
      id: requestId,
      employeeName: employee && found(employee).name,
      sizeBytes: file.sizeBytes,
      createdBy: change.userId,
      createdAt: change.now,
    };
    register(change, paper, values);
    keepFile(change, file);
    return {
      subject: employee && { type: 'employee', id: employee.id },
      label: `${entry.number}/${formatDay(entry.date)}`,
      reply: paper,
    };
  });
