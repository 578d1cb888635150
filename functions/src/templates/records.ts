import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';
import type { Day } from '../../../src/domain/dates/days';
import { yearOf } from '../../../src/domain/dates/years';
import type { GeneratedDocument } from '../../../src/domain/templates/archive';
import type { FilledValue } from '../../../src/domain/templates/calls';
import { companyCollection } from '../core/firestore';

export interface Counter {
  lastNumber: number;
}

interface Filled {
  values: FilledValue[];
}

export function generatedDocumentsOf(companyId: string): CollectionReference<GeneratedDocument> {
  return companyCollection(companyId, 'generatedDocuments');
}

/** What was filled into each paper, under the paper's id. No phone can read it. */
export function generatedDataOf(companyId: string): CollectionReference<Filled> {
  return companyCollection(companyId, 'generatedData');
}

export function counterOf(companyId: string, day: Day): DocumentReference<Counter> {
  return companyCollection<Counter>(companyId, 'paperCounters').doc(String(yearOf(day)));
}

/** The legal representative that the company's papers last named. */
export function representativeOf(companyId: string): DocumentReference<{ name: string }> {
  return companyCollection<{ name: string }>(companyId, 'paperDefaults').doc('representative');
}
