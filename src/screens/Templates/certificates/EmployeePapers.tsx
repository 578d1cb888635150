import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../components';
import type { NamedEmployee } from '../../../domain/templates/archive';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { PaperChoices } from './PaperChoices';

export function EmployeePapers({ employee }: { employee: NamedEmployee }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Section
      title={t('templates.certificates.issue')}
      action={{
        label: t('templates.archive.title'),
        onPress: () => navigation.navigate('Archive', { employee }),
      }}
    >
      <PaperChoices employee={employee} />
    </Section>
  );
}
