import { isUsed } from '../../../src/domain/companies/series';
import { companySettingsSchema } from '../../../src/domain/companies/settings';
import { AppError } from '../../../src/domain/errors/AppError';
import type { FiscalCode } from '../../../src/domain/identifiers/fiscalCode';
import type { Handler } from '../core/context';
import { companies } from '../core/firestore';
import { type Change, once } from '../core/once';
import { readAllSeries } from './series';
import { findTwin } from './twin';

export const update: Handler<'companies', 'update'> = (input, context) =>
  once(input, context, async change => {
    const settings = companySettingsSchema.parse(input);
    if (settings.fiscalCode !== change.company.fiscalCode) {
      await checkNewCode(change, settings.fiscalCode, context.isAccountant);
    }
    change.tx.update(companies.doc(change.company.id), settings);
    return { subject: null, label: settings.name };
  });

/** A mistyped code can be corrected, but not once a numbered paper carries it. */
async function checkNewCode(
  change: Change,
  fiscalCode: FiscalCode,
  isAccountant: boolean,
): Promise<void> {
  const { tx, company, userId } = change;
  // By trying codes, a client could learn who else their firm serves.
  if (!isAccountant) {
    throw new AppError('companies.fiscalCodeByAccountant');
  }
  if ((await readAllSeries(change)).some(isUsed)) {
    throw new AppError('companies.fiscalCodeInUse');
  }
  const twin = await findTwin(tx, { firmId: company.firmId, userId }, fiscalCode);
  if (twin) {
    throw new AppError('companies.alreadyAdded', { name: twin.name });
  }
}
