import type { Query } from 'firebase-admin/firestore';
import type { Profile } from '../../../src/domain/account/profile';
import type { Company } from '../../../src/domain/companies/company';
import { companies, users } from './firestore';

export function accountantsOf(firmId: string): Query<Profile> {
  return users.where('firmId', '==', firmId);
}

export function clientsOf(firmId: string): Query<Company> {
  return companies.where('firmId', '==', firmId);
}

export function companiesWithMember(userId: string): Query<Company> {
  return companies.where('memberUserIds', 'array-contains', userId);
}
