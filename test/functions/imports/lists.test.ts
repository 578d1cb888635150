import { inventedFiscalCode } from '../../../dev/demo/invented';
import { inventedCnp } from '../../../dev/demo/inventedCnp';
import { recordsOf } from '../../../functions/src/core/firestore';
import { customersOf } from '../../../functions/src/customers/records';
import { employeesOf } from '../../../functions/src/hr/records';
import { sent, textFile, workbook } from '../../support/bankFiles';
import { aCustomer } from '../../support/customers';
import { storedEmployee } from '../../support/hr';
import { anOwner } from '../../support/people';

const CODE = inventedFiscalCode(7);
const CNP = inventedCnp('female', '1990-02-15');

test('the preview gives each row its verdict, and each refused row its reason', async () => {
  const owner = await anOwner();
  const known = await aCustomer(owner);
  const bytes = textFile(
    'Denumire;Cod fiscal;Judet',
    `Alfa;${CODE};`,
    `Vechi;${known.fiscalCode};`,
    'Beta;1234;',
    `Alfa bis;RO${CODE};`,
    'Ion Rusu;;Ardeal',
  );

  const rows = await owner.call('imports', 'preview', { list: 'customers', file: sent(bytes) });

  expect(rows).toMatchObject([
    { line: 2, verdict: 'new' },
    { verdict: 'known' },
    { refusal: { heading: 'Cod fiscal', problem: { code: 'common.invalidFiscalCode' } } },
    { refusal: { problem: { code: 'imports.repeatedRow', params: { line: 2 } } } },
    { refusal: { problem: { code: 'imports.unknownCounty' } } },
  ]);
});

test('companies and private persons are added once, however often the list is imported', async () => {
  const owner = await anOwner();
  const file = sent(
    textFile(
      'Client,CIF,Adresa,Oras',
      `Alfa SRL,RO ${CODE},Str. Morii 1 sector 3,Bucuresti`,
      `Ana Rusu,${CNP},Str. Lungă 2,Arad`,
    ),
  );

  await owner.call('imports', 'customers', { file });
  const again = await owner.call('imports', 'customers', { file });

  expect(again).toEqual({ added: 0 });
  expect(recordsOf(await customersOf(owner.companyId).orderBy('sortName').get())).toMatchObject([
    { fiscalCode: CODE, vatPayer: true, address: { county: 'B', city: 'Sector 3' } },
    { name: 'Ana Rusu', fiscalCode: null, vatPayer: false },
  ]);
});

test('an employee comes from a workbook with their contract, and only once', async () => {
  const owner = await anOwner();
  const file = sent(
    await workbook([
      ['Nume', 'Prenume', 'CNP', 'Funcția', 'Data angajării', 'Salariu brut', 'Ore/zi'],
      ['Rusu', 'Ana', Number(CNP), 'Tâmplar', new Date('2025-02-03'), 4600, '4 ore'],
    ]),
  );

  await owner.call('imports', 'employees', { file });
  await owner.call('imports', 'employees', { file });

  const employees = recordsOf(await employeesOf(owner.companyId).get());
  expect(employees).toMatchObject([{ name: 'Rusu Ana', hireDate: '2025-02-03' }]);
  expect(await storedEmployee(owner, employees[0])).toMatchObject({
    nationalId: CNP,
    terms: [{ grossSalary: 4600_00, hoursPerDay: 4 }],
  });
});
