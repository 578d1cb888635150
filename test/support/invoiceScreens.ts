import { openAppAs, press, see } from './app';

/** Opens the app on an invoice, by way of the list. */
export async function openInvoice(user, { fullNumber }) {
  const app = await openAppAs(user);
  await press('Facturare');
  await see('Neîncasate');
  await press(new RegExp(`^${fullNumber} · \\d`));
  await see('Produse și servicii');
  return app;
}
