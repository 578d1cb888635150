import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, Screen, TextField } from '../../components';
import { firmsCalls } from '../../domain/firms/calls';
import { useCall } from '../../hooks/useCall';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { type Offer, OfferSheet } from './OfferSheet';

export function JoinScreen(): ReactElement {
  const { t } = useTranslation();
  const preview = useCall('firms', 'preview');
  const [offer, setOffer] = useState<Offer | null>(null);
  const { control, handleSubmit } = useSchemaForm(firmsCalls.preview.input, { code: '' });
  const submit = handleSubmit(({ code }) =>
    preview.run({ code }, found => setOffer({ ...found, code })),
  );

  return (
    <Screen
      title={t('firms.join.title')}
      footer={<Button label={t('firms.join.check')} busy={preview.busy} onPress={submit} />}
    >
      <Card>
        <TextField
          control={control}
          name="code"
          kind="code"
          label={t('firms.join.code')}
          placeholder="XXXX-XXXX-XXXX"
          autoFocus
          onSubmit={submit}
        />
      </Card>
      <EmptyState icon="ticket-confirmation-outline" message={t('firms.join.intro')} />
      {offer && <OfferSheet offer={offer} onClose={() => setOffer(null)} />}
    </Screen>
  );
}
