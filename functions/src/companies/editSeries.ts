import { isUsed, type Series, SERIES_KINDS } from '../../../src/domain/companies/series';
import { MAX_SERIES } from '../../../src/domain/companies/settings';
import { AppError } from '../../../src/domain/errors/AppError';
import type { Handler } from '../core/context';
import { recordsOf } from '../core/firestore';
import { type Change, once } from '../core/once';
import { invoicesOf } from '../invoices/records';
import { readAllSeries, seriesOf } from './series';

/** Adds a series, in place of the unused one that it `replaces`, if any. */
export const saveSeries: Handler<'companies', 'saveSeries'> = (input, context) =>
  once(input, context, async change => {
    const { name, kind, nextNumber, replaces, companyId } = input;
    const all = await readAllSeries(change);
    const position = Math.max(...all.map(other => other.position)) + 1;
    const series: Series = { id: name, kind, position, nextNumber, lastDate: null };
    const others = replaces ? withoutUnused(all, replaces) : all;
    if (others.some(({ id }) => id === name)) {
      throw new AppError('companies.seriesExists', { series: name });
    }
    if (others.length >= MAX_SERIES) {
      throw new AppError('common.tooMany', { max: MAX_SERIES });
    }
    refuseMissingKind([...others, series]);
    await refuseTakenNumbers(change, series);

    if (replaces && replaces !== name) {
      change.tx.delete(seriesOf(companyId).doc(replaces));
    }
    change.tx.set(seriesOf(companyId).doc(name), series);
    return { subject: null, label: name };
  });

export const removeSeries: Handler<'companies', 'removeSeries'> = (input, context) =>
  once(input, context, async change => {
    refuseMissingKind(withoutUnused(await readAllSeries(change), input.name));
    change.tx.delete(seriesOf(input.companyId).doc(input.name));
    return { subject: null, label: input.name };
  });

/** A used series stays as it is, or its numbers could skip or repeat. */
function withoutUnused(all: Series[], name: string): Series[] {
  const series = all.find(({ id }) => id === name);
  if (!series) {
    throw new AppError('common.notFound');
  }
  if (isUsed(series)) {
    throw new AppError('companies.seriesInUse', { series: name });
  }
  return all.filter(other => other !== series);
}

function refuseMissingKind(all: Series[]): void {
  if (!SERIES_KINDS.every(kind => all.some(series => series.kind === kind))) {
    throw new AppError('companies.lastSeries');
  }
}

/** Invoices from before the app may already bear numbers of a series that has issued nothing. */
async function refuseTakenNumbers({ tx, company }: Change, series: Series): Promise<void> {
  const earlier = recordsOf(await tx.get(invoicesOf(company.id).where('series', '==', series.id)));
  const highest = Math.max(
    0,
    ...earlier.filter(({ status }) => status !== 'cancelled').map(({ number }) => number),
  );
  if (series.nextNumber <= highest) {
    throw new AppError('companies.numberTaken', { series: series.id, number: highest });
  }
}
