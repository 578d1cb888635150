import { waitFor } from '@testing-library/react-native';
import { fill, openAppAs, pickDate, press, savedOn, see } from '../../support/app';
import { aBookEvent, figuresOf } from '../../support/books';
import { aClosedMonth, anEmployee } from '../../support/hr';
import { aClosedRun, anOpenRun, storedRun } from '../../support/payroll';
import { anOwner } from '../../support/people';

const month = '2026-03';

async function anEmployer(facts = {}) {
  const owner = await anOwner();
  await anEmployee(owner, { grossSalary: 8000_00, ...facts });
  return owner;
}

async function openMarchPayroll(user) {
  const app = await openAppAs(user);
  await press('Personal');
  await press('Salarii');
  await press(/martie 2026/);
  return app;
}

async function openPaymentsOfAClosedRun() {
  const owner = await anEmployer();
  await aClosedRun(owner, month);
  const { device } = await openMarchPayroll(owner);
  await press('Plăți și documente');
  return { owner, device };
}

test('one tap on closed attendance calculates the payroll, and closing it books the cost', async () => {
  const owner = await anEmployer();
  await aClosedMonth(owner, month);
  await openAppAs(owner);
  await press('Personal');
  await press('Pontaj');
  await press('Mai multe acțiuni');
  await pickDate('Mergi la o dată', '2026-03-02');

  await press('Stat de plată');
  await press('Închide statul');
  await see(/costul de 8.180,00 lei/);
  await press('Închide statul');

  await see('De plătit');
  expect(await figuresOf(owner, month)).toMatchObject({ expenses: 8180_00 });
});

test('medical leave is named on its row, and is paid once the earlier income is typed in', async () => {
  const owner = await anEmployer({
    leave: { status: 'medical_leave', from: '2026-03-02', to: '2026-03-06' },
  });
  await anOpenRun(owner, month);
  await openMarchPayroll(owner);
  await press('De completat (1)');
  await press(/Lipsește certificatul medical/);
  await press('Completează datele');

  await fill({
    'septembrie 2025': '4050',
    'Zile 09.2025': '22',
    'octombrie 2025': '4050',
    'Zile 10.2025': '21',
    'noiembrie 2025': '4050',
    'Zile 11.2025': '20',
    'decembrie 2025': '4050',
    'Zile 12.2025': '20',
    'ianuarie 2026': '4050',
    'Zile 01.2026': '18',
    'februarie 2026': '4.050,00',
    'Zile 02.2026': '20',
  });
  await press('Salvează');

  expect(await see('442,00 lei')).toBeOnTheScreen();
});

test('corrected legal values recalculate the run', async () => {
  const owner = await anEmployer();
  await anOpenRun(owner, month);
  await openMarchPayroll(owner);
  await press('Mai multe acțiuni');
  await press('Verifică valorile legale');

  await fill({ CAM: '3' });
  await press('Confirmă și calculează');

  await see('8.240,00 lei');
  expect(await storedRun(owner, month)).toMatchObject({ lawConfirmedBy: owner.userId });
});

test('a closed run’s wages are paid from the bank', async () => {
  const { owner } = await openPaymentsOfAClosedRun();
  await press('Înregistrează plata salariilor');
  await press('Înregistrează');
  await see(/^Plătit pe/);
  expect(await figuresOf(owner)).toMatchObject({ bank: -4680_00, payable: 3500_00 });
});

test('a closed run’s sheet is printed for the archive', async () => {
  const { device } = await openPaymentsOfAClosedRun();
  await press('Stat de plată (PDF)');
  await see('Stat de plată martie 2026');
  await waitFor(() => expect(device.printToPdf).toHaveBeenCalledTimes(1));
});

test('the phone keeps no copy of a payslip, nor of a wage payment in the books', async () => {
  const owner = await anEmployer();
  await aClosedRun(owner, month);
  await aBookEvent(owner, 'wagesPaid', 4680_00, { wageMonth: month });
  await aBookEvent(owner, 'oldDebtPaid', 12_34);
  const { device } = await openMarchPayroll(owner);
  await see('Barbu Andrei');
  await press('Înapoi');
  await press('Panou');
  await press(/^Bancă/);

  await waitFor(async () => expect(await savedOn(device)).toContain('oldDebtPaid'));
  expect(await savedOn(device)).not.toMatch(/\b(468000|800000)\b/);
});
