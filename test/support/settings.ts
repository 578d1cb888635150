import { openAppAs, press, startApp } from './app';
import { aClientOf } from './clients';

/** From the user's company, or from the switcher if they act in none. */
export async function openSettingsAs(user) {
  const app = user.companyId
    ? await openAppAs(user)
    : startApp({ firebase: await aClientOf(user) });
  await press('Setări');
  return app;
}
