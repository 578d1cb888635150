import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';

interface FirstNumberNoticeProps {
  number: string;
  onLeave?(): void;
}

/** The first invoice fixes its series for good, so this is the last moment to set it up. */
export function FirstNumberNotice({ number, onLeave }: FirstNumberNoticeProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function openSettings(): void {
    onLeave?.();
    navigation.push('CompanySettings');
  }

  return (
    <Notice
      tone="info"
      message={t('invoices.form.firstNumber', { number })}
      action={{ label: t('invoices.form.openSettings'), onPress: openSettings }}
    />
  );
}
