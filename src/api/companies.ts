import type { Profile } from '../domain/account/profile';
import type { Company } from '../domain/companies/company';
import type { Series } from '../domain/companies/series';
import type { Condition, ListSource, RecordSource } from './sources';

export function companyPath(companyId: string, ...segments: string[]): string {
  return ['companies', companyId, ...segments].join('/');
}

/** The company that a path, or a text that starts with one, lies in. */
export function companyIdIn(path: string): string | null {
  return /^companies\/([\w-]+)/.exec(path)?.[1] ?? null;
}

export function companySource(companyId: string): RecordSource<Company> {
  return { path: companyPath(companyId), saved: true };
}

export function companiesSource({ id, firmId }: Profile): ListSource<Company> {
  const asMember: Condition = ['memberUserIds', 'array-contains', id];
  return {
    path: 'companies',
    anyOf: firmId ? [asMember, ['firmId', '==', firmId]] : [asMember],
    // A firm's whole list comes at once, so that it can be searched offline.
    pageSize: 1000,
    saved: true,
  };
}

export function seriesSource(companyId: string): ListSource<Series> {
  return { path: companyPath(companyId, 'series'), pageSize: 100, saved: true };
}
