import { field, fill, press, see, seeNoMore } from '../../support/app';
import { aCodeFrom, hasAccess } from '../../support/firms';
import {
  aColleagueOf,
  aMemberOf,
  anAccountant,
  anAccountantWithCompany,
  anEntrepreneur,
  anOwner,
} from '../../support/people';
import { openSettingsAs } from '../../support/settings';

async function typeCodeAs(user, code) {
  await openSettingsAs(user);
  await press('Am un cod de invitație');
  await fill({ 'Codul de invitație': code });
  await press('Vezi invitația');
}

test('an admin sends a code through the share sheet, then finds and revokes it', async () => {
  const { device } = await openSettingsAs(await anAccountant());
  await press('Cabinetul meu');
  await press('Invită un contabil');
  await press('Trimite codul');
  const [[message]] = device.shareText.mock.calls;
  const [, ending] = /\w{4}-\w{4}-(\w{4})/.exec(message);
  expect(message).toContain('Ilie Conta SRL');

  await press('Închide');
  await press(`Revocă invitația ${ending}`);
  await press('Revocă');
  await seeNoMore('Invitații în așteptare');
});

test('an invited client sees who invites, agrees and lands in the company', async () => {
  await typeCodeAs(await anEntrepreneur(), await aCodeFrom(await anAccountantWithCompany()));
  await see('Dan Ilie');
  await press('Intră în firmă');
  expect(await see('Panou')).toBeOnTheScreen();
});

test('a wrong code is named and stays in its field', async () => {
  await typeCodeAs(await anEntrepreneur(), 'aaaa-bbbb-cccc');
  await see(/Codul este greșit/);
  expect(await field('Codul de invitație')).toHaveDisplayValue('aaaa-bbbb-cccc');
});

test('an owner brings their company to a firm and later ends the engagement', async () => {
  const [admin, owner] = await Promise.all([anAccountant(), anOwner()]);
  await typeCodeAs(owner, await aCodeFrom(admin, 'company'));
  await field('Firma pe care o aduci');
  await press('Adu firma la cabinet');
  await see('Firma ta lucrează acum cu Ilie Conta SRL.');

  await press('Membri și acces');
  await press('Încheie colaborarea');
  await see('Închei colaborarea?');
  await press('Încheie colaborarea');
  await see(/nu lucrează cu un cabinet/);
  expect(await hasAccess(admin.in(owner.companyId))).toBe(false);
});

test.each([
  ['Membri și acces', 'Elimină din firmă', aMemberOf],
  ['Cabinetul meu', 'Elimină din cabinet', aColleagueOf],
])('in %s, an admin removes someone after a question', async (place, removal, invited) => {
  const admin = await anAccountantWithCompany();
  const person = await invited(admin, { displayName: 'Vlad Ene' });
  await openSettingsAs(admin);
  await press(place);
  await press('Vlad Ene');
  await press(removal);
  await see(/Vlad Ene pierde imediat accesul/);
  await press(removal);
  await seeNoMore('Vlad Ene');
  expect(await hasAccess(person)).toBe(false);
});

test('someone with no firm starts one from Settings, and can then invite to it', async () => {
  await openSettingsAs(await anEntrepreneur());
  await press('Deschide un cabinet');
  await fill({ 'Numele cabinetului': 'Pop Expert SRL' });
  await press('Deschide cabinetul');
  await see('Pop Expert SRL');
  expect(await see('Invită un contabil')).toBeOnTheScreen();
});
