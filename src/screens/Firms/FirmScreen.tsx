import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow, Card, Loaded, Screen, Section, Text } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { FIRM_INVITATION_KINDS, type NewInvitation } from '../../domain/firms/invitation';
import { isAdmin } from '../../domain/firms/team';
import { useCall } from '../../hooks/useCall';
import { useFetched } from '../../hooks/useFetched';
import { AccountantRow } from './AccountantRow';
import { CodeSheet } from './CodeSheet';
import { OpenInvitations } from './OpenInvitations';

const ICONS = { accountant: 'account-plus-outline', company: 'domain-plus' } as const;

export function FirmScreen(): ReactElement {
  const { t } = useTranslation();
  const { id: userId, firmId } = useProfile();
  const invite = useCall('firms', 'inviteToFirm');
  const [invitation, setInvitation] = useState<NewInvitation | null>(null);
  const refreshOn = [firmId, invitation];
  const team = useFetched('firms', 'firmTeam', firmId ? {} : null, { saved: true, refreshOn });

  return (
    <Screen title={t('firms.firm.title')} subtitle={team.value?.firm.name}>
      <Loaded live={team}>
        {({ firm, accountants, invitations }) => (
          <>
            <Section title={t('firms.firm.accountants')}>
              <Card divided>
                {accountants.map(person => (
                  <AccountantRow
                    key={person.id}
                    person={person}
                    firm={firm}
                    onChange={team.retry}
                  />
                ))}
              </Card>
              <Text variant="caption" muted>
                {t('firms.firm.rights')}
              </Text>
            </Section>
            {isAdmin(userId, firm) && (
              <Section title={t('firms.firm.invite')}>
                <Card divided>
                  {FIRM_INVITATION_KINDS.map(kind => (
                    <ActionRow
                      key={kind}
                      icon={ICONS[kind]}
                      title={t(`firms.firm.invites.${kind}`)}
                      subtitle={t(`firms.firm.inviteHints.${kind}`)}
                      disabled={invite.busy}
                      onPress={() => invite.run({ kind }, setInvitation)}
                    />
                  ))}
                </Card>
                <Text variant="caption" muted>
                  {t('firms.firm.otherClients')}
                </Text>
              </Section>
            )}
            <OpenInvitations invitations={invitations} onChange={team.retry} />
          </>
        )}
      </Loaded>
      {invitation && <CodeSheet invitation={invitation} onClose={() => setInvitation(null)} />}
    </Screen>
  );
}
