import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, DetailRow, Divider, Notice, Row, Text } from '../../components';
import { formatDay } from '../../domain/dates/format';
import { formatFiscalCode } from '../../domain/identifiers/fiscalCode';
import { formatAddress } from '../../domain/parties/address';
import type { RegisterAnswer, RegisterEntry } from '../../domain/register/entry';

const STATUS_LOOKS = {
  active: { tone: 'positive', icon: 'check' },
  inactive: { tone: 'negative', icon: 'close' },
  unknown: { tone: 'neutral', icon: 'help' },
} as const;

export function CheckResult({ answer }: { answer: RegisterAnswer }): ReactElement {
  const { t } = useTranslation();
  const { entry, source, asOf } = answer;
  return (
    <>
      {entry ? (
        <Facts entry={entry} />
      ) : (
        <Notice title={t('register.notFound')} message={t('register.notFoundHint')} />
      )}
      <Text variant="caption" muted align="center">
        {t('register.provenance', { source, date: formatDay(asOf) })}
      </Text>
    </>
  );
}

function Facts({ entry }: { entry: RegisterEntry }): ReactElement {
  const { t } = useTranslation();
  const { name, fiscalCode, regNumber, address, vatPayer, remark } = entry;
  const status = entry.status ?? 'unknown';
  const unknown = t('register.unknown');
  return (
    <Card>
      <Text selectable role="heading" variant="title">
        {name}
      </Text>
      <Row wrap>
        <Badge {...STATUS_LOOKS[status]} label={t(`register.status.${status}`)} />
        {remark && <Badge tone="warning" label={t(`register.remarks.${remark}`)} />}
      </Row>
      <Divider />
      <DetailRow
        label={t('companies.fiscalCode')}
        value={formatFiscalCode(fiscalCode, vatPayer === true)}
      />
      <DetailRow label={t('companies.regNumber')} value={regNumber || unknown} />
      <DetailRow
        label={t('companies.vatPayer')}
        value={vatPayer === null ? unknown : t(vatPayer ? 'common.yes' : 'common.no')}
      />
      <DetailRow label={t('companies.address')} value={formatAddress(address) || unknown} />
    </Card>
  );
}
