import { PDFiumLibrary } from '@hyzyla/pdfium';
import { recordsOf } from '../../functions/src/core/firestore';
import { generatedDocumentsOf } from '../../functions/src/templates/records';
import { mediaEndpoint } from '../../src/api/firebase';
import { aPageOf, fill, shown, tap } from '../support/browser';
import { aClientOf } from '../support/clients';
import { anEmployee } from '../support/hr';
import { askMedia } from '../support/media';
import { anOwner } from '../support/people';

async function textOfArchivedPdf(owner) {
  const [{ fileId }] = recordsOf(await generatedDocumentsOf(owner.companyId).get());
  const endpoint = mediaEndpoint(await aClientOf(owner));
  const { data } = await askMedia(endpoint, 'GET', `${owner.companyId}/${fileId}`);
  const pdf = await (await PDFiumLibrary.init()).loadDocument(data);
  return pdf.getPage(0).getText();
}

async function writeRecommendation(page) {
  const text = page.frameLocator('iframe').getByLabel('Textul șablonului');
  await tap(page, 'Șablon nou');
  await text.pressSequentially('O recomandăm pe ');
  await tap(page, 'Aldin');
  await tap(page, 'Câmp');
  await tap(page, 'Numele angajatului');
  await text.locator('strong mark').waitFor();
  await text.pressSequentially(', de la {{company.name}}.');
  await tap(page, 'Salvează șablonul');
  await fill(page, { Denumire: 'Recomandare' });
  await page.getByRole('combobox').selectOption({ label: 'Notificare' });
  await tap(page, 'Salvează');
}

test('acceptance 10: a custom template gives a PDF with the employee’s name, archived under its type', async () => {
  const owner = await anOwner({ name: 'Pop & Fiii <Vest> SRL' });
  await anEmployee(owner, { name: 'Țăranu Ștefania' });
  const page = await aPageOf(owner);
  await tap(page, 'Pop & Fiii <Vest> SRL');
  await tap(page, 'Șabloane');
  await writeRecommendation(page);

  await tap(page, 'Generează');
  await tap(page, 'Țăranu Ștefania');
  await tap(page, 'Emite');
  await shown(page, 'Distribuie').waitFor();

  expect(await textOfArchivedPdf(owner)).toMatch(
    /^Nr\. 1 din [\d.]+\s+O recomandăm pe Țăranu Ștefania, de la Pop & Fiii <Vest> SRL\.$/,
  );

  await page.reload();
  await tap(page, 'Șabloane');
  await tap(page, 'Arhivă');
  await tap(page, 'Cerere');
  await shown(page, 'Niciun document nu se potrivește cu filtrele.').waitFor();
  await tap(page, 'Notificare');
  expect(await shown(page, /^Nr\. 1 din/).textContent()).toContain('Țăranu Ștefania');
});
