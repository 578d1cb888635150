import type { CollectionReference } from 'firebase-admin/firestore';
import type { Series, SeriesKind } from '../../../src/domain/companies/series';
import type { Day } from '../../../src/domain/dates/days';
import { formatDay } from '../../../src/domain/dates/format';
import { AppError } from '../../../src/domain/errors/AppError';
import { companyCollection, recordsOf } from '../core/firestore';
import type { Change } from '../core/once';

export function seriesOf(companyId: string): CollectionReference<Series> {
  return companyCollection(companyId, 'series');
}

export async function readSeries(
  { tx, company }: Change,
  name: string,
  kind: SeriesKind,
): Promise<Series> {
  const series = (await tx.get(seriesOf(company.id).doc(name))).data();
  if (series?.kind !== kind) {
    throw new AppError('companies.unknownSeries', { series: name });
  }
  return series;
}

/** Spends the next number of a series that this transaction has read. */
export function takeNumber({ tx, company }: Change, series: Series, date: Day): number {
  if (series.lastDate !== null && date < series.lastDate) {
    throw new AppError('companies.dateBeforeLast', {
      series: series.id,
      date: formatDay(series.lastDate),
    });
  }
  tx.update(seriesOf(company.id).doc(series.id), {
    nextNumber: series.nextNumber + 1,
    lastDate: date,
  });
  return series.nextNumber;
}

export async function readAllSeries({ tx, company }: Change): Promise<Series[]> {
  return recordsOf(await tx.get(seriesOf(company.id)));
}
