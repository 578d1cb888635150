import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ListCard } from '../../components';
import type { Company } from '../../domain/companies/company';
import { formatFiscalCode } from '../../domain/identifiers/fiscalCode';
import { townOf } from '../../domain/parties/address';
import { dotted } from '../../domain/text/dotted';

interface CompanyCardProps {
  company: Company;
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
    />
  );
}
