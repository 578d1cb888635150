import { waitFor } from '@testing-library/react-native';
import { press, see } from '../../support/app';
import { anInvoice } from '../../support/invoices';
import { anOwner } from '../../support/people';
import { openSettingsAs } from '../../support/settings';

test('a month and all of the records are prepared in Settings, and shared', async () => {
  const owner = await anOwner();
  const { issueDate } = await anInvoice(owner);
  const { device } = await openSettingsAs(owner);
  const shared = name =>
    waitFor(() => expect(device.shareFile).toHaveBeenCalledWith(expect.objectContaining({ name })));
  await press('Export');

  await press('Perioada următoare');
  await press('Pregătește luna');
  await see('TVA colectată');
  await press('Distribuie sau salvează');
  await shared(`gorun-mobila-srl-${issueDate.slice(0, 7)}.zip`);

  await press('Pregătește toate datele');
  await press('Partea 1');
  await shared(`gorun-mobila-srl-${issueDate}-partea-1.zip`);
});
