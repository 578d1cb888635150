import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow, Button, Card, Section, Text } from '../../components';
import { formatIn, type ReceivedLine } from '../../domain/efactura/received';
import { UNIT_SYMBOLS } from '../../domain/invoices/units';
import { formatDecimal } from '../../domain/money/decimals';
import { dotted } from '../../domain/text/dotted';

/** A wholesaler's invoice can have thousands. */
const LINES_AT_A_TIME = 50;

/** Suppliers also count pieces as "one" and "each". An unknown code shows as it is. */
const SYMBOLS: Partial<Record<string, string>> = { ...UNIT_SYMBOLS, C62: 'buc.', EA: 'buc.' };

interface ReceivedLinesProps {
  lines: ReceivedLine[];
  currency: string;
}

export function ReceivedLines({ lines, currency }: ReceivedLinesProps): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(LINES_AT_A_TIME);

  function describe({ name, description, qty, unitCode, percent }: ReceivedLine): string {
    return dotted(
      qty !== null && `${formatDecimal(qty)} ${SYMBOLS[unitCode] ?? unitCode}`,
      t('efactura.view.vat', { percent }),
      description !== name && description,
    );
  }

  return (
    <Section title={t('invoices.lines')} note={t('invoices.withoutVat')}>
      <Card divided>
        {lines.slice(0, shown).map((line, index) => (
          <ActionRow
            key={index}
            title={line.name || t('efactura.view.adjustment')}
            subtitle={describe(line)}
            trailing={<Text variant="strong">{formatIn(currency, line.net)}</Text>}
          />
        ))}
      </Card>
      {lines.length > shown && (
        <Button
          variant="text"
          label={t('common.showMore')}
          onPress={() => setShown(shown + LINES_AT_A_TIME)}
        />
      )}
    </Section>
  );
}
