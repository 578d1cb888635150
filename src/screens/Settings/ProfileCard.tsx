import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Column, HeroCard, IconButton, Row, Text } from '../../components';
import { useProfile } from '../../context/ProfileContext';
import { NameSheet } from './NameSheet';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const { displayName, email } = useProfile();
  const [isEditing, setEditing] = useState(false);
  return (
    <HeroCard>
      <Row gap="md">
        <Avatar name={displayName} size="large" />
        <Column flex={1} gap="none">
          <Text variant="title">{displayName}</Text>
          <Text variant="detail" muted>
            {email}
          </Text>
        </Column>
        <IconButton
          icon="pencil-outline"
          label={t('settings.editName')}
          onPress={() => setEditing(true)}
        />
      </Row>
      {isEditing && <NameSheet onClose={() => setEditing(false)} />}
    </HeroCard>
  );
}
