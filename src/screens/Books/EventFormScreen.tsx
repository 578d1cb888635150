import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Screen, useLeaveGuard, useToast } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { typedEventSchema } from '../../domain/books/event';
import { blankEvent } from '../../domain/books/prefill';
import { useCall } from '../../hooks/useCall';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/types';
import { EventFields } from './EventFields';
import { EVENT_LOOKS } from './looks';

export function EventFormScreen({ navigation, route }: ScreenProps<'BookEventForm'>): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const company = useCompany();
  const { kind } = route.params;
  const form = useSchemaForm(typedEventSchema, blankEvent(kind, useToday(), company.vatPayer));
  const leave = useLeaveGuard(form.formState.isDirty);
  const record = useCall('books', 'recordEvent');

  const submit = form.handleSubmit(event =>
    record.run({ event }, () => {
      toast.success(t('books.event.saved'));
      leave(navigation.goBack);
    }),
  );

  return (
    <Screen
      title={t(`books.events.kinds.${kind}.name`)}
      subtitle={company.name}
      footer={<Button label={t('books.record')} busy={record.busy} onPress={submit} />}
    >
      <Notice
        tone="primary"
        icon={EVENT_LOOKS[kind].icon}
        message={t(`books.events.kinds.${kind}.hint`)}
      />
      <EventFields form={form} />
      {kind === 'openingBalance' && (
        <Button
          variant="text"
          label={t('books.event.addOpeningInvoice')}
          onPress={() => navigation.navigate('OpeningInvoice')}
        />
      )}
    </Screen>
  );
}
