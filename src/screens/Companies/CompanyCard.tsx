import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ListCard } from '../../components';
import { formatFiscalCode } from '../../domain/identifiers/fiscalCode';
import { townOf } from '../../domain/parties/address';
import { dotted } from '../../domain/text/dotted';
import { AttentionBadges } from './AttentionBadges';
import type { Client } from './useClients';

interface CompanyCardProps {
  company: Client;
  isOpen: boolean;
  onPress(): void;
}

export function CompanyCard({ company, isOpen, onPress }: CompanyCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListCard
      leading={<Avatar name={company.name} />}
      title={company.name}
      subtitle={dotted(
        formatFiscalCode(company.fiscalCode, company.vatPayer),
        townOf(company.address),
      )}
      badge={isOpen ? { label: t('companies.open'), tone: 'primary' } : undefined}
      onPress={onPress}
    >
      {company.attention && <AttentionBadges attention={company.attention} />}
    </ListCard>
  );
}
