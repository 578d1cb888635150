import type { ReportLayout } from '../../../src/domain/reports/layout';
import type { Handler } from '../core/context';
import { companyCollection } from '../core/firestore';
import { once } from '../core/once';

export const saveLayout: Handler<'reports', 'saveLayout'> = (input, context) =>
  once(input, context, async ({ tx, company }) => {
    tx.set(companyCollection<ReportLayout>(company.id, 'reports').doc('layout'), input.layout);
    return { subject: null, label: '' };
  });
