import { anEntrepreneur } from '../../support/people';
import { breakTheRegister, fakeTheRegister } from '../../support/register';

const check = async fiscalCode =>
  (await anEntrepreneur()).call('register', 'check', { fiscalCode });

test('the bundled register answers a user who has no company yet', async () => {
  expect((await check('14399840')).entry.name).toBe('DANTE INTERNATIONAL SA');
});

test('a code is found however it is typed', async () => {
  fakeTheRegister([{ fiscalCode: '18547290', status: 'inactive' }]);
  expect((await check('ro 18 547 290')).entry.status).toBe('inactive');
});

test('a code with a wrong check digit is refused', async () => {
  await expect(check('18547291')).rejects.toThrow('common.invalidFiscalCode');
});

test('a register that cannot be read is an error', async () => {
  breakTheRegister();
  await expect(check('14399840')).rejects.toThrow('register.unavailable');
});
