import { call } from '../../../src/api/call';
import { aClient, aClientOf } from '../../support/clients';
import { aCuttableNetwork } from '../../support/network';
import { anOwner } from '../../support/people';
import { httpsCallable } from 'firebase/functions';

test('a call with no user is refused', async () => {
  const send = httpsCallable(aClient().functions, 'companies');
  await expect(send({ action: 'people', input: { companyId: 'any' } })).rejects.toMatchObject({
    details: { code: 'common.signedOut' },
  });
});

test('a call about another user’s company is refused', async () => {
  const [owner, stranger] = await Promise.all([anOwner(), anOwner()]);
  const phone = await aClientOf(stranger);
  await expect(call(phone, 'companies', 'people', { companyId: owner.companyId })).rejects.toThrow(
    'common.forbidden',
  );
});

test.each([
  ['an unknown action', 'constructor', {}, 'common.invalidValue', 'action'],
  ['a missing field', 'people', {}, 'common.required', 'companyId'],
  [
    'an id that is a path',
    'people',
    { companyId: 'a/invoices/b' },
    'common.invalidValue',
    'companyId',
  ],
])('%s is refused by name', async (_, action, input, code, field) => {
  const phone = await aClientOf(await anOwner());
  await expect(call(phone, 'companies', action, input)).rejects.toMatchObject({
    code,
    params: { field },
  });
});

test('a call that gets no answer says that the server is unreachable', async () => {
  const [owner, network] = await Promise.all([anOwner(), aCuttableNetwork()]);
  const phone = await aClientOf(owner, network.ports);
  network.cut();
  await expect(call(phone, 'companies', 'people', { companyId: owner.companyId })).rejects.toThrow(
    'common.unreachable',
  );
});
