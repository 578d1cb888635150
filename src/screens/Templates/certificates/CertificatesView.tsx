import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../components';
import { WHOLE_ARCHIVE } from '../../../domain/templates/archive';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { PaperList } from '../archive/PaperList';
import { PaperChoices } from './PaperChoices';

export function CertificatesView(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <PaperList
      filter={{ ...WHOLE_ARCHIVE, docType: 'certificate' }}
      header={
        <>
          <PaperChoices />
          <Section
            title={t('templates.certificates.issued')}
            action={{
              label: t('templates.archive.title'),
              onPress: () => navigation.navigate('Archive'),
            }}
          />
        </>
      }
      empty={{ icon: 'file-certificate-outline', message: t('templates.certificates.none') }}
    />
  );
}
