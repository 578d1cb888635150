import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderBand } from '../components';
import { useCompany } from '../context/CompanyContext';
import { townOf } from '../domain/parties/address';
import { dotted } from '../domain/text/dotted';
import { useAppNavigation } from './useAppNavigation';
import { UserButtons } from './UserButtons';

export function CompanyHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { name, address, vatPayer } = useCompany();
  return (
    <HeaderBand
      title={name}
      subtitle={dotted(townOf(address), t(vatPayer ? 'shell.vatPayer' : 'shell.notVatPayer'))}
      titleHint={t('shell.switchCompany')}
      onTitlePress={() => navigation.navigate('Companies')}
      actions={<UserButtons />}
    />
  );
}
