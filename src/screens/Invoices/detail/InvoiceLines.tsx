import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow, Amount, Card, Column, Section } from '../../../components';
import type { Invoice } from '../../../domain/invoices/invoice';
import { TotalRows } from '../TotalRows';
import { describeLine } from '../wording';

export function InvoiceLines({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const { lines, seller, stornoOf, exemptionGround, notes } = invoice;
  return (
    <Section
      title={t('invoices.lines')}
      note={seller.vatPayer ? t('invoices.withoutVat') : undefined}
    >
      <Card divided>
        {lines.map((line, index) => (
          <ActionRow
            key={index}
            title={line.description}
            subtitle={describeLine(t, line)}
            trailing={
              <Column>
                <Amount value={line.net} />
              </Column>
            }
          />
        ))}
        <Column padding="md">
          <TotalRows lines={lines} showsVat={seller.vatPayer} isStorno={stornoOf !== null} />
        </Column>
        {exemptionGround !== '' && (
          <ActionRow title={t('invoices.exemptionGround')} subtitle={exemptionGround} />
        )}
        {notes !== '' && <ActionRow title={t('invoices.notes')} subtitle={notes} />}
      </Card>
    </Section>
  );
}
