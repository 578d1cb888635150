import { aPageOf, shown, tap } from '../support/browser';
import { anOwner } from '../support/people';

test('after a restart the user is back in the company that was open', async () => {
  const page = await aPageOf(await anOwner());
  await tap(page, 'Gorun Mobilă SRL');
  await shown(page, 'Facturare').waitFor();

  await page.reload();

  expect(await shown(page, /plătitor de TVA/).textContent()).toBe('Brașov · plătitor de TVA');
});
