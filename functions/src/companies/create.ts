import { type Company, DEFAULT_PAYMENT_TERM_DAYS } from '../../../src/domain/companies/company';
import { firstSeriesOf } from '../../../src/domain/companies/series';
import { AppError } from '../../../src/domain/errors/AppError';
import type { Handler } from '../core/context';
import { companies, db, found, users } from '../core/firestore';
import { auditOf } from '../core/once';
import { seriesOf } from './series';
import { findTwin } from './twin';

/** An accountant adds a client to their firm; anyone else adds a company of their own. */
export const create: Handler<'companies', 'create'> = (
  { requestId, ...identity },
  { userId, now },
) =>
  db.runTransaction(async tx => {
    const { firmId } = found(await tx.get(users.doc(userId)));
    const twin = await findTwin(tx, { firmId, userId }, identity.fiscalCode);
    if (twin) {
      const isRepeat = (await tx.get(auditOf(twin.id).doc(requestId))).exists;
      if (!isRepeat) {
        throw new AppError('companies.alreadyAdded', { name: twin.name });
      }
      return twin;
    }

    const company: Company = {
      ...identity,
      id: companies.doc().id,
      firmId,
      ownerUserId: firmId ? null : userId,
      memberUserIds: firmId ? [] : [userId],
      shareCapital: null,
      bankAccounts: [],
      paymentTermDays: DEFAULT_PAYMENT_TERM_DAYS,
      lockedThrough: null,
      createdAt: now,
    };
    tx.create(companies.doc(company.id), company);
    firstSeriesOf(company.name).forEach(series =>
      tx.create(seriesOf(company.id).doc(series.id), series),
    );
    tx.create(auditOf(company.id).doc(requestId), {
      id: requestId,
      userId,
      action: 'companies.create',
      subject: null,
      label: company.name,
      at: now,
    });
    return company;
  });
