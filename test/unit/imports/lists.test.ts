import { customerList } from '../../../functions/src/imports/customers';
import { employeeList } from '../../../functions/src/imports/employees';
import { readList } from '../../../functions/src/imports/readList';
import { textFile } from '../../support/bankFiles';

test.each([
  ['Pop;Ana;', 'Pop Ana'],
  ['Ana Pop;Ana;', 'Ana Pop'],
  ['Alfa SRL;Ana;18547290', 'Alfa SRL'],
])('the customer %s is named %s', async (line, name) => {
  const [{ item }] = await readList(textFile('Nume;Prenume;CUI', line), customerList);

  expect(item.name).toBe(name);
});

test.each([
  ['Întreagă', 8],
  ['1', 8],
  ['0,5', 4],
  ['6 ore', 6],
])('a workload of %s is %i hours a day', async (workload, hours) => {
  const bytes = textFile(
    'Nume;CNP;Funcție;Data angajării;Salariu brut;Normă',
    `Pop Ion;1800101221144;Tâmplar;02.03.2026;5000;${workload}`,
  );

  const [{ item }] = await readList(bytes, employeeList);

  expect(item.terms.hoursPerDay).toBe(hours);
});
