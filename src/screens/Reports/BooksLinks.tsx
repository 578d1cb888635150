import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow, Card, Section } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const LINKS = [
  { screen: 'Purchases', icon: 'cart-outline', words: 'books.purchases' },
  { screen: 'Efactura', icon: 'file-xml-box', words: 'efactura' },
  { screen: 'BookEvents', icon: 'swap-horizontal', words: 'books.events' },
  { screen: 'Statements', icon: 'bank-outline', words: 'statements' },
  { screen: 'Reports', icon: 'chart-line', words: 'reports' },
  { screen: 'Export', icon: 'folder-zip-outline', words: 'exports' },
] as const;

export function BooksLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Section title={t('books.title')}>
      <Card divided>
        {LINKS.map(({ screen, icon, words }) => (
          <ActionRow
            key={screen}
            icon={icon}
            title={t(`${words}.title`)}
            subtitle={t(`${words}.about`)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </Card>
    </Section>
  );
}
