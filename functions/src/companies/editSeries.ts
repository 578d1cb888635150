import { isUsed, type Series, SERIES_KINDS } from '../../../src/domain/companies/series';
import { MOST_SERIES } from '../../../src/domain/companies/settings';
import { AppError } from '../../../src/domain/errors/AppError';
import type { Handler } from '../core/context';
import { once } from '../core/once';
import { readAllSeries, seriesOf } from './series';

/** Adds a series, in place of the unused one that it `replaces`, if any. */
export const saveSeries: Handler<'companies', 'saveSeries'> = (input, context) =>
  once(input, context, async change => {
    const { name, kind, nextNumber, replaces, companyId } = input;
    const series: Series = { id: name, kind, nextNumber, lastDate: null };
    const all = await readAllSeries(change);
    const others = replaces ? withoutUnused(all, replaces) : all;
    if (others.some(({ id }) => id === name)) {
      throw new AppError('companies.seriesExists', { series: name });
    }
    if (others.length >= MOST_SERIES) {
      throw new AppError('common.tooMany', { max: MOST_SERIES });
    }
    refuseMissingKind([...others, series]);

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
