import { monthInFigures } from '../../../src/domain/dates/format';
import type { Month } from '../../../src/domain/dates/months';
import { AppError } from '../../../src/domain/errors/AppError';
import { PAYSLIPS_PER_PAPER } from '../../../src/domain/payroll/calls';
import type { Payslip } from '../../../src/domain/payroll/payslip';
import type { Handler } from '../core/context';
import { recordsOf } from '../core/firestore';
import { pagesOf } from '../core/pages';
import { type Column, spreadsheetOf } from '../files/writeSpreadsheet';
import { closedRunsAmong, payslipsIn } from './records';

const NET_PAY_COLUMNS: Column<Payslip>[] = [
  { title: 'Nume și prenume', width: 32, text: ({ name }) => name },
  { title: 'CNP', width: 16, text: ({ nationalId }) => nationalId },
  { title: 'IBAN', width: 30, text: ({ iban }) => iban ?? '' },
  { title: 'Rest de plată (lei)', width: 18, amount: ({ figures }) => figures.toPay },
  { title: 'Detalii', width: 20, text: ({ month }) => `Salariu ${monthInFigures(month)}` },
];

async function refuseUnlessClosed(companyId: string, month: Month): Promise<void> {
  if ((await closedRunsAmong(companyId, [month])).length === 0) {
    throw new AppError('payroll.notClosed');
  }
}

export const payslips: Handler<'payroll', 'payslips'> = async ({ companyId, month, after }) => {
  await refuseUnlessClosed(companyId, month);
  const following = payslipsIn(companyId, month).startAfter(after);
  return recordsOf(await following.limit(PAYSLIPS_PER_PAPER).get());
};

export const netPaySpreadsheet: Handler<'payroll', 'netPaySpreadsheet'> = async ({
  companyId,
  month,
}) => {
  await refuseUnlessClosed(companyId, month);
  const payable: Payslip[] = [];
  for await (const page of pagesOf(payslipsIn(companyId, month))) {
    payable.push(...recordsOf(page).filter(({ figures }) => figures.toPay > 0));
  }
  const file = await spreadsheetOf(`Salarii ${monthInFigures(month)}`, NET_PAY_COLUMNS, payable);
  return { base64: file.toString('base64') };
};
