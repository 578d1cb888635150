import { fireEvent, screen } from '@testing-library/react-native';
import { db } from '../../../functions/src/core/firestore';
import { newId } from '../../../src/domain/identifiers/ids';
import { fill, openAppAs, press, savedOn, see } from '../../support/app';
import { anEmployee } from '../../support/hr';
import { anEntrepreneur, anOwner } from '../../support/people';
import { aTemplate } from '../../support/templates';

const printed = device => device.printToPdf.mock.calls.map(([{ html }]) => html);
const view = () => screen.findByTestId('html-view');

async function templatesOf({ userId }) {
  const { docs } = await db.collection('templates').where('ownerId', '==', userId).get();
  return docs.map(template => template.data());
}

async function openOwnTemplate(owner) {
  const app = await openAppAs(owner);
  await press('Șabloane');
  await press('Ale mele');
  await press('Recomandare');
  return app;
}

test('a certificate takes three taps, and leaves no CNP in the phone’s storage', async () => {
  const owner = await anOwner();
  const { nationalId } = await anEmployee(owner, { contractNumber: '12' });
  const { device } = await openAppAs(owner);
  await press('Personal');

  await press('Barbu Andrei');
  await press('Adeverință de salariat');
  await see(/Totul este completat/);
  await press('Emite');

  await screen.findByTestId('pdf-view');
  expect(printed(device)).toEqual([
    expect.stringContaining(`<b>Barbu Andrei</b>, CNP ${nationalId}`),
  ]);
  expect(savedOn(device)).not.toContain(nationalId);
});

test('a placeholder that the app cannot fill is highlighted, and holds the paper back', async () => {
  const owner = await anOwner();
  await aTemplate(owner, { bodyHtml: '<p>{{company.name}} lucrează cu {{Banca}}.</p>' });
  const { device } = await openOwnTemplate(owner);
  await press('Generează');

  await see(/Mai ai de completat un câmp/);
  expect((await view()).props.html).toContain('<mark class="missing">[Banca]</mark>');
  expect(screen.getByRole('button', { name: 'Emite' })).toBeDisabled();

  await press('Completează');
  await fill({ Banca: 'Banca Bârsei' });
  await press('Gata');
  await see(/Totul este completat/);
  await press('Emite');

  await see('Documentul nr. 1 este în arhivă.');
  expect(printed(device)).toEqual([
    expect.stringContaining('Gorun Mobilă SRL lucrează cu Banca Bârsei.'),
  ]);
});

test('its owner shares a template, stops sharing it and deletes it', async () => {
  const owner = await anOwner();
  await aTemplate(owner);
  await openOwnTemplate(owner);

  await press('Mai multe acțiuni');
  await press('Publică în comunitate');
  await press('Publică');
  await see('Șablonul a fost publicat.');
  await see('Alt tip · Publicat de tine');

  await press('Mai multe acțiuni');
  await press('Retrage din comunitate');
  await see('Șablonul a fost retras din comunitate.');
  expect(await templatesOf(owner)).toMatchObject([{ shared: false }]);

  await press('Mai multe acțiuni');
  await press('Șterge șablonul');
  await press('Șterge');
  await see('Scrie primul tău șablon');
});

test('a stranger’s template cannot be edited, but gives a clean, private copy', async () => {
  const [owner, stranger] = await Promise.all([anOwner(), anEntrepreneur()]);
  const title = `Învoire ${newId()}`;
  await aTemplate(stranger, { title, shared: true, bodyHtml: '<p onclick="steal()">Text</p>' });
  await openAppAs(owner);
  await press('Șabloane');
  await press('Comunitate');
  await fill({ 'Caută un șablon': title.replace('Î', 'i') });
  await press(title);
  await see(/scris de alt utilizator/);
  expect(screen.queryByText('Modifică')).toBeNull();

  await press('Copiază');

  await see('Modifică');
  expect(await templatesOf(owner)).toMatchObject([
    { title: `${title} (copie)`, bodyHtml: '<p>Text</p>', shared: false, checked: false },
  ]);
});

test('leaving the editor with unsaved text asks first', async () => {
  await openAppAs(await anOwner());
  await press('Șabloane');
  await press('Șablon nou');
  fireEvent(await view(), 'message', JSON.stringify({ type: 'text', bodyHtml: '<p>Text</p>' }));

  await press('Înapoi');

  expect(await see('Renunți la modificări?')).toBeTruthy();
});
