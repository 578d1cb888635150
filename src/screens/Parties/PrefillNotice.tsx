import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { formatDay } from '../../domain/dates/format';
import { isCompleteAddress } from '../../domain/parties/address';
import type { RegisterAnswer } from '../../domain/register/entry';

/** Says what a look-up filled in, and what is left to the user. */
export function PrefillNotice({ answer }: { answer: RegisterAnswer }): ReactElement {
  const { t } = useTranslation();
  const { entry, asOf } = answer;
  if (!entry) {
    return <Notice title={t('register.notFound')} message={t('register.notFoundHint')} />;
  }
  const sentences = [
    t('register.filled', { date: formatDay(asOf) }),
    entry.vatPayer === null && t('register.vatUnknown'),
    !isCompleteAddress(entry.address) && t('register.addressIncomplete'),
  ];
  return (
    <Notice
      tone={entry.remark ? 'warning' : 'positive'}
      title={entry.remark ? t(`register.remarks.${entry.remark}`) : undefined}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}
