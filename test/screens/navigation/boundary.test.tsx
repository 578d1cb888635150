import { postsOf } from '../../../functions/src/feed/records';
import { openAppAs, press, see } from '../../support/app';
import { postAs } from '../../support/feed';
import { anOwner } from '../../support/people';

test('a record that cannot be drawn costs its screen, and the other tabs go on', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const owner = await anOwner();
  await postsOf(owner.companyId)
    .doc(await postAs(owner, 'Stricat'))
    .update({ text: 7 });
  await openAppAs(owner);
  await see('Reîncearcă');
  await press('Facturare');
  expect(await see('Factură nouă')).toBeOnTheScreen();
});
