import { waitFor } from '@testing-library/react-native';
import { fill, openAppAs, press, see } from '../../support/app';
import { figuresOf } from '../../support/books';
import { agencyZip, supplierXml } from '../../support/efactura';
import { anInvoice, aProforma } from '../../support/invoices';
import { anOwner } from '../../support/people';

async function importFiles(owner, ...contents) {
  const { device } = await openAppAs(owner);
  device.pickers.pickFiles.mockResolvedValue(
    contents.map((each, index) => device.addFile(`${index}.xml`, 'text/xml', Buffer.from(each))),
  );
  await press('e-Factura');
  await press('Primite');
  await see('Nicio e-Factură primită');
  await press('Importă XML sau ZIP');
}

test('the dashboard leads to an unsubmitted invoice, whose XML is shared and marked', async () => {
  const owner = await anOwner();
  await anInvoice(owner);
  await aProforma(owner);
  const { device } = await openAppAs(owner);
  await see(/^Încă 5 zile lucrătoare/);
  await press('O factură de transmis în e-Factura');
  await press('Distribuie XML-ul');
  await waitFor(() => expect(device.shareFile).toHaveBeenCalled());
  const [[file]] = device.shareFile.mock.calls;
  expect(device.bytesOf(file).toString()).toContain('<cbc:ID>GOR 0001</cbc:ID>');

  await press('Marchează ca transmisă');
  await press('Da, marchează');
  await see('Transmisă în e-Factura');
});

test('with several unsubmitted invoices, the dashboard leads to their list', async () => {
  const owner = await anOwner();
  await anInvoice(owner);
  await anInvoice(owner);
  await openAppAs(owner);
  await press('2 facturi de transmis în e-Factura');
  await press('GOR 0002');
  await see('Distribuie XML-ul');
});

test('several files each get their answer, and the new invoice can be read', async () => {
  const xml = supplierXml();
  await importFiles(await anOwner(), supplierXml({ buyerId: 'RO19' }), xml, agencyZip(xml));
  await see('Factura este adresată altei firme: Cumpărător SRL · 19.');
  await see(/^Duplicat/);
  await press(/^Adăugată/);
  await press('Deschide documentul');
  await see('Dulapi de frasin');
});

test('an invoice in euros is booked at the rate that the user gives', async () => {
  const owner = await anOwner();
  await importFiles(owner, supplierXml({ currency: 'EUR' }));
  await press(/^Adăugată/);
  await press(/^Confirmă și/);
  await fill({ 'Cursul pentru 1 EUR': '5,1' });
  await press('Continuă');
  await press('Înregistrează achiziția');
  await see('Vezi achiziția înregistrată');
  expect(await figuresOf(owner, '2026-03')).toMatchObject({ payable: 1183_20, vat: 163_20 });
});
