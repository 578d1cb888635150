import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, DetailRow, Divider, Loaded, Screen, Section, Text } from '../../components';
import { formatDay } from '../../domain/dates/format';
import { formatIn, type NamedParty, type ReceivedInvoice } from '../../domain/efactura/received';
import { formatLei } from '../../domain/money/bani';
import { useFetched } from '../../hooks/useFetched';
import type { ScreenProps } from '../../navigation/types';
import { ReceivedLines } from './ReceivedLines';
import { titleOf } from './wording';

export function ReceivedInvoiceScreen({ route }: ScreenProps<'ReceivedInvoice'>): ReactElement {
  const { t } = useTranslation();
  const live = useFetched('efactura', 'read', route.params, { saved: true });
  return (
    <Loaded live={live} screenTitle={t('efactura.title')}>
      {invoice => (
        <Screen title={titleOf(t, invoice.summary)} subtitle={t('efactura.title')}>
          <Card gap="md">
            <PartyLines role="supplier" party={invoice.summary.supplier} ibans={invoice.ibans} />
            <Divider />
            <PartyLines role="buyer" party={invoice.buyer} ibans={[]} />
          </Card>
          <Figures invoice={invoice} />
          <ReceivedLines lines={invoice.lines} currency={invoice.summary.currency} />
          {invoice.notes.length > 0 && (
            <Section title={t('efactura.view.notes')}>
              <Card>
                <Text selectable>{invoice.notes.join('\n')}</Text>
              </Card>
            </Section>
          )}
        </Screen>
      )}
    </Loaded>
  );
}

interface PartyLinesProps {
  role: 'supplier' | 'buyer';
  party: NamedParty;
  ibans: string[];
}

function PartyLines({ role, party, ibans }: PartyLinesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Text variant="caption" muted>
        {t(`efactura.view.${role}`)}
      </Text>
      <Text variant="heading">{party.name}</Text>
      {[party.taxId, party.address, ...ibans].filter(Boolean).map(line => (
        <Text key={line} variant="detail" muted selectable>
          {line}
        </Text>
      ))}
    </Column>
  );
}

function Figures({ invoice: { summary, payable } }: { invoice: ReceivedInvoice }): ReactElement {
  const { t } = useTranslation();
  const { date, dueDate, currency, net, gross, rates, vatInLei } = summary;
  const taxed = rates.filter(rate => rate.percent > 0);
  return (
    <Card>
      <DetailRow label={t('efactura.view.date')} value={formatDay(date)} />
      <DetailRow label={t('efactura.view.dueDate')} value={dueDate && formatDay(dueDate)} />
      <Divider />
      <DetailRow label={t('efactura.view.net')} value={formatIn(currency, net)} />
      {taxed.map(({ percent, vat }, index) => (
        <DetailRow
          key={index}
          label={t('efactura.view.vat', { percent })}
          value={formatIn(currency, vat)}
        />
      ))}
      <DetailRow strong label={t('common.total')} value={formatIn(currency, gross)} />
      {payable !== gross && (
        <DetailRow label={t('efactura.view.payable')} value={formatIn(currency, payable)} />
      )}
      {vatInLei !== null && (
        <DetailRow label={t('efactura.view.vatInLei')} value={formatLei(vatInLei)} />
      )}
    </Card>
  );
}
