import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow, Card, Section } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Each row is worded under `settings.rows`, by its route. */
const ROWS = [
  { route: 'CompanySettings', icon: 'domain' },
  { route: 'Members', icon: 'account-multiple-outline' },
  { route: 'BooksLock', icon: 'lock-outline' },
  { route: 'Export', icon: 'folder-zip-outline' },
  { route: 'Audit', icon: 'history' },
  { route: 'CompanyCheck', icon: 'text-box-search-outline' },
] as const;

export function CompanySection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Section title={useCompany().name}>
      <Card divided>
        {ROWS.map(({ route, icon }) => (
          <ActionRow
            key={route}
            icon={icon}
            title={t(`settings.rows.${route}.title`)}
            subtitle={t(`settings.rows.${route}.hint`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </Card>
    </Section>
  );
}
