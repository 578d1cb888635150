import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Loaded, Notice, Screen, Section } from '../../components';
import { useCompany } from '../../context/CompanyContext';
import { useProfile } from '../../context/ProfileContext';
import type { NewInvitation } from '../../domain/firms/invitation';
import { mayInvite } from '../../domain/firms/team';
import { useCall } from '../../hooks/useCall';
import { useFetched } from '../../hooks/useFetched';
import { CodeSheet } from './CodeSheet';
import { Engagement } from './Engagement';
import { MemberRow } from './MemberRow';
import { OpenInvitations } from './OpenInvitations';

export function MembersScreen(): ReactElement {
  const { t } = useTranslation();
  const company = useCompany();
  const invite = useCall('firms', 'inviteMember');
  const [invitation, setInvitation] = useState<NewInvitation | null>(null);
  const refreshOn = [company.memberUserIds, company.ownerUserId, company.firmId, invitation];
  const team = useFetched('firms', 'companyTeam', {}, { saved: true, refreshOn });
  const standing = { userId: useProfile().id, company, firm: team.value?.firm ?? null };
  const canInvite = team.value !== null && mayInvite(standing);

  return (
    <Screen
      title={t('firms.members.title')}
      subtitle={company.name}
      footer={
        canInvite && (
          <Button
            icon="account-plus-outline"
            label={t('firms.members.invite')}
            busy={invite.busy}
            onPress={() => invite.run({}, setInvitation)}
          />
        )
      }
    >
      <Loaded live={team}>
        {({ members, accountants, invitations }) => (
          <>
            <Section title={t('firms.members.people')}>
              {members.length === 0 ? (
                <Notice message={t('firms.members.nobody')} />
              ) : (
                <Card divided>
                  {members.map(person => (
                    <MemberRow key={person.id} person={person} standing={standing} />
                  ))}
                </Card>
              )}
              {members.length > 0 && company.ownerUserId === null && (
                <Notice message={t('firms.members.noOwner')} />
              )}
            </Section>
            <OpenInvitations invitations={invitations} onChange={team.retry} />
            <Engagement standing={standing} accountants={accountants} />
          </>
        )}
      </Loaded>
      {invitation && <CodeSheet invitation={invitation} onClose={() => setInvitation(null)} />}
    </Screen>
  );
}
