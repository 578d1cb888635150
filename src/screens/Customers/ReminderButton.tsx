import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { invoicesSource } from '../../api/invoices';
import { readList } from '../../api/read';
import { Button } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { useDevice, useFirebase } from '../../context/ServicesContext';
import type { Customer } from '../../domain/customers/customer';
import { AppError } from '../../domain/errors/AppError';
import { NO_FILTER } from '../../domain/invoices/filter';
import { useTask } from '../../hooks/useTask';
import { useToday } from '../../hooks/useToday';
import { MAX_REMINDED, reminderText } from './reminderText';

export function ReminderButton({ customer }: { customer: Customer }): ReactElement {
  const { t } = useTranslation();
  const company = useCompany();
  const firebase = useFirebase();
  const device = useDevice();
  const today = useToday();
  const task = useTask();

  // Reads from the server: a saved copy could ask for money that has been paid since.
  async function share(): Promise<void> {
    const unpaid = invoicesSource(company.id, {
      ...NO_FILTER,
      customerId: customer.id,
      status: 'open',
    });
    const invoices = await readList(firebase, unpaid, MAX_REMINDED + 1);
    if (invoices.length === 0) {
      throw new AppError('customers.nothingUnpaid');
    }
    await device.shareText(
      reminderText(t, { company, customerName: customer.name, invoices, today }),
    );
  }

  return (
    <Button
      variant="tonal"
      icon="share-variant-outline"
      label={t('customers.reminder.send')}
      busy={task.busy}
      onPress={() => task.run(share)}
    />
  );
}
