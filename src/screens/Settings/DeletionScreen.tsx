import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow, Button, Card, Loaded, Notice, Screen, Section, Text } from '../../components';
import { DAYS_TO_WITHDRAW } from '../../domain/settings/deletion';
import { useDeletionRequest } from '../../hooks/useDeletionRequest';
import { useFetched } from '../../hooks/useFetched';
import { PasswordSheet } from './PasswordSheet';
import { PendingDeletion } from './PendingDeletion';

const GROUPS = [
  {
    name: 'goes',
    tone: 'negative',
    items: [
      ['account', 'account-outline'],
      ['messages', 'forum-outline'],
      ['drafts', 'file-document-edit-outline'],
    ],
  },
  {
    name: 'stays',
    tone: 'info',
    items: [
      ['books', 'scale-balance'],
      ['trail', 'incognito'],
    ],
  },
] as const;

export function DeletionScreen(): ReactElement {
  const { t } = useTranslation();
  const request = useDeletionRequest();
  const effects = useFetched('settings', 'deletionEffects', {}, { saved: false });
  const [isAsking, setAsking] = useState(false);

  return (
    <Screen
      title={t('settings.deletion.title')}
      footer={
        !request && (
          <Button
            variant="danger"
            label={t('settings.deletion.request')}
            disabled={effects.value === null}
            onPress={() => setAsking(true)}
          />
        )
      }
    >
      {request ? (
        <PendingDeletion request={request} />
      ) : (
        <Text muted>{t('settings.deletion.intro', { days: DAYS_TO_WITHDRAW })}</Text>
      )}
      <Loaded live={effects}>
        {all =>
          all.map(({ id, name, fate, heirName }) => (
            <Notice
              key={id}
              tone="warning"
              title={name}
              message={t(`settings.deletion.fates.${fate}`, { heirName })}
            />
          ))
        }
      </Loaded>
      {GROUPS.map(({ name, tone, items }) => (
        <Section key={name} title={t(`settings.deletion.${name}`)}>
          <Card divided>
            {items.map(([item, icon]) => (
              <ActionRow
                key={item}
                icon={icon}
                tone={tone}
                title={t(`settings.deletion.items.${item}.title`)}
                subtitle={t(`settings.deletion.items.${item}.hint`)}
              />
            ))}
          </Card>
        </Section>
      ))}
      {isAsking && <PasswordSheet onClose={() => setAsking(false)} />}
    </Screen>
  );
}
