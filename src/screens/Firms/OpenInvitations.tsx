import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow, Card, IconButton, Section } from '../../components';
import { formatDayAndTime } from '../../domain/dates/formatDayAndTime';
import type { OpenInvitation } from '../../domain/firms/invitation';
import { useCall } from '../../hooks/useCall';
import { useAskedAction } from './useAskedAction';

interface OpenInvitationsProps {
  invitations: OpenInvitation[];
  onChange(): void;
}

export function OpenInvitations({
  invitations,
  onChange,
}: OpenInvitationsProps): ReactElement | null {
  const { t } = useTranslation();
  const asked = useAskedAction();
  const revoke = useCall('firms', 'revoke');
  if (invitations.length === 0) {
    return null;
  }
  return (
    <Section title={t('firms.openInvitations')}>
      <Card divided>
        {invitations.map(({ id, kind, codeEnding, expiresAt }) => {
          const { icon, onPress } = asked('revoke', codeEnding, () =>
            revoke.run({ invitationId: id }, onChange),
          );
          return (
            <ActionRow
              key={id}
              icon="ticket-confirmation-outline"
              tone="warning"
              title={t(`firms.kinds.${kind}`)}
              subtitle={t('firms.codeUntil', { codeEnding, until: formatDayAndTime(expiresAt) })}
              trailing={
                <IconButton
                  plain
                  tone="negative"
                  icon={icon}
                  label={t('firms.revokeCode', { codeEnding })}
                  onPress={onPress}
                />
              }
            />
          );
        })}
      </Card>
    </Section>
  );
}
