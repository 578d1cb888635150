import { actor } from '../../../dev/actors';
import { companyCollection, recordsOf } from '../../../functions/src/core/firestore';
import { sweepLooseFiles } from '../../../functions/src/documents/media/removeFile';
import { failOverdueReadings, readings } from '../../../functions/src/documents/readings';
import { runReading } from '../../../functions/src/documents/runReading';
import { deleteExpiredInvitations } from '../../../functions/src/firms/invitations';
import { deleteDueAccounts } from '../../../functions/src/settings/deleteAccounts';
import { totalsOf } from '../../../src/domain/ledger/totals';
import { payPurchase, reverseEvent, storedTotalsOf } from '../../support/books';
import { namesFound } from '../../support/documents';
import { receive } from '../../support/efactura';
import { FULL_COMPANY_DAY } from '../../support/fullCompany';
import { anInvoice, aStorno, pay } from '../../support/invoices';
import { moveToOwnProject, recordsIn } from '../../support/ownProject';
import { closeRun, storedRun } from '../../support/payroll';
import { loadSample, sampledVersions } from '../../support/samples';
import { storedStatement } from '../../support/statements';
import { anArchivedPaper } from '../../support/templates';

const projectId = moveToOwnProject();

const CLEARING_JOBS = [
  sweepLooseFiles,
  failOverdueReadings,
  deleteExpiredInvitations,
  deleteDueAccounts,
];

describe.each(sampledVersions())('with what version %s stored', version => {
  let accountant;

  beforeEach(async () => {
    const user = await loadSample(version, projectId);
    accountant = actor(user, user.companyId, Date.now).on(FULL_COMPANY_DAY);
  });

  const stored = async name => recordsOf(await companyCollection(accountant.companyId, name).get());
  const invoice = async number =>
    (await stored('invoices')).find(({ fullNumber }) => fullNumber === number);

  test('invoices and archived papers go on from their last numbers', async () => {
    expect(await anInvoice(accountant)).toMatchObject({ fullNumber: 'GOR 0003' });
    expect(await anArchivedPaper(accountant)).toMatchObject({ number: 2 });
  });

  test('an invoice can be paid off', async () => {
    const paid = await pay(accountant, await invoice('GOR 0001'));
    expect(paid).toMatchObject({ status: 'paid', paidTotal: 119_00 });
  });

  test('the rest of an invoice can be taken back', async () => {
    const storno = await aStorno(accountant, await invoice('GOR 0001'), ['1']);
    expect(storno.grossTotal).toBe(-119_00);
  });

  test('a proforma can be converted', async () => {
    const request = { invoiceId: (await invoice('PRO 0001')).id, series: 'GOR' };
    expect(await accountant.call('invoices', 'convert', request)).toMatchObject({
      fullNumber: 'GOR 0003',
    });
  });

  test('an invoice gives its e-Factura', async () => {
    const { id: invoiceId } = await invoice('GOR 0001');
    const { base64 } = await accountant.call('efactura', 'xml', { invoiceId });
    expect(atob(base64)).toContain('>238.00<');
  });

  test('the totals equal the ledger after a purchase is paid and an event reversed', async () => {
    await payPurchase(accountant, (await stored('purchases'))[0], 39_50);
    await reverseEvent(
      accountant,
      (await stored('bookEvents')).find(({ kind }) => kind === 'fundingIn'),
    );
    expect(await storedTotalsOf(accountant)).toEqual(totalsOf(await stored('ledger')));
  });

  test('a booked bank row can be reopened', async () => {
    const [statement] = await stored('bankStatements');
    await accountant.call('statements', 'reopenRow', { statementId: statement.id, rowIndex: 1 });
    expect((await storedStatement(accountant, statement)).counts.done).toBe(0);
  });

  test('an open payroll can be calculated again and closed', async () => {
    await accountant.call('payroll', 'calculate', { month: '2026-02' });
    await closeRun(accountant, '2026-02');
    expect(await storedRun(accountant, '2026-02')).toMatchObject({
      status: 'closed',
      tally: { headcount: 1 },
    });
  });

  test('documents are found by their text, also one that waited to be read', async () => {
    await runReading(recordsOf(await readings.get())[0].id);
    expect((await namesFound(accountant, 'brasov')).sort()).toEqual(['Contract de chirie', 'Scan']);
  });

  test('a supplier’s e-Factura is known when it comes again', async () => {
    expect(await receive(accountant)).toMatchObject({ outcome: 'duplicate' });
  });

  test('the month can be exported', async () => {
    const { sales } = await accountant.call('exports', 'month', { month: '2026-03' });
    expect(Object.values(sales)).toContain(119_00);
  });

  test('the daily jobs clear what was left waiting', async () => {
    for (const job of CLEARING_JOBS) {
      await job(Date.parse('2099-01-01'));
    }
    expect(JSON.stringify(await recordsIn(projectId))).not.toMatch(
      /"(looseCopies|readings|invitations)\/|Vlad Ene/,
    );
  });
});
