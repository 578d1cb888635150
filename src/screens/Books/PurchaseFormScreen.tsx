import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  DateField,
  Screen,
  Section,
  SegmentsField,
  useLeaveGuard,
  useToast,
} from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { MONEY_ACCOUNTS } from '../../domain/books/amounts';
import { purchaseAsTyped } from '../../domain/books/prefill';
import { PURCHASE_KINDS } from '../../domain/books/purchase';
import { typedPurchaseSchema } from '../../domain/books/purchaseSchemas';
import { useCall } from '../../hooks/useCall';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/types';
import { DocumentPicture } from '../Documents/DocumentPicture';
import { accountOptions } from './accountOptions';
import { AmountFields, PaperFields } from './PurchaseFields';

export function PurchaseFormScreen({
  navigation,
  route,
}: ScreenProps<'PurchaseForm'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const company = useCompany();
  const today = useToday();
  const { prefill, documentId = null } = route.params ?? {};
  const known = { date: documentId ? null : today, ...prefill };
  const form = useSchemaForm(typedPurchaseSchema, purchaseAsTyped(known, company.vatPayer));
  const { control, formState, handleSubmit, watch } = form;
  const leave = useLeaveGuard(formState.isDirty);
  const record = useCall('books', 'recordPurchase');
  const [paidFrom, dueDate] = watch(['paidFrom', 'dueDate']);

  const submit = handleSubmit(purchase =>
    record.run({ purchase, documentId }, () => {
      toast.success(t('books.purchase.saved'));
      leave(navigation.goBack);
    }),
  );

  return (
    <Screen
      title={t('books.purchase.new')}
      subtitle={company.name}
      footer={<Button label={t('books.purchase.save')} busy={record.busy} onPress={submit} />}
    >
      {documentId && <DocumentPicture id={documentId} />}
      <SegmentsField
        control={control}
        name="kind"
        label={t('books.purchase.kind')}
        options={PURCHASE_KINDS.map(value => ({
          value,
          label: t(`books.purchase.kinds.${value}`),
        }))}
      />
      <PaperFields form={form} />
      <AmountFields form={form} />
      <Section title={t('books.purchase.payment')}>
        <Card>
          <SegmentsField
            control={control}
            name="paidFrom"
            options={[
              { value: null, label: t('books.purchase.later') },
              ...accountOptions(t, MONEY_ACCOUNTS),
            ]}
          />
          {(paidFrom === null || dueDate !== null) && (
            <DateField
              control={control}
              name="dueDate"
              label={t('books.purchase.dueDate')}
              clearable
            />
          )}
        </Card>
      </Section>
    </Screen>
  );
}
