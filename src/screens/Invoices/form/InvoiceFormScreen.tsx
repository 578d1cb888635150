import { type ReactElement, useState } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  HeaderButton,
  Notice,
  Row,
  Screen,
  SegmentsField,
  useConfirm,
  useLeaveGuard,
  useToast,
} from '../../../components';
import { useCompany } from '../../../context/CompanyContext';
import type { Company } from '../../../domain/companies/company';
import type { Day } from '../../../domain/dates/days';
import type { InvoiceContent } from '../../../domain/invoices/content';
import { resume } from '../../../domain/invoices/draft';
import { INVOICE_TYPES } from '../../../domain/invoices/invoice';
import {
  blankInvoice,
  duplicateOf,
  type TypedInvoice,
  typedInvoiceSchema,
} from '../../../domain/invoices/typedInvoice';
import { dotted } from '../../../domain/text/dotted';
import { useCall } from '../../../hooks/useCall';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { useToday } from '../../../hooks/useToday';
import type { Routes, ScreenProps } from '../../../navigation/types';
import { FormTotals } from './FormTotals';
import { HeadFields } from './HeadFields';
import { LinesSection } from './LinesSection';
import { MoreFields } from './MoreFields';
import { useDraftActions } from './useDraftActions';

function startOf(params: Routes['InvoiceForm'], company: Company, today: Day): TypedInvoice {
  if (params?.draft) {
    return resume(params.draft, today);
  }
  return params?.copyOf
    ? duplicateOf(params.copyOf, today)
    : blankInvoice(company, today, params?.customerId);
}

export function InvoiceFormScreen({
  route: { params },
  navigation,
}: ScreenProps<'InvoiceForm'>): ReactElement {
  const { t } = useTranslation();
  const company = useCompany();
  const today = useToday();
  const toast = useToast();
  const confirm = useConfirm();
  const issue = useCall('invoices', 'issue');
  const [start] = useState(() => startOf(params, company, today));
  const [openLine, setOpenLine] = useState(start.lines.length === 1 ? 0 : null);
  const form = useSchemaForm(typedInvoiceSchema(company.vatPayer), start);
  const leave = useLeaveGuard(form.formState.isDirty);
  const draft = useDraftActions(params?.draft, form, () => leave(navigation.goBack));
  const type = form.watch('type');

  async function submit(content: InvoiceContent): Promise<void> {
    const question = {
      title: t('invoices.form.question'),
      message: t('invoices.form.effect'),
      confirmLabel: t('invoices.form.confirm'),
    };
    if (type === 'proforma' || (await confirm(question))) {
      await issue.run({ ...content, draftId: params?.draft?.id ?? null }, ({ id, fullNumber }) => {
        toast.success(t('invoices.issued', { number: fullNumber }));
        leave(() => navigation.replace('Invoice', { id }));
      });
    }
  }

  function showMistakes(errors: FieldErrors<TypedInvoice>): void {
    const wrongLine = form.getValues('lines').findIndex((_, index) => errors.lines?.[index]);
    if (wrongLine >= 0) {
      setOpenLine(wrongLine);
    }
    toast.info(t('invoices.form.hasMistakes'));
  }

  return (
    <Screen
      title={t(params?.draft ? 'invoices.status.draft' : 'invoices.form.title')}
      subtitle={dotted(company.name, !params?.draft && t('invoices.form.numberedOnIssue'))}
      actions={
        draft.canDiscard && (
          <HeaderButton
            icon="trash-can-outline"
            label={t('invoices.form.discard')}
            onPress={draft.discard}
          />
        )
      }
      footer={
        <>
          <FormTotals control={form.control} />
          <Row weights={[1, 1]}>
            <Button
              variant="tonal"
              label={t(draft.isAnothers ? 'invoices.form.saveCopy' : 'invoices.form.saveDraft')}
              busy={draft.busy}
              disabled={issue.busy}
              onPress={draft.save}
            />
            <Button
              label={t(`invoices.form.issue.${type}`)}
              busy={issue.busy}
              onPress={form.handleSubmit(submit, showMistakes)}
            />
          </Row>
        </>
      }
    >
      {draft.isAnothers && <Notice tone="info" message={t('invoices.form.anothersDraft')} />}
      <SegmentsField
        control={form.control}
        name="type"
        label={t('invoices.type')}
        options={INVOICE_TYPES.map(value => ({ value, label: t(`invoices.kinds.${value}`) }))}
      />
      <HeadFields form={form} />
      <LinesSection form={form} openLine={openLine} onOpen={setOpenLine} />
      <MoreFields form={form} />
    </Screen>
  );
}
