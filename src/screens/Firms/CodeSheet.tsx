import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Notice, Sheet, Text } from '../../components';
import { useDevice } from '../../context/ServicesContext';
import { formatDayAndTime } from '../../domain/dates/formatDayAndTime';
import type { NewInvitation } from '../../domain/firms/invitation';
import { useTask } from '../../hooks/useTask';

interface CodeSheetProps {
  invitation: NewInvitation;
  onClose(): void;
}

export function CodeSheet({ invitation, onClose }: CodeSheetProps): ReactElement {
  const { kind, name, code } = invitation;
  const { t } = useTranslation();
  const device = useDevice();
  const task = useTask();
  const validity = t('firms.code.validity', { until: formatDayAndTime(invitation.expiresAt) });
  const message = [
    t(`firms.code.greeting.${kind}`, { name }),
    `${t('firms.code.steps')} ${code}.`,
    validity,
  ].join('\n\n');
  const share = (): Promise<void> => task.run(() => device.shareText(message));

  return (
    <Sheet
      visible
      title={t(`firms.kinds.${kind}`)}
      onClose={onClose}
      footer={<Button icon="share-variant-outline" label={t('firms.code.send')} onPress={share} />}
    >
      <Card>
        <Column padding="sm">
          <Text selectable variant="headline" tone="primary" align="center">
            {code}
          </Text>
          <Text variant="caption" muted align="center">
            {validity}
          </Text>
        </Column>
      </Card>
      <Notice
        icon="shield-key-outline"
        title={t('firms.code.shownOnce')}
        message={t(`firms.code.opens.${kind}`, { name })}
      />
    </Sheet>
  );
}
