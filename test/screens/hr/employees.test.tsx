import { screen } from '@testing-library/react-native';
import { inventedCnp } from '../../../dev/demo/inventedCnp';
import { dayInBucharest } from '../../../src/domain/dates/bucharest';
import {
  choose,
  closeApp,
  fill,
  openAppAs,
  pickDate,
  press,
  savedOn,
  see,
  startApp,
} from '../../support/app';
import { anEmployee, storedEmployee } from '../../support/hr';
import { aCuttableNetwork } from '../../support/network';
import { anOwner } from '../../support/people';

const today = dayInBucharest(Date.now());

let owner;
let andrei;

beforeEach(async () => {
  owner = await anOwner();
  andrei = await anEmployee(owner);
});

test('a new employee is listed with their status once the CNP is right', async () => {
  await openAppAs(owner);
  await press('Personal');
  await press('Adaugă un angajat');
  await fill({
    'Nume și prenume': 'Neagu Raluca',
    CNP: '2940509990010',
    Funcție: 'Contabilă',
    'Salariu brut lunar': '5.200,00',
  });
  await choose('Stare', 'childcare_leave');
  await pickDate('De la', today);
  await pickDate('Până la', today);
  await press('Salvează');
  await see('CNP-ul nu este valid. Verifică cele 13 cifre.');

  await fill({ CNP: inventedCnp('female', '1994-05-09') });
  await press('Salvează');

  expect(await see(/^Contabilă · până pe/)).toBeOnTheScreen();
});

test('a new salary starts on the day chosen, and the old one stays in the history', async () => {
  await openAppAs(owner);
  await press('Personal');
  await press('Barbu Andrei');
  await press('Modifică fișa');
  await fill({ 'Salariu brut lunar': '5000' });
  await pickDate('Modificarea se aplică de la', '2026-03-01');
  await press('Salvează');

  await see('Din 01.03.2026');
  expect((await storedEmployee(owner, andrei)).terms).toEqual([
    andrei.terms[0],
    { ...andrei.terms[0], from: '2026-03-01', grossSalary: 5000_00 },
  ]);
});

test('a leave added on the employee’s page is listed with its working days', async () => {
  await openAppAs(owner);
  await press('Personal');
  await press('Barbu Andrei');
  await press('Adaugă concediu');
  await pickDate('De la', '2026-04-06');
  await pickDate('Până la', '2026-04-17');
  await press('Salvează');

  expect(await see('06.04.2026 – 17.04.2026 8 zile lucrătoare')).toBeOnTheScreen();
});

test('the report shows the salary cost, and prints it', async () => {
  const { device } = await openAppAs(owner);
  await press('Personal');
  await press('Rapoarte');
  await see('4.600,00 lei');
  await press('Exportă PDF');

  await screen.findByTestId('pdf-view');
  expect(device.printToPdf.mock.calls[0][0].html).toContain('4.600,00\u00a0lei');
});

test('the list and the grid show offline, from a cache that holds no CNP and no pay', async () => {
  const network = await aCuttableNetwork();
  const app = await openAppAs(owner, { ports: network.ports });
  await press('Personal');
  await press('Barbu Andrei');
  await see(andrei.nationalId);
  await press('Înapoi');
  await press('Rapoarte');
  await see('4.600,00 lei');
  await press('Pontaj');
  await see('Completează luna');
  closeApp();
  network.cut();
  app.device.setOnline(false);

  startApp(app);
  await press('Personal');
  await see('Tâmplar');
  await press('Pontaj');

  expect(await see(/^0 din \d zi/)).toBeOnTheScreen();
  expect(savedOn(app.device)).not.toMatch(new RegExp(`${andrei.nationalId}|\\b460000\\b`));
});
