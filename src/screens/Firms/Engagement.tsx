import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Notice, Section, Text } from '../../components';
import { isAdmin, mayPartWays, type Standing, type Teammate } from '../../domain/firms/team';
import { useCall } from '../../hooks/useCall';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { PersonRow } from './PersonRow';
import { useAskedAction } from './useAskedAction';

interface EngagementProps {
  standing: Standing;
  accountants: Teammate[];
}

/** The firm that keeps a company's books, and the way to get one or to part with it. */
export function Engagement({ standing, accountants }: EngagementProps): ReactElement {
  const { userId, company, firm } = standing;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const asked = useAskedAction();
  const partWays = useCall('firms', 'partWays');

  if (!firm) {
    const join = { label: t('firms.join.title'), onPress: () => navigation.navigate('Join') };
    return (
      <Section title={t('firms.firm.accountants')}>
        <Notice
          message={t('firms.members.noFirm')}
          action={company.ownerUserId === userId ? join : undefined}
        />
      </Section>
    );
  }
  return (
    <Section title={t('firms.firm.accountants')} note={firm.name}>
      <Card divided>
        {accountants.map(person => (
          <PersonRow
            key={person.id}
            person={person}
            badge={isAdmin(person.id, firm) && t('firms.admin')}
          />
        ))}
      </Card>
      <Text variant="caption" muted>
        {t('firms.members.firmInvites')}
      </Text>
      {mayPartWays(standing) && (
        <Button
          {...asked('partWays', firm.name, () => partWays.run({}))}
          variant="text"
          tone="negative"
          busy={partWays.busy}
        />
      )}
    </Section>
  );
}
