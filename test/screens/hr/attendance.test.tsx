import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as weeks from '../../../src/domain/hr/weeks';
import { openAppAs, pickDate, press, see } from '../../support/app';
import { aClosedMonth, anEmployee, attendanceIn, manyEmployees, markDays } from '../../support/hr';
import { anAccountantAndClient, anOwner } from '../../support/people';

const month = '2026-03';
const CLOSED_NOTICE = /^Lună închisă: pontajul pe 03.2026/;

async function openFirstWeekOfMarch(user) {
  const app = await openAppAs(user);
  await press('Personal');
  await press('Pontaj');
  await press('Mai multe acțiuni');
  await pickDate('Mergi la o dată', '2026-03-02');
  await see('2–8 martie 2026');
  return app;
}

const cellsOfFirst = async user => (await attendanceIn(user, month))[0].cells;

async function anOwnerWithAnEmployee() {
  const owner = await anOwner();
  await anEmployee(owner);
  return owner;
}

test('acceptance 9: an entrepreneur’s edit of a closed month is refused with a "month closed" notice', async () => {
  const { accountant, client } = await anAccountantAndClient();
  await anEmployee(client);
  await aClosedMonth(accountant, month);
  await openFirstWeekOfMarch(client);

  await press('Barbu Andrei, 2 martie: prezent');

  await see(CLOSED_NOTICE);
  expect(screen.getByLabelText('Barbu Andrei, 2 martie: prezent')).toBeOnTheScreen();
  expect(await cellsOfFirst(client)).toMatchObject({ '2026-03-02': 'W' });
});

test('a month is filled with one tap, corrected for a range of days, closed and printed', async () => {
  const owner = await anOwnerWithAnEmployee();
  const { device } = await openFirstWeekOfMarch(owner);

  await press('Completează luna');
  fireEvent(await screen.findByLabelText('Barbu Andrei, 5 martie: prezent'), 'longPress');
  await pickDate('Până la', '2026-03-09');
  await press('Aplică');
  await see('3 din 5 zile lucrate');
  await see('Pe lună: 19 P · 3 CO');
  await see(/^Luna a fost completată/);
  await press('Închide luna');
  await see('Închizi pontajul pe martie 2026?');
  await press('Închide luna');
  await see('Pontajul a fost închis.');
  await press('Mai multe acțiuni');
  await press('Foaia de prezență (PDF)');
  await screen.findByTestId('pdf-view');

  expect(await cellsOfFirst(owner)).toMatchObject({ '2026-03-09': 'V', '2026-03-10': 'W' });
  expect(device.printToPdf.mock.calls[0][0]).toMatchObject({
    landscape: true,
    html: expect.stringContaining(`<b>${19 * 8}</b>`),
  });
});

test('a tap draws only its own row again, also when the server answers', async () => {
  const owner = await anOwner();
  const andrei = await anEmployee(owner);
  await anEmployee(owner, { name: 'Neagu Raluca' });
  await openFirstWeekOfMarch(owner);
  await screen.findByLabelText('Neagu Raluca, 2 martie: nepontat');
  const rowTotals = jest.spyOn(weeks, 'weekTotalsOf');

  await press('Barbu Andrei, 2 martie: nepontat');
  expect(screen.getByText('1 din 5 zile lucrate')).toBeOnTheScreen();
  await waitFor(async () => expect(await cellsOfFirst(owner)).toEqual({ '2026-03-02': 'W' }));
  await markDays(owner, andrei, 'V', '2026-03-03');
  await screen.findByLabelText('Barbu Andrei, 3 martie: concediu de odihnă');

  const drawn = rowTotals.mock.calls.map(([{ employee }]) => employee.name);
  expect(new Set(drawn)).toEqual(new Set(['Barbu Andrei']));
});

test('the grid shows fifty employees a page', async () => {
  const owner = await anOwner();
  await manyEmployees(owner, 52);
  await openFirstWeekOfMarch(owner);

  await press('Angajații următori');

  await see('Angajații 51–52');
  expect(screen.getAllByText(/^Angajat \d+$/)).toHaveLength(2);
});
