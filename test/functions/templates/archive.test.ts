import { uploadPaper } from '../../../dev/templates';
import { auditOf } from '../../../functions/src/core/once';
import { looseCopies } from '../../../functions/src/documents/media/files';
import { generatedDataOf, generatedDocumentsOf } from '../../../functions/src/templates/records';
import { readList } from '../../../src/api/read';
import { archiveSource } from '../../../src/api/templates';
import { WHOLE_ARCHIVE } from '../../../src/domain/templates/archive';
import { aClientOf } from '../../support/clients';
import { anEmployee, markDays } from '../../support/hr';
import { aClosedRun, anOpenRun } from '../../support/payroll';
import { anOwner } from '../../support/people';
import { anArchivedPaper, aPrintedPaper } from '../../support/templates';

const archive = (user, paper) => user.call('templates', 'archive', paper);
const factsOf = (user, employeeId = null) =>
  user.call('templates', 'facts', { employeeId, incomePeriod: 'months12', withAbsences: true });

test('register numbers follow each other, and start again each year', async () => {
  const owner = await anOwner();
  const papers = [
    await anArchivedPaper(owner.on('2026-12-30')),
    await anArchivedPaper(owner.on('2026-12-31')),
    await anArchivedPaper(owner.on('2027-01-04')),
  ];
  expect(papers.map(({ number }) => number)).toEqual([1, 2, 1]);
});

test('a paper sent twice, or never sent, leaves no gap', async () => {
  const owner = await anOwner();
  const paper = await aPrintedPaper(owner);
  await archive(owner, paper);
  await archive(owner, paper);
  await aPrintedPaper(owner);

  expect((await anArchivedPaper(owner)).number).toBe(2);
});

test('of two papers printed with one number, the second is refused', async () => {
  const owner = await anOwner();
  const [first, second] = [await aPrintedPaper(owner), await aPrintedPaper(owner)];
  await archive(owner, first);

  await expect(archive(owner, second)).rejects.toThrow('templates.numberTaken');
});

test('a paper cannot be backdated', async () => {
  const owner = await anOwner();
  const paper = await aPrintedPaper(owner.on('2026-12-30'));

  await expect(archive(owner.on('2026-12-31'), paper)).rejects.toThrow('templates.numberTaken');
});

test('a file that is no PDF is refused', async () => {
  const owner = await anOwner();
  const fileId = await uploadPaper(owner, Buffer.from('photo'), 'image/png');

  await expect(anArchivedPaper(owner, { fileId })).rejects.toThrow('templates.notAPdf');
});

test('another company’s employees and files are out of reach', async () => {
  const [owner, stranger] = await Promise.all([anOwner(), anOwner()]);
  const { id: employeeId } = await anEmployee(owner);
  const { fileId } = await aPrintedPaper(owner);

  await expect(factsOf(stranger, employeeId)).rejects.toThrow('common.notFound');
  await expect(anArchivedPaper(stranger, { employeeId })).rejects.toThrow('common.notFound');
  await expect(anArchivedPaper(stranger, { fileId })).rejects.toThrow('documents.fileMissing');
});

test('an archived paper’s file is safe from the sweep', async () => {
  const { fileId } = await anArchivedPaper(await anOwner());
  expect((await looseCopies.where('fileId', '==', fileId).get()).size).toBe(0);
});

test('what was filled in is stored apart from the archive’s list and the audit trail', async () => {
  const owner = await anOwner();
  const { id: employeeId, nationalId } = await anEmployee(owner);
  const values = [{ key: 'employee.nationalId', text: nationalId }];
  const { id } = await anArchivedPaper(owner, { employeeId, values });
  const stored = async collectionOf => (await collectionOf(owner.companyId).doc(id).get()).data();

  expect(await stored(generatedDataOf)).toMatchObject({ values });
  expect(JSON.stringify([await stored(generatedDocumentsOf), await stored(auditOf)])).not.toContain(
    nationalId,
  );
});

test('the representative named on one paper is offered for the next', async () => {
  const owner = await anOwner();
  await anArchivedPaper(owner, { values: [{ key: 'company.representative', text: 'Radu Ion' }] });
  await anArchivedPaper(owner);

  expect((await factsOf(owner))['company.representative']).toBe('Radu Ion');
});

test('an income certificate is filled from closed payroll runs only', async () => {
  const owner = (await anOwner()).on('2026-12-02');
  const { id } = await anEmployee(owner, { hireDate: '2026-10-01', grossSalary: 8000_00 });
  await aClosedRun(owner, '2026-10');
  await anOpenRun(owner, '2026-11');

  expect(await factsOf(owner, id)).toMatchObject({
    'income.period': 'octombrie 2026',
    'income.gross': '8000,00',
    'income.contributions': '2800,00',
    'income.tax': '520,00',
    'income.net': '4680,00',
  });
});

describe('the archive’s filter', () => {
  let owner, firebase, employee;

  beforeAll(async () => {
    owner = await anOwner();
    employee = await anEmployee(owner);
    const employeeId = employee.id;
    await anArchivedPaper(owner.on('2026-03-02'), { employeeId });
    await anArchivedPaper(owner.on('2026-03-02'), { docType: 'decision' });
    await anArchivedPaper(owner.on('2026-04-01'), { employeeId, docType: 'decision' });
    await anArchivedPaper(owner.on('2026-05-04'), { employeeId });
  });

  beforeEach(async () => {
    firebase = await aClientOf(owner);
  });

  test.each([
    [{}, [4, 3, 2, 1]],
    [{ docType: 'decision' }, [3, 2]],
    [{ byEmployee: true }, [4, 3, 1]],
    [{ docType: 'certificate', byEmployee: true }, [4, 1]],
    [{ from: '2026-04-01', to: '2026-04-01' }, [3]],
    [{ docType: 'decision', to: '2026-03-31' }, [2]],
    [{ byEmployee: true, from: '2026-04-01' }, [4, 3]],
    [{ docType: 'certificate', byEmployee: true, from: '2026-04-01' }, [4]],
  ])('%j gives the papers %j', async ({ byEmployee, ...chosen }, numbers) => {
    const filter = { ...WHOLE_ARCHIVE, ...chosen, employee: byEmployee ? employee : null };
    const papers = await readList(firebase, archiveSource(owner.companyId, filter), 10);
    expect(papers.map(({ number }) => number)).toEqual(numbers);
  });
});

test('absences are added up over the months of the contract', async () => {
  const owner = (await anOwner()).on('2026-03-02');
  const andrei = await anEmployee(owner, { hireDate: '2026-03-02' });
  await markDays(owner, andrei, 'A', '2026-03-06', '2026-03-09');
  await markDays(owner, andrei, 'A', '2026-04-01');
  expect(await factsOf(owner.on('2026-05-04'), andrei.id)).toMatchObject({
    'employee.absences': '3',
  });
});
