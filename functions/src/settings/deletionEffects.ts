import type { Profile } from '../../../src/domain/account/profile';
import type { Company } from '../../../src/domain/companies/company';
import { isLastAdmin } from '../../../src/domain/firms/team';
import {
  type DeletionEffect,
  holdersWithout,
  nextAdmin,
} from '../../../src/domain/settings/deletion';
import { accountantsOf } from '../core/belonging';
import type { Handler } from '../core/context';
import { companies, firms, found, recordsOf, users } from '../core/firestore';

async function effectOnFirm({ id: userId, firmId }: Profile): Promise<DeletionEffect | null> {
  const firm = firmId ? found(await firms.doc(firmId).get()) : null;
  if (!firm || !isLastAdmin(userId, firm)) {
    return null;
  }
  const { id, name } = firm;
  const heir = nextAdmin(userId, recordsOf(await accountantsOf(id).get()));
  return {
    id,
    name,
    fate: heir ? 'firmPasses' : 'firmCloses',
    heirName: heir?.displayName ?? null,
  };
}

async function effectOnCompany(userId: string, company: Company): Promise<DeletionEffect> {
  const { id, name } = company;
  const { firmId, ownerUserId } = holdersWithout(userId, company);
  if (ownerUserId === null) {
    return { id, name, fate: firmId ? 'companyStays' : 'companyCloses', heirName: null };
  }
  const heir = found(await users.doc(ownerUserId).get());
  return { id, name, fate: 'companyPasses', heirName: heir.displayName };
}

export const deletionEffects: Handler<'settings', 'deletionEffects'> = async (_, { userId }) => {
  const onFirm = await effectOnFirm(found(await users.doc(userId).get()));
  const closingFirmId = onFirm?.fate === 'firmCloses' ? onFirm.id : null;
  const owned = recordsOf(await companies.where('ownerUserId', '==', userId).get());
  const onCompanies = await Promise.all(
    owned
      .map(company => (company.firmId === closingFirmId ? { ...company, firmId: null } : company))
      .map(company => effectOnCompany(userId, company)),
  );
  return onFirm ? [onFirm, ...onCompanies] : onCompanies;
};
