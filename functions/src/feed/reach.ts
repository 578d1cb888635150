import type { CollectionReference, DocumentData } from 'firebase-admin/firestore';
import type { Profile } from '../../../src/domain/account/profile';
import { canOpen } from '../../../src/domain/companies/access';
import type { Company } from '../../../src/domain/companies/company';
import { mentionedIn } from '../../../src/domain/feed/mentions';
import { companies, db, users } from '../core/firestore';

async function recordsNamed<T extends DocumentData>(
  records: CollectionReference<T>,
  ids: string[],
): Promise<T[]> {
  const references = [...new Set(ids)].map(id => records.doc(id));
  const documents = references.length > 0 ? await db.getAll(...references) : [];
  return documents.filter(({ exists }) => exists).map(document => document.data() as T);
}

/** Those of the companies that the user can open now, by id. */
export async function companiesOpenTo(
  profile: Profile,
  companyIds: string[],
): Promise<Map<string, Company>> {
  const named = await recordsNamed(companies, companyIds);
  return new Map(named.filter(each => canOpen(profile, each)).map(each => [each.id, each]));
}

/** The names of a text's author and of those it mentions, if they are still in the company. */
export async function namesIn(
  company: Company,
  { authorId, text = '' }: { authorId: string; text?: string },
): Promise<Record<string, string>> {
  const named = await recordsNamed(users, [authorId, ...mentionedIn(text)]);
  return Object.fromEntries(
    named.filter(each => canOpen(each, company)).map(each => [each.id, each.displayName]),
  );
}
