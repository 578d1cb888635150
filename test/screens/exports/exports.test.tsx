import { waitFor } from '@testing-library/react-native';
import { press, see } from '../../support/app';
import { anInvoice } from '../../support/invoices';
import { anOwner } from '../../support/people';
import { openSettingsAs } from '../../support/settings';

async function openExportWithAnInvoice() {
  const owner = await anOwner();
  const { issueDate } = await anInvoice(owner);
  const { device } = await openSettingsAs(owner);
  await press('Export');
  return { device, issueDate };
}

const expectShared = (device, name) =>
  waitFor(() => expect(device.shareFile).toHaveBeenCalledWith(expect.objectContaining({ name })));

test('a month is prepared in Settings, and shared', async () => {
  const { device, issueDate } = await openExportWithAnInvoice();
  await press('Perioada următoare');
  await press('Pregătește luna');
  await see('TVA colectată');
  await press('Distribuie sau salvează');
  await expectShared(device, `gorun-mobila-srl-${issueDate.slice(0, 7)}.zip`);
});

test('all of the records are prepared in Settings, and shared part by part', async () => {
  const { device, issueDate } = await openExportWithAnInvoice();
  await press('Pregătește toate datele');
  await press('Partea 1');
  await expectShared(device, `gorun-mobila-srl-${issueDate}-partea-1.zip`);
});
