import { field, openAppAs, press } from '../../support/app';
import { anOwner } from '../../support/people';

test('the first steps lead an owner with no accountant to the invitation code', async () => {
  await openAppAs(await anOwner());
  await press('Lucrează cu contabilul tău');
  expect(await field('Codul de invitație')).toBeOnTheScreen();
});
