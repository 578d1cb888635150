import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, IconTile, Text } from '../../components';
import { formatDay } from '../../domain/dates/format';
import { formatIn, type ReceivedSummary } from '../../domain/efactura/received';
import { dotted } from '../../domain/text/dotted';
import { titleOf } from './wording';

/** Stands where another document shows its first page. */
export function ReceivedGlimpse({ summary }: { summary: ReceivedSummary }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column flex={1} align="center" justify="center" gap="xs" padding="lg">
      <IconTile icon="file-xml-box" />
      <Text variant="heading" numberOfLines={1}>
        {summary.supplier.name}
      </Text>
      <Text variant="detail" muted numberOfLines={1}>
        {dotted(titleOf(t, summary), formatDay(summary.date))}
      </Text>
      <Text variant="title">{formatIn(summary.currency, summary.gross)}</Text>
    </Column>
  );
}
